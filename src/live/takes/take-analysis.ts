import type { TakeReference } from '../../core/model/recording';
import type { Settings } from '../../core/model/settings';
import { FRAME_INTERVAL_SEC } from '../../core/pitch/pitch-frame';
import { createPitchTracker } from '../../core/pitch/pitch-tracker';
import { convertSensitivityToRms } from '../../core/pitch/sensitivity';
import type { TakeSummary } from '../../core/takes/take-summary';
import type { Files } from '../../ports/files';
import { runSlicedJob, type SlicedJob } from '../jobs/sliced-job';
import { openPitchLineWriter, readFrameCount, readFrames } from './pitch-line-file';
import { readWavFormat, readWavSamples } from './wav-file';

const REPLAY_STEP_SEC = 2;
const TRACKING_STEP_SEC = 0.25;

interface AnalysisOptions extends Pick<SlicedJob, 'isSinging' | 'onProgress' | 'signal'> {
  files: Files;
  settings: Settings;
}

/**
 * Completes the pitch line of `take` and writes its summary. Stored frames are kept, so an aborted
 * analysis resumes, and a line recorded with the track's leak removed is not replaced by a worse one.
 */
export async function analyzeTake(
  take: TakeReference,
  options: AnalysisOptions,
): Promise<TakeSummary> {
  const { files, settings, ...job } = options;
  const format = await readWavFormat(files, take.fileUri);
  if (format === null) throw new Error(`No samples in ${take.fileUri}`);

  const storedSec = (await readFrameCount(files, take.id)) * FRAME_INTERVAL_SEC;
  const replayStepCount = Math.ceil(storedSec / REPLAY_STEP_SEC);
  const firstSampleIndex = Math.min(format.sampleCount, Math.round(storedSec * format.rateHz));
  const samplesPerStep = Math.round(TRACKING_STEP_SEC * format.rateHz);
  const trackingStepCount = Math.ceil((format.sampleCount - firstSampleIndex) / samplesPerStep);

  const line = await openPitchLineWriter(files, take.id);
  const tracker = createPitchTracker({
    sampleRate: format.rateHz,
    a4Hz: settings.a4Hz,
    silenceRms: convertSensitivityToRms(settings.sensitivity),
    onFrame: (frame) => line.pushFrame(frame, storedSec + frame.timeSec),
  });

  async function replayFrames(stepIndex: number): Promise<void> {
    const startSec = stepIndex * REPLAY_STEP_SEC;
    const range = { startSec, endSec: startSec + REPLAY_STEP_SEC };
    for (const frame of await readFrames(files, take.id, range)) line.replayFrame(frame);
  }

  async function trackSamples(stepIndex: number): Promise<void> {
    const startIndex = firstSampleIndex + stepIndex * samplesPerStep;
    const range = { startIndex, sampleCount: samplesPerStep };
    tracker.pushSamples(await readWavSamples(files, take.fileUri, range));
    await line.flushFrames();
  }

  try {
    await runSlicedJob({
      ...job,
      stepCount: replayStepCount + trackingStepCount,
      runStep: (index) =>
        index < replayStepCount ? replayFrames(index) : trackSamples(index - replayStepCount),
    });
    tracker.flushFrames();
    return await line.finishLine();
  } finally {
    await line.close();
  }
}
