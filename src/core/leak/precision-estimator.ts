import { BIN_COUNT, POWER_FLOOR } from './leak-constants';
import type { Spectrum } from './spectrum';

/** Returns the reciprocal of each bin's expected residual power. The next call overwrites it. */
type PrecisionEstimator = (residual: Spectrum, echoVariances: Float64Array) => Float64Array;

/** Weight of the past, per block, in each bin's power: about 100 ms. */
const TIME_SMOOTHING = 0.7;

/** Weight of a bin's own power, besides its share of the spread. */
const OWN_WEIGHT = 0.3;

/**
 * An untapered block spreads each partial over the neighboring bins. Counting that spread as noise
 * stops a held note from teaching the filter wrong weights for the notes around it.
 */
const SPREAD_WEIGHT = 0.2;
const SPREAD_DECAY_PER_BIN = 0.85;

/** Estimates the Kalman filter's observation noise, which is mostly the singer. */
export function createPrecisionEstimator(): PrecisionEstimator {
  const buffers = { powers: new Float64Array(BIN_COUNT), precisions: new Float64Array(BIN_COUNT) };
  return ({ real, imaginary }, echoVariances) => {
    const { powers, precisions } = buffers;
    let spread = 0;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const re = real[bin];
      const im = imaginary[bin];
      const power = TIME_SMOOTHING * powers[bin] + (1 - TIME_SMOOTHING) * (re * re + im * im);
      powers[bin] = power;
      spread = SPREAD_DECAY_PER_BIN * spread + SPREAD_WEIGHT * power;
      // Holds a power until the downward pass completes and inverts it.
      precisions[bin] = echoVariances[bin] + OWN_WEIGHT * power + spread;
    }
    spread = 0;
    for (let bin = BIN_COUNT - 1; bin >= 0; bin--) {
      spread = SPREAD_DECAY_PER_BIN * spread + SPREAD_WEIGHT * powers[bin];
      precisions[bin] = 1 / (precisions[bin] + spread + POWER_FLOOR);
    }
    return precisions;
  };
}
