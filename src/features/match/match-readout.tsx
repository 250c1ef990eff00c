import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { MATCH_HOLD_SEC, type PitchMatchDraft } from '../../core/exercises/pitch-match';
import { formatSeconds } from '../../core/text/quantities';
import { Announcement } from '../../ui/announcement';
import { AttemptReadout } from '../../widgets/exercise/attempt-readout';
import { NoteAndRing } from '../../widgets/exercise/note-and-ring';
import { PromptText } from '../../widgets/exercise/prompt-text';
import type { PitchMatch } from './use-pitch-match';

/** A shorter hold is only the voice passing through the note. */
const MIN_MENTIONED_HOLD_SEC = 0.5;

function describeOutcome({ success, bestHoldSec, notes }: PitchMatchDraft): string {
  if (success) return 'Matched. Well done!';
  if (bestHoldSec >= MIN_MENTIONED_HOLD_SEC)
    return `Nearly: you held it for ${formatSeconds(bestHoldSec)}`;
  return notes[0].settledCents === null
    ? 'No steady note heard. Try again'
    : 'Not yet. Listen and try again';
}

export function MatchReadout({ match: { runner, setup } }: { match: PitchMatch }): ReactNode {
  const state = useStore(runner.store);
  const targetProps = { caption: 'Target', goalSec: MATCH_HOLD_SEC };
  const outcome = state.phase === 'finished' ? describeOutcome(state.result) : '';
  return (
    <>
      {state.phase === 'idle' && (
        <>
          <NoteAndRing {...targetProps} midi={setup.targetMidi} heldFrames={0} />
          <PromptText>Pick a note to sing back</PromptText>
        </>
      )}
      {state.phase === 'active' && <AttemptReadout {...targetProps} attempt={state.attempt} />}
      {state.phase === 'finished' && (
        <>
          <NoteAndRing
            {...targetProps}
            midi={state.attempt.targetMidi}
            heldFrames={state.attempt.bestHeldFrames}
          />
          <PromptText color={state.result.success ? 'inTune' : 'text'}>{outcome}</PromptText>
        </>
      )}
      <Announcement message={outcome} />
    </>
  );
}
