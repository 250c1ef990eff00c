import { applyKernel, createSincKernel } from '../dsp/sinc-kernel';
import { ANALYSIS_RATE_HZ } from '../pitch/analysis-constants';
import { DECIMATION_FACTOR } from './leak-constants';

/** 3 ms at the input rate: flat to 1200 Hz, and 59 dB down at 2200 Hz. */
const DECIMATION_TAP_COUNT = 24;

/** Input samples that precede the center of the kernel. */
export const DECIMATION_LEAD_LENGTH = DECIMATION_TAP_COUNT / 2 - 1;

/** Below the new Nyquist frequency of 2000 Hz, because a linear filter cannot cancel aliases. */
const CUTOFF_HZ = 1650;

/** Resolves 2 µs, which leaves an error of -45 dB at the cutoff. */
const PHASE_COUNT = 64;

const kernels = Array.from({ length: PHASE_COUNT }, (_, phase) =>
  createSincKernel(DECIMATION_TAP_COUNT, ANALYSIS_RATE_HZ / (2 * CUTOFF_HZ), phase / PHASE_COUNT),
);

export function getDecimationInputLength(outputLength: number): number {
  return DECIMATION_FACTOR * outputLength + DECIMATION_TAP_COUNT;
}

/**
 * Converts from the tracker's rate to the canceller's. `output[0]` is the signal at input index
 * `DECIMATION_LEAD_LENGTH + fraction`, with `fraction` in [0, 1).
 */
export function decimateSamples(input: Float32Array, fraction: number, output: Float32Array): void {
  const kernel = kernels[Math.floor(fraction * PHASE_COUNT)];
  for (let index = 0, length = output.length; index < length; index++) {
    output[index] = applyKernel(kernel, input, DECIMATION_FACTOR * index);
  }
}
