import type { Recording } from '../../core/model/recording';
import { parseAudioPath, type TakeMetadata, TAKES_DIRECTORY } from '../../core/takes/take-paths';
import { recordingsTable } from '../../storage/recordings';
import { tracksTable } from '../../storage/tracks';
import type { Dependencies } from '../dependencies';
import { repairTake } from './take-files';

interface Reconciliation {
  recoveredTakes: Recording[];
  /** False if a file could not be read or deleted. It stays where it is. */
  isComplete: boolean;
}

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
 * Makes the rows agree with the files.
 * A file without a row is an unfinished take; a row without a file is an unfinished deletion.
 */
export async function reconcileTakes(
  dependencies: Dependencies,
  excludedTakeIds: ReadonlySet<string>,
): Promise<Reconciliation> {
  const table = await dependencies.storage.loadTable(recordingsTable);
  const unlistedPaths = new Set(await dependencies.services.files.list(TAKES_DIRECTORY));
  for (const { id, fileUri } of table.getRows()) {
    if (!unlistedPaths.delete(fileUri) && !excludedTakeIds.has(id)) table.deleteRow(id);
  }

  const results = await Promise.allSettled(
    [...unlistedPaths]
      .map(parseAudioPath)
      .filter((metadata) => metadata !== null)
      .filter(({ id }) => !excludedTakeIds.has(id))
      .map((metadata) => recoverTake(dependencies, metadata)),
  );
  const successes = results.filter((result) => result.status === 'fulfilled');
  const recoveredTakes = successes.map(({ value }) => value).filter((take) => take !== null);
  for (const take of recoveredTakes) table.putRow(take);
  return { recoveredTakes, isComplete: successes.length === results.length };
}
