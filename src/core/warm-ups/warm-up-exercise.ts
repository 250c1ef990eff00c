import type {
  Exercise,
  ExerciseEffect,
  ExerciseEvent,
  ExerciseStep,
  FrameEvent,
} from '../exercises/exercise';
import { advanceRoundAttempt } from './round-attempt';
import {
  createRun,
  getRunResult,
  moveToRound,
  type RunSettings,
  trimSilentNotes,
  type WarmUpDraft,
  type WarmUpRun,
} from './warm-up-run';

export type WarmUpState =
  { phase: 'idle'; run: null } | { phase: 'active' | 'paused' | 'finished'; run: WarmUpRun };

export type WarmUpCommand =
  | { type: 'start-or-resume'; settings: RunSettings }
  | { type: 'skip-part' }
  | { type: 'finish' }
  | { type: 'reset' };

type Step = ExerciseStep<WarmUpState, WarmUpDraft>;

const INITIAL_STATE: WarmUpState = { phase: 'idle', run: null };

/** Each result holds the whole run so far, and replaces the previous one. */
function createSaveEffects(run: WarmUpRun): ExerciseEffect<WarmUpDraft>[] {
  const result = getRunResult(run);
  return result === null ? [] : [{ type: 'save-result', result }];
}

function playRound(run: WarmUpRun): Required<Step> {
  return {
    state: { phase: 'active', run },
    effects: [{ type: 'play-cue', notes: run.attempt.round.cueNotes }],
  };
}

function pauseRun(run: WarmUpRun): Step {
  return { state: { phase: 'paused', run }, effects: createSaveEffects(run) };
}

function finishRun(run: WarmUpRun): Step {
  return {
    state: { phase: 'finished', run },
    effects: [...createSaveEffects(run), { type: 'stop-listening' }],
  };
}

function finishPart(run: WarmUpRun): Step {
  const partIndex = run.partIndex + 1;
  if (partIndex === run.settings.parts.length) return finishRun(run);
  const { state, effects } = playRound(moveToRound(run, { partIndex, roundIndex: 0 }));
  return { state, effects: [...createSaveEffects(run), ...effects] };
}

function advanceRun(previous: WarmUpRun, event: FrameEvent): Step {
  const attempt = advanceRoundAttempt(previous.attempt, event);
  const run = { ...previous, attempt };
  if (attempt.elapsedSec < attempt.round.durationSec) return { state: { phase: 'active', run } };
  const { partIndex } = run;
  const roundIndex = run.roundIndex + 1;
  if (roundIndex === run.settings.parts[partIndex].rounds.length) return finishPart(run);
  return playRound({ ...moveToRound(run, { partIndex, roundIndex }), previousAttempt: attempt });
}

function stepWarmUp(state: WarmUpState, event: ExerciseEvent | WarmUpCommand): Step {
  if (event.type === 'start-or-resume') {
    if (state.phase !== 'paused') return playRound(createRun(event.settings));
    // The interrupted round starts again, because the singer needs its cue.
    const { partIndex, roundIndex } = state.run;
    return playRound(moveToRound(state.run, { partIndex, roundIndex }));
  }
  if (event.type === 'reset') return { state: INITIAL_STATE };
  if (state.phase === 'idle' || state.phase === 'finished') return { state };
  const { run } = state;
  if (event.type === 'finish') return finishRun(trimSilentNotes(run));
  if (state.phase === 'paused') return { state };
  switch (event.type) {
    case 'frame':
      return advanceRun(run, event);
    case 'skip-part':
      return finishPart(trimSilentNotes(run));
    case 'stop':
      return pauseRun(trimSilentNotes(run));
  }
}

export const warmUpExercise: Exercise<WarmUpState, WarmUpCommand, WarmUpDraft> = {
  initialState: INITIAL_STATE,
  step: stepWarmUp,
};
