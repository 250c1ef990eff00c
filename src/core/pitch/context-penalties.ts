import { clamp } from '../math/numbers';
import type { VoiceProfile } from './voice-profile';

/** Notes of one phrase differ by about this much, which costs nothing. */
const FREE_QUIETNESS_DB = 4.4;
const QUIETNESS_PENALTY_PER_DB = 0.024;
const MAX_QUIETNESS_PENALTY = 0.62;

const DISTANCE_PENALTY_PER_SEMITONE = 0.0081;
const MAX_DISTANCE_PENALTY = 0.21;

/** A sound far below the singer's usual level is probably a breath, an echo or someone else. */
export function computeQuietnessPenalty(levelDb: number, voice: VoiceProfile): number {
  const excessDb = voice.levelDb - levelDb - FREE_QUIETNESS_DB;
  return voice.confidence * clamp(QUIETNESS_PENALTY_PER_DB * excessDb, 0, MAX_QUIETNESS_PENALTY);
}

/** Melodies seldom leap far from their recent pitch. */
export function computeDistancePenalty(midi: number, voice: VoiceProfile): number {
  const penalty = DISTANCE_PENALTY_PER_SEMITONE * Math.abs(midi - voice.midi);
  return voice.confidence * Math.min(penalty, MAX_DISTANCE_PENALTY);
}
