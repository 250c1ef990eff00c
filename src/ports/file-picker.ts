import type { ByteRange } from './files';

export interface PickedFile {
  /** The source for `Files.importFile`. */
  uri: string;
  /** As the user knows it. It can hold any character, and its extension can be wrong. */
  name: string;
  byteCount: number;
  /** Returns a new buffer, shorter than `range` at the end of the file. */
  read(range: ByteRange): Promise<Uint8Array>;
  /** Discards the picker's temporary copy. The user's own file is never changed. */
  release(): void;
}

export interface FilePicker {
  /** Opens the system picker. Resolves with null if the user cancels. */
  pickAudioFile(): Promise<PickedFile | null>;
  /** Deletes the temporary copies that a killed process did not release. */
  clearCache(): void;
}
