import { StorageFullError } from '../../core/errors/storage-full-error';
import { formatTimestamp } from '../../core/model/dates';
import {
  detectExtension,
  FORMAT_HEADER_BYTE_COUNT,
  getTagByteCount,
} from '../../core/tracks/audio-format';
import { createTrack, MAX_TRACK_BYTE_COUNT } from '../../core/tracks/track';
import { deriveTrackName } from '../../core/tracks/track-name';
import { getTrackPath } from '../../core/tracks/track-paths';
import type { PickedFile } from '../../ports/file-picker';
import type { ImportOptions } from '../../ports/files';
import { tracksTable } from '../../storage/tracks';
import type { Dependencies } from '../dependencies';
import { openStoredPlayer } from '../playback/open-stored-player';
import { findDuplicate } from './find-duplicate';

export type ImportFailure = 'too-large' | 'unplayable' | 'storage-full';

export type ImportResult =
  | { status: 'imported' | 'duplicate'; trackId: string }
  | { status: 'failed'; failure: ImportFailure }
  | { status: 'canceled' };

async function readExtension(file: PickedFile): Promise<string> {
  const byteCount = FORMAT_HEADER_BYTE_COUNT;
  const offset = getTagByteCount(await file.read({ offset: 0, byteCount }));
  return detectExtension(await file.read({ offset, byteCount }));
}

/** The row is written last, so a killed import leaves only a file, which the next launch deletes. */
async function storeTrack(
  { services, storage }: Dependencies,
  file: PickedFile,
  options: Required<ImportOptions>,
): Promise<string> {
  const table = await storage.loadTable(tracksTable);
  const id = services.generateId();
  const fileUri = getTrackPath(id, await readExtension(file));
  await services.files.importFile(file.uri, fileUri, options);
  try {
    const { durationSec, release } = await openStoredPlayer(services, fileUri);
    release();
    if (options.signal.aborted) throw new Error(`Import of ${fileUri} was aborted`);
    const importedAt = formatTimestamp(services.clock.getDate());
    const displayName = deriveTrackName(file.name);
    table.putRow(createTrack({ id, displayName, fileUri, durationSec, importedAt }));
    return id;
  } catch (error) {
    await services.files.delete(fileUri);
    throw error;
  }
}

/** Asks the user for a file and adds it to the library. Never rejects. */
export async function importTrack(
  dependencies: Dependencies,
  options: Required<ImportOptions>,
): Promise<ImportResult> {
  const { services, storage } = dependencies;
  let file: PickedFile | null = null;
  try {
    file = await services.filePicker.pickAudioFile();
    if (file === null) return { status: 'canceled' };
    if (file.byteCount > MAX_TRACK_BYTE_COUNT) return { status: 'failed', failure: 'too-large' };
    if (file.byteCount === 0) return { status: 'failed', failure: 'unplayable' };
    options.onProgress(0);
    const tracks = (await storage.loadTable(tracksTable)).getRows();
    const duplicate = await findDuplicate(services.files, tracks, file, options);
    if (duplicate) return { status: 'duplicate', trackId: duplicate.id };
    return { status: 'imported', trackId: await storeTrack(dependencies, file, options) };
  } catch (error) {
    if (options.signal.aborted) return { status: 'canceled' };
    const failure = error instanceof StorageFullError ? 'storage-full' : 'unplayable';
    return { status: 'failed', failure };
  } finally {
    file?.release();
  }
}
