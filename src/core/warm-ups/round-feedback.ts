import { getGuidance } from '../exercises/guidance';
import { getMedian } from '../math/statistics';
import { countHits, type NoteResult } from '../model/note-result';
import { classifyIntonation } from '../music/tuning';
import { getRoundStage } from './round-display';
import type { WarmUpRun } from './warm-up-run';

/**
 * Returns the notes of the latest round, from its last note until the singer's next turn; otherwise
 * null. A part's last round is omitted, because the next part is announced in that gap.
 */
export function getFeedbackNotes(run: WarmUpRun): readonly NoteResult[] | null {
  const { attempt, previousAttempt, settings, partIndex, roundIndex } = run;
  if (getRoundStage(attempt) !== 'singing') return previousAttempt?.notes ?? null;
  const isJudged = attempt.notes.length === attempt.round.targets.length;
  const hasNextRound = roundIndex + 1 < settings.parts[partIndex].rounds.length;
  return isJudged && hasNextRound ? attempt.notes : null;
}

/** Short enough to be spoken between two rounds, such as `3 of 5. A little higher`. */
export function describeRound(notes: readonly NoteResult[], toleranceCents: number): string {
  const hitCount = countHits(notes);
  if (hitCount === notes.length) return 'All in tune';
  const missedCents = notes
    .filter(({ isHit }) => !isHit)
    .flatMap((note) => note.settledCents ?? []);
  const score = `${hitCount} of ${notes.length}`;
  if (missedCents.length === 0) return hitCount === 0 ? 'Nothing heard' : score;
  const medianCents = getMedian(missedCents);
  // Flat and sharp misses can cancel out, and then neither direction is right.
  if (classifyIntonation(medianCents, toleranceCents) === 'in-tune') return score;
  const guidance = getGuidance(medianCents, toleranceCents);
  return hitCount === 0 ? guidance : `${score}. ${guidance}`;
}
