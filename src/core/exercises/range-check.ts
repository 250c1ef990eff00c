import type { RangeResult, ResultDraft } from '../model/exercise-results';
import type { NoteResult } from '../model/note-result';
import { estimateVoiceType } from '../model/voice-type';
import { getCentsOffset } from '../music/tuning';
import type { Pitch } from '../pitch/pitch-frame';
import {
  createFinishEffects,
  type Exercise,
  type ExerciseEvent,
  type ExerciseStep,
} from './exercise';
import {
  advanceNoteWindow,
  getSteadyMidi,
  type NoteWindow,
  EMPTY_NOTE_WINDOW,
} from './note-window';

export const RANGE_HOLD_SEC = 1;
const ACCEPTANCE_RULE = { durationSec: RANGE_HOLD_SEC, maxStdCents: 30 };

export type RangeDraft = ResultDraft<RangeResult>;

interface Search {
  noteWindow: NoteWindow;
  /** The note being sung now; null in silence. */
  sungMidi: number | null;
  /** The furthest note accepted in this step. */
  furthestNote: NoteResult | null;
}

export type RangeSearchState =
  (Search & { phase: 'low' }) | (Search & { phase: 'high'; lowNote: NoteResult });

export type RangeCheckState =
  RangeSearchState | { phase: 'rejected' } | { phase: 'finished'; result: RangeDraft };

export type RangeCheckCommand = { type: 'start' } | { type: 'next-step' } | { type: 'retry' };

type Step = ExerciseStep<RangeCheckState, RangeDraft>;

const EMPTY_SEARCH: Search = { noteWindow: EMPTY_NOTE_WINDOW, sungMidi: null, furthestNote: null };

const INITIAL_STATE: RangeCheckState = { ...EMPTY_SEARCH, phase: 'low' };

export function isSearching(state: RangeCheckState): state is RangeSearchState {
  return state.phase === 'low' || state.phase === 'high';
}

function isFurther({ phase, furthestNote }: RangeSearchState, midi: number): boolean {
  if (furthestNote === null) return true;
  return phase === 'low' ? midi < furthestNote.targetMidi : midi > furthestNote.targetMidi;
}

function advanceSearch(previous: RangeSearchState, pitch: Pitch | null): Step {
  const noteWindow = advanceNoteWindow(previous.noteWindow, pitch);
  const sungMidi = pitch?.noteMidi ?? (noteWindow.hold.heldFrames > 0 ? previous.sungMidi : null);
  const state = { ...previous, noteWindow, sungMidi };
  const steadyMidi = getSteadyMidi(noteWindow, ACCEPTANCE_RULE);
  if (steadyMidi === null) return { state };
  const targetMidi = Math.round(steadyMidi);
  if (!isFurther(state, targetMidi)) return { state };
  const settledCents = Math.round(getCentsOffset(steadyMidi, targetMidi));
  return {
    state: { ...state, furthestNote: { targetMidi, settledCents, isHit: true } },
    effects: [{ type: 'signal-success' }],
  };
}

function finishCheck(lowNote: NoteResult, highNote: NoteResult): Step {
  const range = { lowMidi: lowNote.targetMidi, highMidi: highNote.targetMidi };
  const voiceType = estimateVoiceType(range);
  if (voiceType === null) {
    return { state: { phase: 'rejected' }, effects: [{ type: 'stop-listening' }] };
  }
  const result = { ...range, voiceType, notes: [lowNote, highNote] };
  return { state: { phase: 'finished', result }, effects: createFinishEffects(result) };
}

function finishStep(state: RangeSearchState): Step {
  if (state.furthestNote === null) return { state };
  if (state.phase === 'high') return finishCheck(state.lowNote, state.furthestNote);
  return { state: { ...EMPTY_SEARCH, phase: 'high', lowNote: state.furthestNote } };
}

/** Clears the current step. With nothing to clear, it goes back to the first step. */
function retryStep(state: RangeCheckState): RangeCheckState {
  const hasHighNote = state.phase === 'high' && state.furthestNote !== null;
  return hasHighNote ? { ...state, ...EMPTY_SEARCH } : INITIAL_STATE;
}

/** A low note that was merely held into the second step must not replace the saved range. */
function stopSearch(state: RangeSearchState): Step {
  const hasBothNotes =
    state.phase === 'high' &&
    state.furthestNote !== null &&
    state.furthestNote.targetMidi > state.lowNote.targetMidi;
  if (hasBothNotes) return finishStep(state);
  return { state: { ...state, noteWindow: EMPTY_NOTE_WINDOW, sungMidi: null } };
}

function stepRangeCheck(state: RangeCheckState, event: ExerciseEvent | RangeCheckCommand): Step {
  if (event.type === 'start') return { state: isSearching(state) ? state : INITIAL_STATE };
  if (event.type === 'retry') return { state: retryStep(state) };
  if (!isSearching(state)) return { state };
  switch (event.type) {
    case 'frame':
      return advanceSearch(state, event.frame.pitch);
    case 'next-step':
      return finishStep(state);
    case 'stop':
      return stopSearch(state);
  }
}

export const rangeCheckExercise: Exercise<RangeCheckState, RangeCheckCommand, RangeDraft> = {
  initialState: INITIAL_STATE,
  step: stepRangeCheck,
};
