import { BIN_COUNT, BIN_WIDTH_HZ, MIN_PITCH_HZ } from './analysis-constants';
import type { VoiceProfile } from './voice-profile';

/** Weights fall 6 dB per octave above this: low harmonics stay sharp in slides and vibrato. */
const LOW_PASS_HZ = 390;

/** Weights fall below this, where there is only rumble. */
const HIGH_PASS_HZ = 50;

/** The top of the band fades out, because an abrupt edge would ring in the autocorrelation. */
const FADE_BIN_COUNT = 32;

/** A bin's weight halves where the voice is this many times as strong as the noise. */
const HALF_WEIGHT_VOICE_TO_NOISE_RATIO = 0.45;

/** Share of its mean magnitude that the voice is assumed to reach in every bin. */
const MIN_VOICE_SHARE = 0.035;

const BASE_WEIGHTS = Float64Array.from({ length: BIN_COUNT }, (_, bin) => {
  const hz = bin * BIN_WIDTH_HZ;
  if (hz < MIN_PITCH_HZ / 2) return 0;
  const lowPassGain = LOW_PASS_HZ / Math.hypot(hz, LOW_PASS_HZ);
  const highPassGain = hz / Math.hypot(hz, HIGH_PASS_HZ);
  return lowPassGain * highPassGain * Math.min(1, (BIN_COUNT - bin) / FADE_BIN_COUNT);
});

export interface BandWeights {
  weights: Float64Array;
  /** Sum of the noise magnitudes under these weights. */
  weightedNoiseSum: number;
}

interface WeightInputs {
  voice: VoiceProfile;
  noise: Float64Array;
  observed: Float64Array;
}

function getMeanMagnitude(magnitudes: Float64Array): number {
  let sum = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) sum += magnitudes[bin];
  return sum / BIN_COUNT;
}

export function createBandWeights(): BandWeights {
  return { weights: BASE_WEIGHTS.slice(), weightedNoiseSum: 0 };
}

/** Shifts weight to the bins in which this singer is stronger than this room. */
export function updateBandWeights(band: BandWeights, inputs: WeightInputs): void {
  const { voice, noise, observed } = inputs;
  const { weights } = band;
  const { envelope } = voice;
  // An unknown voice is assumed to have a flat spectrum at the observed level.
  const flatMagnitude =
    MIN_VOICE_SHARE * getMeanMagnitude(envelope) +
    (1 - voice.confidence) * getMeanMagnitude(observed);
  let weightedNoiseSum = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const noiseToVoiceRatio = noise[bin] / (envelope[bin] + flatMagnitude);
    const weight = BASE_WEIGHTS[bin] / (1 + HALF_WEIGHT_VOICE_TO_NOISE_RATIO * noiseToVoiceRatio);
    weights[bin] = weight;
    weightedNoiseSum += weight * noise[bin];
  }
  band.weightedNoiseSum = weightedNoiseSum;
}
