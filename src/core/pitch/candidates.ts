import { clamp } from '../math/numbers';
import { convertHzToMidi, STANDARD_A4_HZ } from '../music/tuning';
import { ANALYSIS_RATE_HZ } from './analysis-constants';
import type { CorrelationPeak } from './autocorrelation';
import type { VoiceProfile } from './voice-profile';

export interface Candidate extends CorrelationPeak {
  /** At standard tuning, so that the A4 setting cannot change what is detected. */
  midi: number;
  /** Evidence that the singer is on this pitch. The unvoiced state scores 0. */
  score: number;
}

export interface FrameContext {
  voice: VoiceProfile;
  levelDb: number;
  /** How far the level is below its recent peak. */
  decayDb: number;
  /** Share of the periodicity normalizer that is due to noise, 0 to 1. */
  noiseShare: number;
  backgroundPeriodicity: number;
}

const MAX_CANDIDATE_COUNT = 5;

/** A peak under this share of one at a shorter lag cannot win, and is not scored. */
const MIN_RELATIVE_PERIODICITY = 0.4;

// The voicing threshold is the periodicity at which a note and no note score the same. It rises
// with the background's periodicity, and falls in noise, which lowers that of a real note.
const BASE_THRESHOLD = 0.115;
const THRESHOLD_PER_BACKGROUND_PERIODICITY = 0.38;
const THRESHOLD_PER_NOISE_SHARE = -0.23;

/** Every multiple of a period is also a peak, so each loses this share of the best shorter one. */
const SUBHARMONIC_PENALTY = 0.19;

/** Separates the higher multiples of a period, which share that penalty. Zero at C3. */
const BONUS_PER_SEMITONE = 0.0012;
const BONUS_ORIGIN_MIDI = 60;

/** A penalty that grows by `slope` per unit beyond `start`, up to `max`. */
interface Ramp {
  start: number;
  slope: number;
  max: number;
}

/** Decibels below the singer's usual level: sounds in the background. */
const QUIETNESS_PENALTY: Ramp = { start: 2.3, slope: 0.015, max: 0.39 };

/** Decibels below the recent peak: reverberation after a note. */
const DECAY_PENALTY: Ramp = { start: 2.6, slope: 0.015, max: 0.25 };

/** Semitones from the singer's recent pitch. */
const DISTANCE_PENALTY: Ramp = { start: 0, slope: 0.006, max: 0.11 };

/** Semitones below MIDI 0 upward are negated: below D2, mains hum is more common than singing. */
const LOW_PITCH_PENALTY: Ramp = { start: -37.1, slope: 0.042, max: 1 };

/** MIDI number: above G5, whistles and ringing objects are more common than singing. */
const HIGH_PITCH_PENALTY: Ramp = { start: 79, slope: 0.005, max: 1 };

function evaluateRamp({ start, slope, max }: Ramp, value: number): number {
  return value > start ? clamp(slope * (value - start), 0, max) : 0;
}

function getVoicingThreshold({ backgroundPeriodicity, noiseShare }: FrameContext): number {
  return (
    BASE_THRESHOLD +
    THRESHOLD_PER_BACKGROUND_PERIODICITY * backgroundPeriodicity +
    THRESHOLD_PER_NOISE_SHARE * noiseShare
  );
}

function getLevelPenalty({ voice, levelDb, decayDb }: FrameContext): number {
  return (
    voice.confidence * evaluateRamp(QUIETNESS_PENALTY, voice.levelDb - levelDb) +
    evaluateRamp(DECAY_PENALTY, decayDb)
  );
}

function getPitchPenalty(midi: number, voice: VoiceProfile): number {
  return (
    voice.confidence * evaluateRamp(DISTANCE_PENALTY, Math.abs(midi - voice.midi)) +
    evaluateRamp(LOW_PITCH_PENALTY, -midi) +
    evaluateRamp(HIGH_PITCH_PENALTY, midi)
  );
}

/** Scores `peaks`, which are ordered by ascending lag, and returns the best few, best first. */
export function rankCandidates(
  peaks: readonly CorrelationPeak[],
  context: FrameContext,
): Candidate[] {
  const threshold = getVoicingThreshold(context);
  const levelPenalty = getLevelPenalty(context);
  const candidates: Candidate[] = [];
  let bestShorterPeriodicity = 0;
  for (const { lag, periodicity } of peaks) {
    if (periodicity < MIN_RELATIVE_PERIODICITY * bestShorterPeriodicity) continue;
    const midi = convertHzToMidi(ANALYSIS_RATE_HZ / lag, STANDARD_A4_HZ);
    const evidence =
      periodicity -
      SUBHARMONIC_PENALTY * bestShorterPeriodicity +
      BONUS_PER_SEMITONE * (midi - BONUS_ORIGIN_MIDI);
    // Context decides only doubtful frames: its penalties vanish for a clear note.
    const doubt = 2 * (1 - periodicity);
    const penalty = doubt * (levelPenalty + getPitchPenalty(midi, context.voice));
    candidates.push({ lag, periodicity, midi, score: evidence - threshold - penalty });
    if (periodicity > bestShorterPeriodicity) bestShorterPeriodicity = periodicity;
  }
  return candidates.sort((a, b) => b.score - a.score).slice(0, MAX_CANDIDATE_COUNT);
}
