import { formatTimestamp } from '../../core/model/dates';
import { createTrack } from '../../core/tracks/track';
import { isImportedFilePath, parseTrackId } from '../../core/tracks/track-paths';
import { tracksTable } from '../../storage/tracks';
import type { Dependencies } from '../dependencies';
import { openStoredPlayer } from '../playback/open-stored-player';

/**
 * Adds a row for each imported file of `paths` that has none. If a file does not open, the table
 * stays incomplete, so the next launch tries it again instead of deleting it.
 */
export async function recoverTracks(
  { services, storage }: Dependencies,
  paths: string[],
): Promise<void> {
  const table = await storage.loadTable(tracksTable);
  const importedAt = formatTimestamp(services.clock.getDate());
  const fileUris = paths.filter(isImportedFilePath);
  const isRowMissing = (fileUri: string): boolean => !table.getRow(parseTrackId(fileUri));

  for (const fileUri of fileUris.filter(isRowMissing)) {
    const player = await openStoredPlayer(services, fileUri).catch(() => null);
    if (player === null) continue;
    const { durationSec } = player;
    player.release();
    const id = parseTrackId(fileUri);
    const displayName = `Recovered track ${table.getRows().length + 1}`;
    table.putRow(createTrack({ id, displayName, fileUri, durationSec, importedAt }));
  }
  if (!fileUris.some(isRowMissing)) table.markComplete();
}
