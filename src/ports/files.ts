export interface ByteRange {
  offset: number;
  byteCount: number;
}

export interface FileWriter {
  /**
   * Writes are applied in call order, and the caller may reuse `bytes` as soon as the call returns.
   * A resolved write survives the process being killed. A rejected one may have been partly applied.
   */
  write(offset: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** A URL that a player, a decoder or the share sheet can read until `release` is called. */
export interface FileUrl {
  url: string;
  release(): void;
}

export interface ImportOptions {
  /** Called with the fraction stored so far, 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/**
 * The app's private, durable storage. A path is `directory/name`, relative to that storage, and
 * holds only letters, digits, `-`, `_` and `.`. Directories are created on demand.
 * A call that runs out of space rejects with `StorageFullError`.
 */
export interface Files {
  /** Creates the file if it is missing and keeps its content otherwise. One writer per file. */
  openWriter(path: string): Promise<FileWriter>;
  /** Replaces the whole file. Not atomic: a killed process can leave it short. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns a new buffer, shorter than `range` at the end of the file. Rejects if it is missing. */
  read(path: string, range?: ByteRange): Promise<Uint8Array<ArrayBuffer>>;
  /** Size in bytes, or null if the file is missing. */
  getSize(path: string): Promise<number | null>;
  /** Paths of the files in `directory`, in no particular order. */
  list(directory: string): Promise<string[]>;
  /** Does nothing if the file is missing. */
  delete(path: string): Promise<void>;
  /** Moves a picked file into storage. If it fails or is aborted, nothing is left at `path`. */
  importFile(sourceUri: string, path: string, options?: ImportOptions): Promise<void>;
  /** Rejects if the file is missing. */
  openUrl(path: string): Promise<FileUrl>;
  /** An upper bound on the bytes that can still be written, or null if the system reports none. */
  getFreeBytes(): Promise<number | null>;
}
