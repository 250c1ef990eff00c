import { BIN_COUNT, BIN_WIDTH_HZ } from './analysis-constants';

/** The arrays are reused by each frame. */
export interface FilteredSpectrum {
  /** Power of each bin after noise subtraction. */
  power: Float64Array;
  maxPower: number;
  /** Loudness-weighted level after noise subtraction, in dB relative to full scale. */
  levelDb: number;
  /** Magnitudes after noise subtraction and band weighting. */
  weighted: Float64Array;
  weightedSum: number;
}

type NoiseFilter = (
  magnitudes: Float64Array,
  noiseMagnitudes: Float64Array,
  bandWeights: Float64Array,
) => FilteredSpectrum;

/** Noise fluctuates above its mean, so more than the mean is subtracted. */
const OVERSUBTRACTION_FACTOR = 1.5;

/** No bin is attenuated by more than 23 dB: an emptied spectrum makes any residue look tonal. */
const MIN_GAIN = 0.044;

/** Gains follow magnitudes averaged at this rate, which favors harmonics over random peaks. */
const SMOOTHING_RATE = 0.31;

/** Like the ear, the level discounts frequencies below this, so a dull murmur counts as quiet. */
const LOUDNESS_CUTOFF_HZ = 250;

const LOUDNESS_WEIGHTS = Float64Array.from(
  { length: BIN_COUNT },
  (_, bin) => 1 - 1 / (1 + ((bin * BIN_WIDTH_HZ) / LOUDNESS_CUTOFF_HZ) ** 2),
);

/** Spectral subtraction within the analysis frame, which adds no latency. */
export function createNoiseFilter(): NoiseFilter {
  const buffers = {
    smoothed: new Float64Array(BIN_COUNT),
    power: new Float64Array(BIN_COUNT),
    weighted: new Float64Array(BIN_COUNT),
  };

  return (magnitudes, noiseMagnitudes, bandWeights) => {
    const { smoothed, power, weighted } = buffers;
    let totalPower = 0;
    let maxPower = 0;
    let weightedSum = 0;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const magnitude = magnitudes[bin];
      const previous = smoothed[bin];
      const average = previous + SMOOTHING_RATE * (magnitude - previous);
      const gain = 1 - (OVERSUBTRACTION_FACTOR * noiseMagnitudes[bin]) / average;
      const filtered = magnitude * (gain > MIN_GAIN ? gain : MIN_GAIN);
      const binPower = filtered * filtered;
      const binWeighted = filtered * bandWeights[bin];
      smoothed[bin] = average;
      power[bin] = binPower;
      weighted[bin] = binWeighted;
      totalPower += binPower * LOUDNESS_WEIGHTS[bin];
      weightedSum += binWeighted;
      if (binPower > maxPower) maxPower = binPower;
    }
    return { power, maxPower, levelDb: 10 * Math.log10(totalPower), weighted, weightedSum };
  };
}
