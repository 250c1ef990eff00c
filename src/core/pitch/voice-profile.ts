import { BIN_COUNT } from './analysis-constants';

/** Running averages over the singer's recent notes. */
export interface VoiceProfile {
  /** From 0, before any note or after a long pause, to 1. */
  confidence: number;
  midi: number;
  levelDb: number;
  /** Total weight behind `midi` and `levelDb`. */
  weight: number;
  /** Magnitude per bin, smoothed over frequency. */
  envelope: Float64Array;
}

/** Per sung frame: a time constant of 0.6 s, a note or two. */
const LEARNING_RATE = 0.016;

/** Per frame without a note: a time constant of 3 s, after which another person may sing. */
const FORGETTING_RATE = 0.003;

/** Per envelope update: a time constant of 1 s. */
const ENVELOPE_LEARNING_RATE = 0.041;

/** Smoothing over frequency spreads each harmonic over the pitches that may follow it. */
const ENVELOPE_SMOOTHING_BIN_COUNT = 3;

export function createVoiceProfile(): VoiceProfile {
  return { confidence: 0, midi: 0, levelDb: 0, weight: 0, envelope: new Float64Array(BIN_COUNT) };
}

/** Frames are weighted by amplitude, so the singer outweighs sounds in the background. */
export function learnVoice(profile: VoiceProfile, midi: number, levelDb: number): void {
  const amplitude = 10 ** (levelDb / 20);
  profile.confidence += LEARNING_RATE * (1 - profile.confidence);
  profile.weight += LEARNING_RATE * (amplitude - profile.weight);
  const rate = (LEARNING_RATE * amplitude) / profile.weight;
  profile.midi += rate * (midi - profile.midi);
  profile.levelDb += rate * (levelDb - profile.levelDb);
}

/** Discards the recent pitch and level, after a sudden change of dynamic or of singer. */
export function restartVoice(profile: VoiceProfile, midi: number, levelDb: number): void {
  profile.midi = midi;
  profile.levelDb = levelDb;
  profile.weight = LEARNING_RATE * 10 ** (levelDb / 20);
}

export function decayVoice(profile: VoiceProfile): void {
  profile.confidence *= 1 - FORGETTING_RATE;
  profile.weight *= 1 - FORGETTING_RATE;
}

export function learnEnvelope({ envelope }: VoiceProfile, power: Float64Array): void {
  const { sqrt } = Math;
  // The one-pole smoother lags by this many bins, so it reads that far ahead.
  const delay = ENVELOPE_SMOOTHING_BIN_COUNT - 1;
  let smoothed = 0;
  for (let bin = BIN_COUNT - 1; bin >= delay; bin--) {
    smoothed += (sqrt(power[bin - delay]) - smoothed) / ENVELOPE_SMOOTHING_BIN_COUNT;
    envelope[bin] += ENVELOPE_LEARNING_RATE * (smoothed - envelope[bin]);
  }
}
