import { createResampler } from '../dsp/resampler';
import { convertHzToMidi } from '../music/tuning';
import {
  ANALYSIS_RATE_HZ,
  HOP_LENGTH,
  MAX_PITCH_HZ,
  MIN_PITCH_HZ,
  WINDOW_LENGTH,
} from './analysis-constants';
import { createHeldNote } from './held-note';
import { FRAME_INTERVAL_SEC, type PitchFrame } from './pitch-frame';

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
  /** Emits the frames that are still pending, and ends the stream. */
  flushFrames: () => void;
}

const MAX_LAG = Math.ceil(ANALYSIS_RATE_HZ / MIN_PITCH_HZ) + 1;

function estimateHz(window: Float64Array): number | null {
  const correlation = new Float64Array(MAX_LAG + 2).map((_, lag) => {
    let product = 0;
    let energy = 0;
    for (let index = lag; index < WINDOW_LENGTH; index++) {
      product += window[index] * window[index - lag];
      energy += window[index] ** 2 + window[index - lag] ** 2;
    }
    return (2 * product) / energy;
  });
  let best = { hz: Infinity, score: 0.6 };
  for (let lag = 3; lag <= MAX_LAG; lag++) {
    const [left, peak, right] = [correlation[lag - 1], correlation[lag], correlation[lag + 1]];
    if (peak <= 0 || peak <= left || peak < right) continue;
    const frequency = Math.acos((left + right) / (2 * peak));
    const phase = Math.atan((right - left) / (2 * peak * Math.sin(frequency)));
    const score = Math.min(1, peak / Math.cos(phase)) - 0.03 * Math.log2(lag / 32);
    if (score > best.score) best = { hz: ANALYSIS_RATE_HZ / (lag + phase / frequency), score };
  }
  return best.hz <= MAX_PITCH_HZ ? best.hz : null;
}

/** Streaming pitch tracker. Frame `n` describes the time `n * FRAME_INTERVAL_SEC`. */
export function createPitchTracker(options: PitchTrackerOptions): PitchTracker {
  const { sampleRate, a4Hz, silenceRms, onFrame } = options;
  const resampler = createResampler({ inputRateHz: sampleRate, outputRateHz: ANALYSIS_RATE_HZ });
  const heldNote = createHeldNote();
  const window = new Float64Array(WINDOW_LENGTH);
  let windowLength = WINDOW_LENGTH / 2;
  let frameIndex = 0;

  function emitFrame(): void {
    const rms = Math.hypot(...window) / Math.sqrt(WINDOW_LENGTH);
    const hz = rms < silenceRms ? null : estimateHz(window);
    onFrame({
      timeSec: frameIndex++ * FRAME_INTERVAL_SEC,
      pitch: heldNote.pushPitch(hz === null ? null : convertHzToMidi(hz, a4Hz)),
      rms,
      isClipping: window.some((sample) => Math.abs(sample) > 0.98),
    });
  }

  function pushResampled(samples: Float32Array): void {
    for (const sample of samples) {
      window[windowLength++] = sample;
      if (windowLength < WINDOW_LENGTH) continue;
      emitFrame();
      window.copyWithin(0, HOP_LENGTH);
      windowLength -= HOP_LENGTH;
    }
  }

  return {
    pushSamples: (samples) => pushResampled(resampler.resampleChunk(samples)),
    flushFrames: () => pushResampled(new Float32Array(WINDOW_LENGTH / 2)),
  };
}
