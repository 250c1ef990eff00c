import type { Resampler } from '../dsp/resampler';
import { createSplineDecimator } from '../dsp/spline-decimator';
import { ANALYSIS_RATE_HZ } from './analysis-constants';

/** Converts microphone samples to the analysis rate. The result is accurate up to 2 kHz. */
export function createAnalysisResampler(sampleRate: number): Resampler {
  if (!Number.isFinite(sampleRate) || sampleRate < ANALYSIS_RATE_HZ) {
    throw new RangeError(`sampleRate must be at least ${ANALYSIS_RATE_HZ}, got ${sampleRate}`);
  }
  return createSplineDecimator({ inputRateHz: sampleRate, outputRateHz: ANALYSIS_RATE_HZ });
}
