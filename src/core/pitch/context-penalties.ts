import { clamp } from '../math/numbers';
import type { VoiceProfile } from './voice-profile';

// Penalties are in the unit of periodicity, 0 to 1.

/** Notes of one phrase differ by about this much, which costs nothing. */
const FREE_QUIETNESS_DB = 7;
const QUIETNESS_PENALTY_PER_DB = 0.02;
const MAX_QUIETNESS_PENALTY = 0.53;

/** The gate penalty starts where the loudness-weighted level is this close to the silence gate. */
const GATE_MARGIN_DB = 1.6;
const GATE_PENALTY_PER_DB = 0.07;
const MAX_GATE_PENALTY = 0.39;

/** From this noise share on, a low level is due to the subtraction and is not penalized. */
const GATE_PENALTY_MAX_NOISE_SHARE = 0.125;

/** The distance penalty reaches its maximum at an octave and a half. */
const DISTANCE_PENALTY_PER_SEMITONE = 0.012;
const MAX_DISTANCE_PENALTY = 0.21;

/** A sound far below the singer's usual level is probably a breath, an echo or someone else. */
export function computeQuietnessPenalty(levelDb: number, voice: VoiceProfile): number {
  const excessDb = voice.levelDb - levelDb - FREE_QUIETNESS_DB;
  return voice.confidence * clamp(QUIETNESS_PENALTY_PER_DB * excessDb, 0, MAX_QUIETNESS_PENALTY);
}

/**
 * A sound that passes the silence gate only through its bass is more often a hum than a note,
 * unless the singer is known to be that soft.
 */
export function computeGatePenalty(
  levelDb: number,
  voice: VoiceProfile,
  { gateDb, noiseShare }: { gateDb: number; noiseShare: number },
): number {
  const expectedDb = Math.min(gateDb + GATE_MARGIN_DB, voice.levelDb);
  const penalty = GATE_PENALTY_PER_DB * (expectedDb - levelDb);
  const quietRoomWeight = Math.max(0, 1 - noiseShare / GATE_PENALTY_MAX_NOISE_SHARE);
  return quietRoomWeight * clamp(penalty, 0, MAX_GATE_PENALTY);
}

/** Melodies seldom leap far from their recent pitch. */
export function computeDistancePenalty(midi: number, voice: VoiceProfile): number {
  const penalty = DISTANCE_PENALTY_PER_SEMITONE * Math.abs(midi - voice.midi);
  return voice.confidence * Math.min(penalty, MAX_DISTANCE_PENALTY);
}
