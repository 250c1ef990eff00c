import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { describeMatchOutcome } from '../../core/exercises/match-outcome';
import { MATCH_HOLD_SEC } from '../../core/exercises/pitch-match';
import { Announcement } from '../../ui/announcement';
import { AttemptReadout } from '../../widgets/exercise/attempt-readout';
import { NoteAndRing } from '../../widgets/exercise/note-and-ring';
import { PromptText } from '../../widgets/exercise/prompt-text';
import type { PitchMatch } from './use-pitch-match';

export function MatchReadout({ match: { runner, setup } }: { match: PitchMatch }): ReactNode {
  const state = useStore(runner.store);
  const targetProps = { caption: 'Target', goalSec: MATCH_HOLD_SEC };
  const outcome = state.phase === 'finished' ? describeMatchOutcome(state.attempt) : '';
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
