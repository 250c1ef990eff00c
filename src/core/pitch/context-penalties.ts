import type { VoiceProfile } from './voice-profile';

/** A penalty that is zero at `start` and changes by `slope` per unit, between 0 and `max`. */
interface Ramp {
  start: number;
  slope: number;
  max: number;
}

/** By decibels below the singer's usual level: sounds in the background. */
const QUIETNESS_PENALTY: Ramp = { start: 6.3, slope: 0.013, max: 0.33 };

/** By decibels below the recent peak: reverberation after a note. */
const DECAY_PENALTY: Ramp = { start: 2.6, slope: 0.0077, max: 0.13 };

/** By semitones from the singer's recent pitch: melodies seldom leap far. */
const DISTANCE_PENALTY: Ramp = { start: 0, slope: 0.0054, max: 0.14 };

/** By MIDI number: at the bottom of the range, mains hum is more common than singing. */
const LOW_PITCH_PENALTY: Ramp = { start: 38, slope: -0.04, max: 1 };

/** By MIDI number: at the top, whistles and ringing objects are more common than singing. */
const HIGH_PITCH_PENALTY: Ramp = { start: 78, slope: 0.005, max: 1 };

function evaluateRamp({ start, slope, max }: Ramp, value: number): number {
  const penalty = slope * (value - start);
  return penalty > 0 ? Math.min(penalty, max) : 0;
}

export function computeLevelPenalty(
  levelDb: number,
  peakLevelDb: number,
  voice: VoiceProfile,
): number {
  return (
    voice.confidence * evaluateRamp(QUIETNESS_PENALTY, voice.levelDb - levelDb) +
    evaluateRamp(DECAY_PENALTY, peakLevelDb - levelDb)
  );
}

export function computePitchPenalty(midi: number, voice: VoiceProfile): number {
  return (
    voice.confidence * evaluateRamp(DISTANCE_PENALTY, Math.abs(midi - voice.midi)) +
    evaluateRamp(LOW_PITCH_PENALTY, midi) +
    evaluateRamp(HIGH_PITCH_PENALTY, midi)
  );
}
