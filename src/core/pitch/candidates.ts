import { convertLagToMidi, type CorrelationPeak } from './autocorrelation';
import { computeDistancePenalty } from './context-penalties';
import type { VoiceProfile } from './voice-profile';

export interface Candidate extends CorrelationPeak {
  midi: number;
  /** Evidence that the singer is on this pitch. The unvoiced state scores 0. */
  score: number;
}

interface FrameContext {
  voice: VoiceProfile;
  threshold: number;
  levelPenalty: number;
}

/** The path search costs the square of this; more candidates do not lower the error. */
const MAX_CANDIDATE_COUNT = 5;

/** A peak under this share of one at a shorter lag cannot win, and is not scored. */
const MIN_RELATIVE_PERIODICITY = 0.4;

/** Every multiple of a period is also a peak, so each loses this share of the best shorter one. */
const SUBHARMONIC_PENALTY = 0.2;

// Periodicity above both this value and every shorter peak counts extra, because such small
// differences distinguish a faint fundamental from an absent one.
const CLEAR_PERIODICITY = 0.85;
const CLEAR_BONUS = 0.7;

function computeEvidence(periodicity: number, bestShorterPeriodicity: number): number {
  const excess = Math.max(0, periodicity - Math.max(CLEAR_PERIODICITY, bestShorterPeriodicity));
  return periodicity + CLEAR_BONUS * excess - SUBHARMONIC_PENALTY * bestShorterPeriodicity;
}

/** Scores `peaks`, which are ordered by ascending lag, and returns the best few, best first. */
export function rankCandidates(
  peaks: readonly CorrelationPeak[],
  { voice, threshold, levelPenalty }: FrameContext,
): Candidate[] {
  const candidates: Candidate[] = [];
  let bestShorterPeriodicity = 0;
  for (const { lag, periodicity } of peaks) {
    if (periodicity < MIN_RELATIVE_PERIODICITY * bestShorterPeriodicity) continue;
    const midi = convertLagToMidi(lag);
    const evidence = computeEvidence(periodicity, bestShorterPeriodicity);
    // The penalties apply in full at a periodicity of 0.5, and vanish at 1.
    const contextWeight = 2 * (1 - periodicity);
    const penalty = contextWeight * (levelPenalty + computeDistancePenalty(midi, voice));
    candidates.push({ lag, periodicity, midi, score: evidence - threshold - penalty });
    if (periodicity > bestShorterPeriodicity) bestShorterPeriodicity = periodicity;
  }
  return candidates.sort((a, b) => b.score - a.score).slice(0, MAX_CANDIDATE_COUNT);
}
