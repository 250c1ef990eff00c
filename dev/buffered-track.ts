import { createResampler } from '../src/core/dsp/resampler';
import {
  copyOverlap,
  type SampleReader,
  type TrackReference,
} from '../src/core/leak/track-reference';
import { ANALYSIS_RATE_HZ } from '../src/core/pitch/analysis-constants';
import { mixToMono } from '../src/core/sound/mix-to-mono';
import { mixToSide } from '../src/core/sound/mix-to-side';

function createSampleReader(samples: Float32Array, sampleRate: number): SampleReader {
  const resampler = createResampler({ inputRateHz: sampleRate, outputRateHz: ANALYSIS_RATE_HZ });
  const copy = resampler.resampleChunk(samples);
  return (startIndex, output) => copyOverlap(copy, startIndex, output.fill(0));
}

/** A track held in memory, which plays from the microphone's first sample on. */
export function createBufferedTrack(channels: Float32Array[], sampleRate: number): TrackReference {
  const sampleCount = channels[0].length;
  return {
    getPositionSec: (timeSec) => timeSec,
    readMidSamples: createSampleReader(mixToMono(channels, 0, sampleCount), sampleRate),
    readSideSamples: createSampleReader(mixToSide(channels, 0, sampleCount), sampleRate),
  };
}
