import { BYTES_PER_SAMPLE } from '../../core/sound/wav';
import { createGuideBuilder } from '../../core/tracks/guide-builder';
import type { GuideNote } from '../../core/tracks/guide-note';
import { decodeRows, encodeNumbers } from '../../core/tracks/number-file';
import { TRACK_COPY_RATE_HZ } from '../../core/tracks/track';
import { getGuidePath, getSampleCopyPath } from '../../core/tracks/track-paths';
import type { Files } from '../../ports/files';
import { runSlicedJob } from '../jobs/sliced-job';
import { readPeaks, readSampleCopy, type JobOptions } from './sample-copy';

/** 50 ms of sound takes a phone a few milliseconds to track. */
const STEP_SAMPLE_COUNT = TRACK_COPY_RATE_HZ / 20;
const STEPS_PER_READ = 100;

/** Finds the melody in the track's sample copy, and stores it. */
export async function writeGuide(
  files: Files,
  trackId: string,
  options: JobOptions,
): Promise<void> {
  const byteCount = (await files.getSize(getSampleCopyPath(trackId))) ?? 0;
  const builder = createGuideBuilder(Math.max(...(await readPeaks(files, trackId))));
  let block: Float32Array = new Float32Array();
  await runSlicedJob({
    ...options,
    stepCount: Math.ceil(byteCount / BYTES_PER_SAMPLE / STEP_SAMPLE_COUNT),
    async runStep(stepIndex) {
      const offset = (stepIndex % STEPS_PER_READ) * STEP_SAMPLE_COUNT;
      if (offset === 0) {
        const sampleCount = STEPS_PER_READ * STEP_SAMPLE_COUNT;
        block = await readSampleCopy(files, trackId, stepIndex * STEP_SAMPLE_COUNT, sampleCount);
      }
      builder.pushSamples(block.subarray(offset, offset + STEP_SAMPLE_COUNT));
    },
  });
  const numbers = builder.finishGuide().flatMap((note) => [note.startSec, note.endSec, note.midi]);
  await files.write(getGuidePath(trackId), encodeNumbers(numbers));
}

/** Returns no notes if the track has no melody. */
export async function readGuide(files: Files, trackId: string): Promise<GuideNote[]> {
  const rows = decodeRows(await files.read(getGuidePath(trackId)), 3);
  return rows.map(([startSec, endSec, midi]) => ({ startSec, endSec, midi }));
}
