import { BIN_COUNT, BLOCK_FFT_SIZE } from './leak-constants';
import { createSpectrum, type Spectrum } from './spectrum';

/** One block of the echo path's impulse response, in the frequency domain. */
interface FilterPartition {
  weights: Spectrum;
  /** Kalman error variance of each weight. */
  variances: Float64Array;
  /** Expected power of a weight before anything has been heard. */
  priorVariance: number;
}

/** The residual fills only half of its transform, so its gradient is half the true one. */
export const RESIDUAL_SCALE = 2;

/**
 * Scales the fall of the variances. Bins and partitions are treated as independent, which in tonal
 * music they are not, so a value of 1 would stop adaptation too early.
 */
export const VARIANCE_STEP = 0.35;

/** Rate per block at which a variance returns to its prior, so that a changing room is followed. */
export const PROCESS_NOISE = 1e-4;

export function createFilterPartition(priorVariance: number): FilterPartition {
  const variances = new Float64Array(BIN_COUNT).fill(priorVariance);
  return { weights: createSpectrum(BLOCK_FFT_SIZE), variances, priorVariance };
}

/** Adds the partition's output to `echo`, and that output's error variance to `echoVariances`. */
export function addPartitionOutput(
  { weights: { real: weightsRe, imaginary: weightsIm }, variances }: FilterPartition,
  { real: referenceRe, imaginary: referenceIm }: Spectrum,
  { real: echoRe, imaginary: echoIm }: Spectrum,
  echoVariances: Float64Array,
): void {
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const re = referenceRe[bin];
    const im = referenceIm[bin];
    const weightRe = weightsRe[bin];
    const weightIm = weightsIm[bin];
    echoRe[bin] += re * weightRe - im * weightIm;
    echoIm[bin] += re * weightIm + im * weightRe;
    echoVariances[bin] += variances[bin] * (re * re + im * im);
  }
}

/** Kalman update. `precisions` holds the reciprocal of each bin's expected residual power. */
export function updatePartition(
  { weights: { real: weightsRe, imaginary: weightsIm }, variances, priorVariance }: FilterPartition,
  { real: referenceRe, imaginary: referenceIm }: Spectrum,
  { real: residualRe, imaginary: residualIm }: Spectrum,
  precisions: Float64Array,
): void {
  const processVariance = PROCESS_NOISE * priorVariance;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const re = referenceRe[bin];
    const im = referenceIm[bin];
    const errorRe = RESIDUAL_SCALE * residualRe[bin];
    const errorIm = RESIDUAL_SCALE * residualIm[bin];
    const variance = variances[bin];
    const step = variance * precisions[bin];
    weightsRe[bin] += step * (re * errorRe + im * errorIm);
    weightsIm[bin] += step * (re * errorIm - im * errorRe);
    variances[bin] =
      variance * (1 - VARIANCE_STEP * step * (re * re + im * im) - PROCESS_NOISE) + processVariance;
  }
}
