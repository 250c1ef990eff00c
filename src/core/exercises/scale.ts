import type { ResultDraft, ScaleResult } from '../model/exercise-results';
import type { NoteResult } from '../model/note-result';
import type { MusicalKey } from '../music/keys';
import { SEMITONES_PER_OCTAVE } from '../music/tuning';
import {
  createFinishEffects,
  type Exercise,
  type ExerciseEvent,
  type ExerciseStep,
} from './exercise';
import { convertFramesToSec } from './frame-count';
import {
  advanceNoteAttempt,
  createNoteAttempt,
  getNoteResult,
  hasSung,
  type NoteAttempt,
} from './note-attempt';

export const SCALE_HOLD_SEC = 1;
const TONE_SEC = 1;
const SKIP_DELAY_SEC = 10;

export type ScaleDraft = ResultDraft<ScaleResult>;

export interface ScaleRun {
  key: MusicalKey;
  /** In singing order. */
  targetMidis: readonly number[];
  /** The finished notes. Its length is the index of the current one. */
  notes: NoteResult[];
  attempt: NoteAttempt;
}

export type ScaleState =
  | { phase: 'idle' }
  | { phase: 'active'; run: ScaleRun }
  | { phase: 'finished'; result: ScaleDraft };

export type ScaleCommand =
  | { type: 'start'; key: MusicalKey; targetMidis: readonly number[]; toleranceCents: number }
  | { type: 'replay-tone' }
  | { type: 'skip-note' }
  | { type: 'move-octave'; octaveOffset: number }
  | { type: 'reset' };

type Step = ExerciseStep<ScaleState, ScaleDraft>;

const INITIAL_STATE: ScaleState = { phase: 'idle' };

export function canSkipNote({ attempt }: ScaleRun): boolean {
  return convertFramesToSec(attempt.listenedFrames) >= SKIP_DELAY_SEC;
}

function playTarget(run: ScaleRun): Required<Step> {
  return {
    state: { phase: 'active', run },
    effects: [{ type: 'play-tone', midi: run.attempt.targetMidi, durationSec: TONE_SEC }],
  };
}

function startNote(run: Omit<ScaleRun, 'attempt'>, toleranceCents: number): Required<Step> {
  const attempt = createNoteAttempt(run.targetMidis[run.notes.length], toleranceCents);
  return playTarget({ ...run, attempt });
}

function finishScale(run: ScaleRun): Required<Step> {
  const result = {
    keyRoot: run.key.root,
    scaleType: run.key.mode,
    notesHit: run.notes.filter((note) => note.isHit).length,
    toleranceCents: run.attempt.toleranceCents,
    notes: run.notes,
  };
  return { state: { phase: 'finished', result }, effects: createFinishEffects(result) };
}

function appendNoteResult(run: ScaleRun, isHit: boolean): ScaleRun {
  return { ...run, notes: [...run.notes, getNoteResult(run.attempt, isHit)] };
}

function continueScale(run: ScaleRun): Required<Step> {
  if (run.notes.length === run.targetMidis.length) return finishScale(run);
  return startNote(run, run.attempt.toleranceCents);
}

function judgeNote(run: ScaleRun): Step {
  if (convertFramesToSec(run.attempt.bestHeldFrames) < SCALE_HOLD_SEC) {
    return { state: { phase: 'active', run } };
  }
  const { state, effects } = continueScale(appendNoteResult(run, true));
  return { state, effects: [{ type: 'signal-success' }, ...effects] };
}

function stopScale(run: ScaleRun): Step {
  if (hasSung(run.attempt)) return finishScale(appendNoteResult(run, false));
  return run.notes.length > 0 ? finishScale(run) : { state: INITIAL_STATE };
}

function stepScale(state: ScaleState, event: ExerciseEvent | ScaleCommand): Step {
  if (event.type === 'start') {
    const { key, targetMidis, toleranceCents } = event;
    return startNote({ key, targetMidis, notes: [] }, toleranceCents);
  }
  if (event.type === 'reset') return { state: INITIAL_STATE };
  if (state.phase !== 'active') return { state };
  const { run } = state;
  switch (event.type) {
    case 'frame':
      return judgeNote({ ...run, attempt: advanceNoteAttempt(run.attempt, event) });
    case 'replay-tone':
      return playTarget(run);
    case 'skip-note':
      return canSkipNote(run) ? continueScale(appendNoteResult(run, false)) : { state };
    case 'move-octave': {
      const semitones = SEMITONES_PER_OCTAVE * event.octaveOffset;
      const targetMidis = run.targetMidis.map((midi) => midi + semitones);
      return startNote({ ...run, targetMidis }, run.attempt.toleranceCents);
    }
    case 'stop':
      return stopScale(run);
  }
}

export const scaleExercise: Exercise<ScaleState, ScaleCommand, ScaleDraft> = {
  initialState: INITIAL_STATE,
  step: stepScale,
};
