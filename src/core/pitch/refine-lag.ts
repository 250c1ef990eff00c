import { BIN_COUNT, FFT_SIZE } from './analysis-constants';

/** Newton's method converges cubically here, so a third step would change nothing. */
const STEP_COUNT = 2;

/** A step of over a semitone means that noise dominates the spectrum; it is not taken. */
const MAX_STEP_RATIO = 0.06;

const RADIANS_PER_BIN = (2 * Math.PI) / FFT_SIZE;

function computeNewtonStep(power: Float64Array, lag: number, first: number, end: number): number {
  const angleStep = RADIANS_PER_BIN * lag;
  const stepCos = Math.cos(angleStep);
  const stepSin = Math.sin(angleStep);
  let cos = Math.cos(first * angleStep);
  let sin = Math.sin(first * angleStep);
  let quadrature = 0;
  let slope = 0;
  for (let bin = first; bin < end; bin++) {
    const binPower = power[bin];
    quadrature += binPower * sin;
    slope += binPower * bin * cos;
    const nextCos = cos * stepCos - sin * stepSin;
    sin = sin * stepCos + cos * stepSin;
    cos = nextCos;
  }
  return slope > 0 ? -quadrature / (RADIANS_PER_BIN * slope) : 0;
}

/**
 * Moves `coarseLag` to the nearest zero of the quadrature (sine) autocorrelation of `power`. Each
 * harmonic's spectral lobe is symmetric, so that zero lies at the exact period: unlike the peak,
 * it is biased neither by the window's taper nor by interpolation between whole lags.
 */
export function refineLag(power: Float64Array, coarseLag: number): number {
  // The band starts and ends midway between harmonics, because a truncated lobe is not symmetric.
  const binsPerHarmonic = FFT_SIZE / coarseLag;
  const harmonicCount = Math.max(1, Math.floor(BIN_COUNT / binsPerHarmonic - 0.5));
  const firstBin = Math.floor(binsPerHarmonic / 2);
  const endBin = Math.min(BIN_COUNT, (harmonicCount + 0.5) * binsPerHarmonic);
  let lag = coarseLag;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const step = computeNewtonStep(power, lag, firstBin, endBin);
    if (Math.abs(step) > MAX_STEP_RATIO * lag) break;
    lag += step;
  }
  return lag;
}
