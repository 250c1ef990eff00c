import type { ResultDraft, ScaleResult } from '../model/exercise-results';
import type { NoteResult } from '../model/note-result';
import type { MusicalKey } from '../music/keys';
import { SEMITONES_PER_OCTAVE } from '../music/tuning';
import {
  createFinishEffects,
  type Exercise,
  type ExerciseEvent,
  type ExerciseStep,
  type FrameEvent,
} from './exercise';
import { convertFramesToSec, convertSecToFrames } from './frame-count';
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

/** Time for the singer to stop after a hit, or their own voice would cover the next tone. */
const TONE_DELAY_FRAMES = convertSecToFrames(0.6);

export type ScaleDraft = ResultDraft<ScaleResult>;

export interface ScaleRun {
  key: MusicalKey;
  /** In singing order. */
  targetMidis: readonly number[];
  /** The finished notes. Its length is the index of the current one. */
  notes: NoteResult[];
  attempt: NoteAttempt;
  /** Frames until the tone of `attempt` plays. Positive only just after a hit. */
  toneDelayFrames: number;
}

/** A `stopped` run has notes left, and `start` continues it. */
export interface EndedScale {
  phase: 'stopped' | 'finished';
  run: ScaleRun;
  result: ScaleDraft;
}

export type ScaleState = { phase: 'idle' } | { phase: 'active'; run: ScaleRun } | EndedScale;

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

function playTarget(run: ScaleRun): Step {
  return {
    state: { phase: 'active', run: { ...run, toneDelayFrames: 0 } },
    effects: [{ type: 'play-tone', midi: run.attempt.targetMidi, durationSec: TONE_SEC }],
  };
}

/** Gives the current note a new attempt. */
function resetAttempt(run: ScaleRun): ScaleRun {
  const targetMidi = run.targetMidis[run.notes.length];
  return { ...run, attempt: createNoteAttempt(targetMidi, run.attempt.toleranceCents) };
}

function endRun(phase: EndedScale['phase'], run: ScaleRun, notes: NoteResult[]): Step {
  const result = {
    keyRoot: run.key.root,
    scaleType: run.key.mode,
    notesHit: notes.filter((note) => note.isHit).length,
    toleranceCents: run.attempt.toleranceCents,
    notes,
  };
  return { state: { phase, run, result }, effects: createFinishEffects(result) };
}

function finishNote(previousRun: ScaleRun, isHit: boolean): Step {
  const notes = [...previousRun.notes, getNoteResult(previousRun.attempt, isHit)];
  const run = { ...previousRun, notes };
  if (notes.length === run.targetMidis.length) return endRun('finished', run, notes);
  const nextRun = resetAttempt(run);
  if (!isHit) return playTarget(nextRun);
  return { state: { phase: 'active', run: { ...nextRun, toneDelayFrames: TONE_DELAY_FRAMES } } };
}

function advanceRun(previousRun: ScaleRun, event: FrameEvent): Step {
  if (previousRun.toneDelayFrames > 0) {
    const run = { ...previousRun, toneDelayFrames: previousRun.toneDelayFrames - 1 };
    return run.toneDelayFrames === 0 ? playTarget(run) : { state: { phase: 'active', run } };
  }
  const run = { ...previousRun, attempt: advanceNoteAttempt(previousRun.attempt, event) };
  if (convertFramesToSec(run.attempt.bestHeldFrames) < SCALE_HOLD_SEC) {
    return { state: { phase: 'active', run } };
  }
  const { state, effects = [] } = finishNote(run, true);
  return { state, effects: [{ type: 'signal-success' }, ...effects] };
}

function stopRun(run: ScaleRun): Step {
  const notes = hasSung(run.attempt)
    ? [...run.notes, getNoteResult(run.attempt, false)]
    : run.notes;
  return notes.length > 0 ? endRun('stopped', run, notes) : { state: INITIAL_STATE };
}

function resumeRun(stoppedRun: ScaleRun): Step {
  const { attempt } = resetAttempt(stoppedRun);
  const { settledCents } = stoppedRun.attempt;
  return playTarget({ ...stoppedRun, attempt: { ...attempt, settledCents } });
}

function stepScale(state: ScaleState, event: ExerciseEvent | ScaleCommand): Step {
  if (event.type === 'start') {
    if (state.phase === 'stopped') return resumeRun(state.run);
    const { key, targetMidis, toleranceCents } = event;
    const attempt = createNoteAttempt(targetMidis[0], toleranceCents);
    return playTarget({ key, targetMidis, notes: [], attempt, toneDelayFrames: 0 });
  }
  if (event.type === 'reset') return { state: INITIAL_STATE };
  if (state.phase !== 'active') return { state };
  const { run } = state;
  switch (event.type) {
    case 'frame':
      return advanceRun(run, event);
    case 'replay-tone':
      return playTarget(run);
    case 'skip-note':
      return canSkipNote(run) ? finishNote(run, false) : { state };
    case 'move-octave': {
      const semitones = SEMITONES_PER_OCTAVE * event.octaveOffset;
      const targetMidis = run.targetMidis.map((midi) => midi + semitones);
      return playTarget(resetAttempt({ ...run, targetMidis }));
    }
    case 'stop':
      return stopRun(run);
  }
}

export const scaleExercise: Exercise<ScaleState, ScaleCommand, ScaleDraft> = {
  initialState: INITIAL_STATE,
  step: stepScale,
};
