import type { Recording } from '../../core/model/recording';
import { parseAudioPath, type TakeMetadata, TAKES_DIRECTORY } from '../../core/takes/take-paths';
import { recordingsTable } from '../../storage/recordings';
import { tracksTable } from '../../storage/tracks';
import type { Dependencies } from '../dependencies';
import { repairTake } from './take-files';

async function recoverTake(
  { services, storage }: Dependencies,
  metadata: TakeMetadata,
): Promise<Recording | null> {
  const take = await repairTake(services.files, metadata);
  if (take === null || take.trackId === null) return take;
  const { trackId } = take;
  const isTrackMissing = await storage.loadTable(tracksTable).then(
    (tracks) => !tracks.getStoredIds().includes(trackId),
    () => false,
  );
  return isTrackMissing ? { ...take, trackId: null } : take;
}

/**
 * Makes the rows agree with the files, and returns the recovered takes.
 * A file without a row is an unfinished take; a row without a file is an unfinished deletion.
 */
export async function reconcileTakes(
  dependencies: Dependencies,
  excludedTakeIds: ReadonlySet<string>,
): Promise<Recording[]> {
  const table = await dependencies.storage.loadTable(recordingsTable);
  const unlistedPaths = new Set(await dependencies.services.files.list(TAKES_DIRECTORY));
  for (const { id, fileUri } of table.getRows()) {
    if (!unlistedPaths.delete(fileUri) && !excludedTakeIds.has(id)) table.deleteRow(id);
  }

  const results = await Promise.all(
    [...unlistedPaths]
      .map(parseAudioPath)
      .filter((metadata) => metadata !== null)
      .filter(({ id }) => !excludedTakeIds.has(id))
      // A file that cannot be read now stays where it is, for the next launch to try again.
      .map((metadata) => recoverTake(dependencies, metadata).catch(() => null)),
  );
  const recoveredTakes = results.filter((take) => take !== null);
  for (const take of recoveredTakes) table.putRow(take);
  return recoveredTakes;
}
