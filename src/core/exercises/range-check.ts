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
import { convertFramesToSec } from './frame-count';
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

/** True while a note has lasted long enough, but deviates too much to be accepted. */
export function isNoteUnsteady({ noteWindow }: RangeSearchState): boolean {
  const heldSec = convertFramesToSec(noteWindow.hold.heldFrames);
  return heldSec >= RANGE_HOLD_SEC && getSteadyMidi(noteWindow, ACCEPTANCE_RULE) === null;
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

/** Returns null when `lowNote` is above `highNote`. */
function createResult(lowNote: NoteResult, highNote: NoteResult): RangeDraft | null {
  const range = { lowMidi: lowNote.targetMidi, highMidi: highNote.targetMidi };
  const voiceType = estimateVoiceType(range);
  return voiceType === null ? null : { ...range, voiceType, notes: [lowNote, highNote] };
}

function finishCheck(lowNote: NoteResult, highNote: NoteResult): Step {
  const result = createResult(lowNote, highNote);
  if (result === null) {
    return { state: { phase: 'rejected' }, effects: [{ type: 'stop-listening' }] };
  }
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

/**
 * Saves the range so far and stays in the step, so that the check can continue. A span too small
 * for a voice type means that the second step had barely begun: it must not replace the saved range.
 */
function stopSearch(previous: RangeSearchState): Step {
  const state = { ...previous, noteWindow: EMPTY_NOTE_WINDOW, sungMidi: null };
  if (state.phase === 'low' || state.furthestNote === null) return { state };
  const result = createResult(state.lowNote, state.furthestNote);
  if (result === null || result.voiceType === 'unknown') return { state };
  return { state, effects: [{ type: 'save-result', result }] };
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
