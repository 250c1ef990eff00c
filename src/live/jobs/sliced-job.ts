/** Leaves time within a 60 fps frame for drawing and taps. */
const IDLE_PACE = { sliceMs: 10, pauseMs: 0 };

/** Takes about a tenth of the thread, so that live tracking never falls behind. */
const SINGING_PACE = { sliceMs: 3, pauseMs: 40 };

export interface SlicedJob {
  stepCount: number;
  /** A step cannot be interrupted, so it should take only a few milliseconds on a phone. */
  runStep: (stepIndex: number) => void | Promise<void>;
  isSinging: () => boolean;
  /** Called with the completed fraction, at most once for each whole percent. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** Runs a long computation without blocking the UI. Rejects if `signal` aborts or a step throws. */
export async function runSlicedJob(job: SlicedJob): Promise<void> {
  let sliceStartMs = Date.now();
  let reportedPercent = 0;

  for (let stepIndex = 0; stepIndex < job.stepCount; stepIndex++) {
    if (job.signal.aborted) throw new Error(`Job aborted at step ${stepIndex} of ${job.stepCount}`);
    await job.runStep(stepIndex);

    const percent = Math.floor((100 * (stepIndex + 1)) / job.stepCount);
    if (percent > reportedPercent) job.onProgress(percent / 100);
    reportedPercent = percent;

    const { sliceMs, pauseMs } = job.isSinging() ? SINGING_PACE : IDLE_PACE;
    if (Date.now() - sliceStartMs >= sliceMs) {
      await new Promise<void>((resolve) => setTimeout(resolve, pauseMs));
      sliceStartMs = Date.now();
    }
  }
}
