import type { PitchMatchResult, ResultDraft } from '../model/exercise-results';
import {
  createFinishEffects,
  type Exercise,
  type ExerciseEvent,
  type ExerciseStep,
} from './exercise';
import { convertFramesToSec } from './frame-count';
import { NO_HOLD } from './hold';
import {
  advanceNoteAttempt,
  createNoteAttempt,
  getNoteResult,
  hasSung,
  type NoteAttempt,
} from './note-attempt';

export const MATCH_HOLD_SEC = 2;
const TONE_SEC = 2;
const TIMEOUT_SEC = 15;

export type PitchMatchDraft = ResultDraft<PitchMatchResult>;

export type PitchMatchState =
  | { phase: 'idle' }
  | { phase: 'active'; attempt: NoteAttempt }
  | { phase: 'finished'; attempt: NoteAttempt; result: PitchMatchDraft };

export type PitchMatchCommand =
  | { type: 'start'; targetMidi: number; toleranceCents: number }
  | { type: 'replay-tone' }
  | { type: 'set-tolerance'; toleranceCents: number }
  /** Drops the attempt in progress without counting it as a failure. */
  | { type: 'reset' };

type Step = ExerciseStep<PitchMatchState, PitchMatchDraft>;

const INITIAL_STATE: PitchMatchState = { phase: 'idle' };

function createResult(attempt: NoteAttempt): PitchMatchDraft {
  const { targetMidi, toleranceCents } = attempt;
  const bestHoldSec = convertFramesToSec(attempt.bestHeldFrames);
  const success = bestHoldSec >= MATCH_HOLD_SEC;
  const notes = [getNoteResult(attempt, success)];
  return { targetMidi, success, bestHoldSec, toleranceCents, notes };
}

function playTarget(attempt: NoteAttempt): Required<Step> {
  return {
    state: { phase: 'active', attempt },
    effects: [{ type: 'play-tone', midi: attempt.targetMidi, durationSec: TONE_SEC }],
  };
}

function saveAbandonedAttempt(state: PitchMatchState): Required<Step>['effects'] {
  if (state.phase !== 'active' || !hasSung(state.attempt)) return [];
  return [{ type: 'save-result', result: createResult(state.attempt) }];
}

function judgeAttempt(attempt: NoteAttempt): Step {
  const isHeld = convertFramesToSec(attempt.bestHeldFrames) >= MATCH_HOLD_SEC;
  // A hold that is in progress at the timeout may run to its end.
  const hasTimedOut =
    convertFramesToSec(attempt.listenedFrames) >= TIMEOUT_SEC &&
    attempt.inTuneHold.heldFrames === 0;
  if (!isHeld && !hasTimedOut) return { state: { phase: 'active', attempt } };
  const result = createResult(attempt);
  const effects = createFinishEffects(result);
  return {
    state: { phase: 'finished', attempt, result },
    effects: isHeld ? [{ type: 'signal-success' }, ...effects] : effects,
  };
}

function stepPitchMatch(state: PitchMatchState, event: ExerciseEvent | PitchMatchCommand): Step {
  if (event.type === 'start') {
    const step = playTarget(createNoteAttempt(event.targetMidi, event.toleranceCents));
    return { state: step.state, effects: [...saveAbandonedAttempt(state), ...step.effects] };
  }
  if (event.type === 'reset') return { state: INITIAL_STATE };
  if (state.phase !== 'active') return { state };
  switch (event.type) {
    case 'frame':
      return judgeAttempt(advanceNoteAttempt(state.attempt, event));
    case 'replay-tone':
      return playTarget(state.attempt);
    case 'set-tolerance':
      return judgeAttempt({
        ...state.attempt,
        toleranceCents: event.toleranceCents,
        inTuneHold: NO_HOLD,
        bestHeldFrames: 0,
      });
    case 'stop':
      return { state: INITIAL_STATE, effects: saveAbandonedAttempt(state) };
  }
}

export const pitchMatchExercise: Exercise<PitchMatchState, PitchMatchCommand, PitchMatchDraft> = {
  initialState: INITIAL_STATE,
  step: stepPitchMatch,
};
