import { getRms, hasClippedSample } from '../dsp/level';
import { clamp } from '../math/numbers';
import { ANALYSIS_RATE_HZ } from '../pitch/analysis-constants';
import { createAnalysisResampler } from '../pitch/analysis-resampler';
import type { PitchFrame } from '../pitch/pitch-frame';
import {
  createPitchTracker,
  type PitchTracker,
  type PitchTrackerOptions,
} from '../pitch/pitch-tracker';
import { createBlockStream } from './block-stream';
import { createLeakCanceller, type LeakCancellerOptions } from './leak-canceller';
import { BLOCK_SEC } from './leak-constants';
import type { LeakStatus } from './leak-status';

interface LeakCancellingOptions extends PitchTrackerOptions, LeakCancellerOptions {
  onStatusChange?: (status: LeakStatus) => void;
}

/** Covers the tracker's latency, so a frame still finds the block that it describes. */
const BLOCK_HISTORY_COUNT = 8;

/**
 * A pitch tracker that removes `track` from its input. Frames keep the microphone's time. A pitch
 * that may be the track's is dropped if the leak is known, and is `unverifiedMidi` otherwise.
 */
export function createLeakCancellingTracker(options: LeakCancellingOptions): PitchTracker {
  const { sampleRate, onFrame, onStatusChange } = options;
  const resampler = createAnalysisResampler(sampleRate);
  const cancelLeak = createLeakCanceller(options);
  const tracker = createPitchTracker({
    ...options,
    sampleRate: ANALYSIS_RATE_HZ,
    onFrame: emitFrame,
  });
  const stream = createBlockStream({ processBlock, onSamples: tracker.pushSamples });
  const history = Array.from({ length: BLOCK_HISTORY_COUNT }, () => ({
    leakRms: 0,
    isLeakKnown: false,
    isClipping: false,
  }));
  let blockCount = 0;
  let lastStatus: LeakStatus | null = null;

  function processBlock(block: Float32Array, original: Float32Array): Float32Array | null {
    // One NaN or infinite sample would stay in the filter's weights.
    if (!Number.isFinite(getRms(block))) block.fill(0);
    const entry = history[blockCount++ % BLOCK_HISTORY_COUNT];
    const { status, samples, leakRms, isLeakKnown } = cancelLeak(block, blockCount * BLOCK_SEC);
    entry.leakRms = leakRms;
    entry.isLeakKnown = isLeakKnown;
    entry.isClipping = hasClippedSample(original);
    if (status !== lastStatus) onStatusChange?.(status);
    lastStatus = status;
    return samples;
  }

  function getEntry(timeSec: number): (typeof history)[number] {
    const blockIndex = clamp(Math.floor(timeSec / BLOCK_SEC), 0, Math.max(0, blockCount - 1));
    return history[blockIndex % BLOCK_HISTORY_COUNT];
  }

  function emitFrame(frame: PitchFrame): void {
    const { isClipping, isLeakKnown } = getEntry(frame.timeSec);
    // A frame's window overlaps the two nearest blocks.
    const leakRms = Math.max(
      getEntry(frame.timeSec - BLOCK_SEC / 2).leakRms,
      getEntry(frame.timeSec + BLOCK_SEC / 2).leakRms,
    );
    if (frame.rms >= leakRms) onFrame({ ...frame, isClipping });
    else if (isLeakKnown) onFrame({ ...frame, isClipping, pitch: null, rms: 0 });
    else onFrame({ ...frame, isClipping, pitch: null, unverifiedMidi: frame.pitch?.midi });
  }

  return {
    pushSamples: (samples) => stream.pushSamples(resampler.resampleChunk(samples)),
    flushFrames() {
      stream.flushSamples();
      tracker.flushFrames();
    },
  };
}
