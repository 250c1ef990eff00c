/** Durable text by name: one entry for each serialized store. */
export interface Database {
  /**
   * Resolves once this app instance is the database's only user, which it stays until it exits.
   * Calls `onBlocked` first if it must wait for another instance.
   */
  acquireLock(onBlocked: () => void): Promise<void>;
  /** Resolves to null only if `name` was never written. A failure rejects. */
  read(name: string): Promise<string | null>;
  listNames(): Promise<string[]>;
  /** Writes all of `entries` or none, and resolves when they are durable. */
  write(entries: ReadonlyMap<string, string>): Promise<void>;
}
