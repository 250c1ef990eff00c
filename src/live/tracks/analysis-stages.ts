import { hasSampleCopy, type Track } from '../../core/tracks/track';
import { tracksTable } from '../../storage/tracks';
import type { Dependencies } from '../dependencies';
import { writeGuide } from './guide-file';
import { writeSampleCopy, type JobOptions } from './sample-copy';

/** The part of the progress that decoding accounts for. */
const DECODING_SHARE = 0.2;

/** Runs the stages that `track` lacks, and records each one in its row. */
export async function runAnalysisStages(
  { services, storage }: Dependencies,
  track: Track,
  options: JobOptions,
): Promise<void> {
  const table = await storage.loadTable(tracksTable);
  const setStage = (analysis: Track['analysis']): void => table.updateRow(track.id, { analysis });
  const scaleProgress = (start: number, end: number): JobOptions => ({
    ...options,
    onProgress: (fraction) => options.onProgress(start + (end - start) * fraction),
  });

  if (!hasSampleCopy(track)) {
    try {
      // Only a killed process leaves this stage in the row.
      setStage('decoding');
      await Promise.allSettled([storage.flush()]);
      await writeSampleCopy(services, track, scaleProgress(0, DECODING_SHARE));
      setStage('decoded');
    } catch (error) {
      setStage('pending');
      throw error;
    }
  }
  await writeGuide(services.files, track.id, scaleProgress(DECODING_SHARE, 1));
  setStage('done');
}
