import { classifyIntonation } from '../music/tuning';
import { formatSeconds } from '../text/quantities';
import { describeOctaveOffset } from './guidance';
import { getDisplayedHoldSec } from './hold';
import type { NoteAttempt } from './note-attempt';
import { MATCH_HOLD_SEC } from './pitch-match';

/** A shorter hold is only the voice passing through the note. */
const MIN_MENTIONED_HOLD_SEC = 0.5;

const ADVICE_BY_INTONATION = {
  flat: 'Not yet. Aim higher',
  'in-tune': 'Not yet. Hold it longer',
  sharp: 'Not yet. Aim lower',
};

/** Says how a finished Pitch Match attempt went, and what to change. */
export function describeMatchOutcome(attempt: NoteAttempt): string {
  const { latestSettledCents, octaveOffset, toleranceCents } = attempt;
  const bestHoldSec = getDisplayedHoldSec(attempt.bestHeldFrames);
  if (bestHoldSec >= MATCH_HOLD_SEC) return 'Matched. Well done!';
  if (bestHoldSec >= MIN_MENTIONED_HOLD_SEC) {
    return `Nearly: you held it for ${formatSeconds(bestHoldSec)}`;
  }
  if (latestSettledCents === null) return 'No steady note heard. Try again';
  if (octaveOffset !== 0) return describeOctaveOffset(octaveOffset);
  return ADVICE_BY_INTONATION[classifyIntonation(latestSettledCents, toleranceCents)];
}
