/**
 * A file that holds space during a take. Deleting it afterwards lets the take's row and summary be
 * saved even when the take has filled the storage.
 */
import { StorageFullError } from '../../core/errors/storage-full-error';
import type { Files } from '../../ports/files';

const RESERVE_PATH = 'recorder/reserve.bin';
const RESERVE_BYTES = 1_000_000;

/** About ten seconds of sound. */
const MIN_TAKE_BYTES = 1_000_000;

/** The write also detects full storage where the system overstates the free space. */
export async function reserveSpace(files: Files): Promise<void> {
  const freeBytes = (await files.getFreeBytes()) ?? Infinity;
  if (freeBytes < RESERVE_BYTES + MIN_TAKE_BYTES) throw new StorageFullError(RESERVE_PATH);
  await files.write(RESERVE_PATH, new Uint8Array(RESERVE_BYTES));
}

/** Never rejects: a reserve that is left behind is deleted at the next launch. */
export async function releaseSpace(files: Files): Promise<void> {
  await Promise.allSettled([files.delete(RESERVE_PATH)]);
}
