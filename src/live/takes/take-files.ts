import type { Recording, TakeReference } from '../../core/model/recording';
import {
  createRecording,
  formatAudioPath,
  getAlignmentPath,
  getPitchLinePath,
  getSummaryPath,
  parseAudioPath,
  type TakeMetadata,
} from '../../core/takes/take-paths';
import type { Files } from '../../ports/files';
import type { Table } from '../../storage/table';
import { readWavFormat, writeWavHeader } from './wav-file';

/** The sound goes last, so an interrupted deletion leaves either a playable take or no file. */
export async function deleteTakeFiles(files: Files, { id, fileUri }: TakeReference): Promise<void> {
  await files.delete(getSummaryPath(id));
  await files.delete(getPitchLinePath(id));
  await files.delete(getAlignmentPath(id));
  await files.delete(fileUri);
}

/** Returns the row of a take that ended abnormally. Deletes one without sound and returns null. */
export async function repairTake(files: Files, metadata: TakeMetadata): Promise<Recording | null> {
  const fileUri = formatAudioPath(metadata);
  const format = await readWavFormat(files, fileUri);
  if (format === null) {
    await deleteTakeFiles(files, { id: metadata.id, fileUri });
    return null;
  }
  // If this fails, the header is at most one block out of date, and the take still plays.
  await Promise.allSettled([writeWavHeader(files, fileUri, format)]);
  return createRecording(metadata, format.sampleCount / format.rateHz);
}

/**
 * Makes the rows agree with `audioPaths`, the files that exist, and returns the recovered takes.
 * A file without a row is an unfinished take; a row without a file is an unfinished deletion.
 */
export async function reconcileTakes(
  files: Files,
  table: Table<Recording>,
  audioPaths: string[],
): Promise<Recording[]> {
  const unlistedPaths = new Set(audioPaths);
  for (const { id, fileUri } of table.getRows()) {
    if (!unlistedPaths.delete(fileUri)) table.deleteRow(id);
  }

  const unlistedTakes = [...unlistedPaths].map(parseAudioPath).filter((take) => take !== null);
  // A file that cannot be read now stays where it is, for the next launch to try again.
  const repairs = await Promise.allSettled(
    unlistedTakes.map(async (metadata) => {
      const take = await repairTake(files, metadata);
      if (take !== null) table.putRow(take);
      return take;
    }),
  );
  return repairs.flatMap((repair) => (repair.status === 'fulfilled' && repair.value) || []);
}
