import type { Store } from 'tinybase/store';

/** Increment it whenever an older release could misread or damage what this one writes. */
const FORMAT_VERSION = 1;

const FORMAT_VERSION_VALUE = 'formatVersion';

export class NewerFormatError extends Error {
  constructor(storedVersion: number) {
    super(`Stored format version ${storedVersion} is newer than ${FORMAT_VERSION}`);
  }
}

/** Records the current version, or throws `NewerFormatError` without changing `launchStore`. */
export function applyFormatVersion(launchStore: Store): void {
  const storedVersion = Number(launchStore.getValue(FORMAT_VERSION_VALUE));
  if (storedVersion > FORMAT_VERSION) throw new NewerFormatError(storedVersion);
  launchStore.setValue(FORMAT_VERSION_VALUE, FORMAT_VERSION);
}
