import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { describeMatchOutcome } from '../../core/exercises/match-outcome';
import { MATCH_HOLD_SEC, type PitchMatchState } from '../../core/exercises/pitch-match';
import { Announcement } from '../../ui/announcement';
import { mapSignal } from '../../ui/signals/signal';
import { NoteAndRing } from '../../widgets/exercise/note-and-ring';
import { LivePrompt } from '../../widgets/exercise/prompt-text';
import { getAttemptPrompt, type Prompt } from '../../widgets/exercise/prompts';
import type { PitchMatch } from './use-pitch-match';

function getHeldFrames(state: PitchMatchState): number {
  if (state.phase === 'idle') return 0;
  const { inTuneHold, bestHeldFrames } = state.attempt;
  return state.phase === 'active' ? inTuneHold.heldFrames : bestHeldFrames;
}

function getPrompt(state: PitchMatchState): Prompt {
  if (state.phase === 'idle') return { text: 'Pick a note to sing back' };
  if (state.phase === 'active') return getAttemptPrompt(state.attempt);
  const color = state.result.success ? 'inTune' : 'text';
  return { text: describeMatchOutcome(state.attempt), color };
}

export function MatchReadout({ match: { runner, setup } }: { match: PitchMatch }): ReactNode {
  const { store } = runner;
  const phase = useStore(store, (state) => state.phase);
  const targetMidi = useStore(store, (state) =>
    state.phase === 'idle' ? setup.targetMidi : state.attempt.targetMidi,
  );
  const outcome = useStore(store, (state) =>
    state.phase === 'finished' ? getPrompt(state).text : '',
  );
  return (
    <>
      <NoteAndRing
        caption="Target"
        midi={targetMidi}
        heldFrames={mapSignal(store, getHeldFrames)}
        goalSec={MATCH_HOLD_SEC}
      />
      <LivePrompt key={phase} prompt={mapSignal(store, getPrompt)} />
      <Announcement message={outcome} />
    </>
  );
}
