import { hasClippedSample } from '../dsp/level';
import { convertHzToMidi } from '../music/tuning';
import { createAnalysisResampler } from './analysis-resampler';
import { createHeldNote } from './held-note';
import { createPitchEstimator } from './pitch-estimator';
import { FRAME_INTERVAL_SEC, type PitchFrame } from './pitch-frame';
import type { PitchEstimate } from './pitch-smoother';
import { createSpectrumAnalyzer } from './spectrum-analyzer';

export interface PitchTrackerOptions {
  sampleRate: number;
  a4Hz: number;
  /** Frames below this level have no pitch. */
  silenceRms: number;
  onFrame: (frame: PitchFrame) => void;
}

export interface PitchTracker {
  /** Accepts a chunk of any length and calls `onFrame` for each frame that it completes. */
  pushSamples: (samples: Float32Array) => void;
  /** Emits the frames up to the last sample, and ends the stream. */
  flushFrames: () => void;
}

/** Streaming pitch tracker. Frame `n` describes the time `n * FRAME_INTERVAL_SEC`. */
export function createPitchTracker(options: PitchTrackerOptions): PitchTracker {
  const { sampleRate, a4Hz, silenceRms, onFrame } = options;
  const resampler = createAnalysisResampler(sampleRate);
  const estimator = createPitchEstimator(silenceRms, emitFrame);
  const analyzer = createSpectrumAnalyzer(estimator.pushSpectrum);
  const heldNote = createHeldNote();
  const clippedFrameIndexes = new Set<number>();
  let inputSampleCount = 0;
  let inputFrameIndex = 0;
  let outputFrameIndex = 0;
  let endSampleIndex: number | undefined;

  function getFirstSampleIndex(frameIndex: number): number {
    return Math.round(frameIndex * FRAME_INTERVAL_SEC * sampleRate);
  }

  function emitFrame({ hz, rms }: PitchEstimate): void {
    const frameIndex = outputFrameIndex++;
    onFrame({
      timeSec: frameIndex * FRAME_INTERVAL_SEC,
      pitch: heldNote.pushPitch(hz === null ? null : convertHzToMidi(hz, a4Hz)),
      rms: Math.min(1, rms),
      isClipping: clippedFrameIndexes.delete(frameIndex),
    });
  }

  /** Splits `samples` at frame boundaries, so that clipping is attributed to the right frame. */
  function pushSamples(samples: Float32Array): void {
    for (let start = 0; start < samples.length;) {
      const remainingCount = getFirstSampleIndex(inputFrameIndex + 1) - inputSampleCount;
      const slice = samples.subarray(start, start + remainingCount);
      if (hasClippedSample(slice)) clippedFrameIndexes.add(inputFrameIndex);
      if (slice.length === remainingCount) inputFrameIndex++;
      start += slice.length;
      inputSampleCount += slice.length;
      analyzer.pushSamples(resampler.resampleChunk(slice));
    }
  }

  function flushFrames(): void {
    endSampleIndex ??= inputSampleCount;
    // Less than one frame interval, so that each push completes at most one frame.
    const silence = new Float32Array(getFirstSampleIndex(1) >> 1);
    while (getFirstSampleIndex(outputFrameIndex) < endSampleIndex) pushSamples(silence);
  }

  return { pushSamples, flushFrames };
}
