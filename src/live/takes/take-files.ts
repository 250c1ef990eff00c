import type { Recording, TakeReference } from '../../core/model/recording';
import {
  createRecording,
  formatAudioPath,
  getAlignmentPath,
  getPitchLinePath,
  getSummaryPath,
  type TakeMetadata,
} from '../../core/takes/take-paths';
import type { Files } from '../../ports/files';
import { readWavFormat, repairWavHeader } from './wav-file';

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
  // If this fails, the header overstates the length by at most a block, and the take still plays.
  await Promise.allSettled([repairWavHeader(files, fileUri, format)]);
  return createRecording(metadata, format.sampleCount / format.rateHz);
}
