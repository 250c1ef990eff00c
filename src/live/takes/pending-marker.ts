/**
 * A marker file exists while a take's files and its saved row may disagree, so launch finds an
 * unfinished change without listing every take. During recording the marker also reserves space,
 * so that the row and the summary fit even when the take has filled the storage.
 */
import { StorageFullError } from '../../core/errors/storage-full-error';
import type { Files } from '../../ports/files';
import type { Dependencies } from '../dependencies';

export const MARKER_DIRECTORY = 'pending-takes';

const RESERVE_BYTES = 1_000_000;

/** About ten seconds of sound. */
const MIN_TAKE_BYTES = 1_000_000;

export function getMarkerPath(takeId: string): string {
  return `${MARKER_DIRECTORY}/${takeId}`;
}

/** The write also detects full storage where the system overstates the free space. */
export async function writeReservingMarker(files: Files, takeId: string): Promise<void> {
  const path = getMarkerPath(takeId);
  const freeBytes = (await files.getFreeBytes()) ?? Infinity;
  if (freeBytes < RESERVE_BYTES + MIN_TAKE_BYTES) throw new StorageFullError(path);
  await files.write(path, new Uint8Array(RESERVE_BYTES));
}

/** Frees any reserved space. Never rejects, so that full storage cannot prevent a save or a deletion. */
export async function writeEmptyMarker(files: Files, takeId: string): Promise<void> {
  await Promise.allSettled([files.write(getMarkerPath(takeId), new Uint8Array(0))]);
}

/** Deletes the marker once the rows are durable. Never rejects: the next launch tries again. */
export async function clearMarker(
  { services, storage }: Dependencies,
  path: string,
): Promise<void> {
  await Promise.allSettled([storage.flush().then(() => services.files.delete(path))]);
}
