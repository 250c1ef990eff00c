import { BIN_COUNT, BIN_WIDTH_HZ } from './analysis-constants';
import type { BandWeights } from './band-weights';
import type { Spectrum } from './spectrum-analyzer';

/** The arrays are reused by each frame. */
export interface FilteredSpectrum {
  /** Power of each bin after noise subtraction. */
  power: Float64Array;
  /** Loudness-weighted level after noise subtraction, in dB relative to full scale. */
  levelDb: number;
  /** Magnitudes after noise subtraction and band weighting. */
  weighted: Float64Array;
  weightedSum: number;
}

type NoiseFilter = (
  spectrum: Spectrum,
  noiseMagnitudes: Float64Array,
  band: BandWeights,
) => FilteredSpectrum;

/** Noise fluctuates above its mean, so more than the mean is subtracted. */
const OVERSUBTRACTION_FACTOR = 1.2;

/** No bin is attenuated by more than 23 dB: an emptied spectrum makes any residue look tonal. */
const MIN_GAIN = 0.077;

/** Gains follow magnitudes averaged at this rate, which favors harmonics over random peaks. */
const SMOOTHING_RATE = 0.28;

/** Like the ear, the level discounts frequencies below this, so a dull murmur counts as quiet. */
const LOUDNESS_CUTOFF_HZ = 300;

const LOUDNESS_WEIGHTS = Float64Array.from(
  { length: BIN_COUNT },
  (_, bin) => 1 - 1 / (1 + ((bin * BIN_WIDTH_HZ) / LOUDNESS_CUTOFF_HZ) ** 2),
);

// In noise, a bin above this share of the frame's RMS gains weight. The band weights favor low
// frequencies, and would otherwise let a low murmur outweigh a much louder high note.
const DOMINANT_RMS_SHARE = 0.14;
const MAX_DOMINANT_BOOST = 2.2;
const FULL_BOOST_NOISE_RATIO = 0.62;

/** Returns the weight that is added per unit of magnitude above the dominant share. */
function computeDominantBoost(rms: number, weightedNoiseSum: number): number {
  if (rms === 0) return 0;
  const noiseRatio = weightedNoiseSum / rms;
  return (MAX_DOMINANT_BOOST * Math.min(1, noiseRatio / FULL_BOOST_NOISE_RATIO)) / rms;
}

/** Spectral subtraction within the analysis frame, which adds no latency. */
export function createNoiseFilter(): NoiseFilter {
  const buffers = {
    smoothed: new Float64Array(BIN_COUNT),
    power: new Float64Array(BIN_COUNT),
    weighted: new Float64Array(BIN_COUNT),
  };

  return ({ magnitudes, rms }, noiseMagnitudes, { weights, weightedNoiseSum }) => {
    const { smoothed, power, weighted } = buffers;
    const dominantMagnitude = DOMINANT_RMS_SHARE * rms;
    const boost = computeDominantBoost(rms, weightedNoiseSum);
    let totalPower = 0;
    let weightedSum = 0;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const magnitude = magnitudes[bin];
      const previous = smoothed[bin];
      const average = previous + SMOOTHING_RATE * (magnitude - previous);
      const gain = 1 - (OVERSUBTRACTION_FACTOR * noiseMagnitudes[bin]) / average;
      const filtered = magnitude * (gain > MIN_GAIN ? gain : MIN_GAIN);
      const binPower = filtered * filtered;
      const excess = filtered - dominantMagnitude;
      const binWeighted = filtered * (excess > 0 ? weights[bin] + boost * excess : weights[bin]);
      smoothed[bin] = average;
      power[bin] = binPower;
      weighted[bin] = binWeighted;
      totalPower += binPower * LOUDNESS_WEIGHTS[bin];
      weightedSum += binWeighted;
    }
    return { power, levelDb: 10 * Math.log10(totalPower), weighted, weightedSum };
  };
}
