import type { Recording } from '../../core/model/recording';
import { parseAudioPath, type TakeMetadata, TAKES_DIRECTORY } from '../../core/takes/take-paths';
import { recordingsTable } from '../../storage/recordings';
import { tracksTable } from '../../storage/tracks';
import type { Dependencies } from '../dependencies';
import { clearMarker, getMarkerPath, MARKER_DIRECTORY } from './pending-marker';
import { repairTake } from './take-files';

async function recoverTake(
  { services, storage }: Dependencies,
  metadata: TakeMetadata,
): Promise<Recording | null> {
  const take = await repairTake(services.files, metadata);
  if (take === null || take.trackId === null) return take;
  const { trackId } = take;
  const isTrackMissing = await storage.loadTable(tracksTable).then(
    (tracks) => !tracks.isIncomplete() && !tracks.getStoredIds().includes(trackId),
    () => false,
  );
  return isTrackMissing ? { ...take, trackId: null } : take;
}

/**
 * Adds a row for each file that has none, and returns those rows. A row without a file is deleted
 * only if a marker shows an unfinished deletion, because a listing can omit an unreadable file.
 */
export async function reconcileTakes(
  dependencies: Dependencies,
  excludedTakeIds: ReadonlySet<string>,
): Promise<Recording[]> {
  const { files } = dependencies.services;
  const table = await dependencies.storage.loadTable(recordingsTable);
  const markerPaths = new Set(await files.list(MARKER_DIRECTORY));
  const orphanPaths = new Set(await files.list(TAKES_DIRECTORY));
  for (const takeId of excludedTakeIds) markerPaths.delete(getMarkerPath(takeId));

  for (const { id, fileUri } of table.getRows()) {
    const hasFile = orphanPaths.delete(fileUri);
    if (!hasFile && markerPaths.has(getMarkerPath(id))) table.deleteRow(id);
  }

  const results = await Promise.allSettled(
    [...orphanPaths]
      .map(parseAudioPath)
      .filter((metadata) => metadata !== null)
      .filter(({ id }) => !excludedTakeIds.has(id))
      .map((metadata) => recoverTake(dependencies, metadata)),
  );
  const successes = results.filter((result) => result.status === 'fulfilled');
  const recoveredTakes = successes.map(({ value }) => value).filter((take) => take !== null);
  for (const take of recoveredTakes) table.putRow(take);

  // After a failure the markers stay, so that the next launch tries again.
  if (successes.length === results.length) {
    for (const path of markerPaths) void clearMarker(dependencies, path);
  }
  return recoveredTakes;
}
