/** An in-memory Database. Open storage on it again to simulate a relaunch. */
export function createFakeDatabase(initialEntries: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const faults = { failReads: false, failWrites: false };
  let otherInstanceExit: Promise<void> | null = null;

  return {
    entries,
    faults,
    async acquireLock(onBlocked: () => void) {
      if (otherInstanceExit === null) return;
      onBlocked();
      await otherInstanceExit;
    },
    async read(name: string) {
      if (faults.failReads) throw new Error(`Simulated failure to read "${name}"`);
      return entries.get(name) ?? null;
    },
    async listNames() {
      if (faults.failReads) throw new Error('Simulated failure to list the entries');
      return [...entries.keys()];
    },
    async write(newEntries: ReadonlyMap<string, string>) {
      if (faults.failWrites) throw new Error('Simulated failure to write');
      for (const [name, content] of newEntries) entries.set(name, content);
    },
    /** What is durable now. `createFakeDatabase(snapshot)` simulates a relaunch after a kill. */
    takeSnapshot: () => Object.fromEntries(entries),
    /** Simulates another tab. The returned function closes it. */
    holdLock() {
      let releaseLock = () => {};
      otherInstanceExit = new Promise((resolve) => (releaseLock = resolve));
      return releaseLock;
    },
  };
}
