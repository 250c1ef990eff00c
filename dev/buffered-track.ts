import { createResampler } from '../src/core/dsp/resampler';
import { copyOverlap, type TrackReference } from '../src/core/leak/track-reference';
import { ANALYSIS_RATE_HZ } from '../src/core/pitch/analysis-constants';

/** A track held in memory, which plays from the microphone's first sample on. */
export function createBufferedTrack(samples: Float32Array, sampleRate: number): TrackReference {
  const resampler = createResampler({ inputRateHz: sampleRate, outputRateHz: ANALYSIS_RATE_HZ });
  const copy = resampler.resampleChunk(samples);
  return {
    getPositionSec: (timeSec) => timeSec,
    readSamples: (startIndex, output) => copyOverlap(copy, startIndex, output.fill(0)),
  };
}
