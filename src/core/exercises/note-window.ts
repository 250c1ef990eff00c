import { getMean, getStandardDeviation } from '../math/statistics';
import { CENTS_PER_SEMITONE, getCentsOffset } from '../music/tuning';
import type { Pitch } from '../pitch/pitch-frame';
import { convertSecToFrames } from './frame-count';
import { advanceHold, type Hold, NO_HOLD } from './hold';

/** The last second of the note that the singer is holding, whatever its pitch. */
export interface NoteWindow {
  hold: Hold;
  /** The latest center pitches, oldest first, without gaps and outliers. */
  centerMidis: readonly number[];
  /** What has been sung during the current slip. It replaces this note if the slip lasts. */
  successor?: NoteWindow;
}

interface SteadinessRule {
  /** From 0.2 to 1. */
  durationSec: number;
  maxStdCents: number;
}

const WINDOW_FRAMES = convertSecToFrames(1);

/** A frame further than this from the note's mean is an outlier; a run of them is a new note. */
const MAX_DEVIATION_CENTS = 75;

/** A new note's center is biased until the tracker has averaged a whole vibrato cycle. */
const ONSET_FRAMES = convertSecToFrames(0.15);

export const EMPTY_NOTE_WINDOW: NoteWindow = { hold: NO_HOLD, centerMidis: [] };

function isPartOfNote({ centerMidis }: NoteWindow, centerMidi: number): boolean {
  if (centerMidis.length === 0) return true;
  return Math.abs(getCentsOffset(centerMidi, getMean(centerMidis))) <= MAX_DEVIATION_CENTS;
}

/** Advances by one frame. */
export function advanceNoteWindow(note: NoteWindow, pitch: Pitch | null): NoteWindow {
  if (pitch === null && note.hold.heldFrames === 0) return note;
  if (pitch !== null && isPartOfNote(note, pitch.centerMidi)) {
    return {
      hold: advanceHold(note.hold, true),
      centerMidis: note.centerMidis.slice(1 - WINDOW_FRAMES).concat(pitch.centerMidi),
    };
  }
  const hold = advanceHold(note.hold, false);
  const successor = advanceNoteWindow(note.successor ?? EMPTY_NOTE_WINDOW, pitch);
  return hold.heldFrames === 0 ? successor : { hold, centerMidis: note.centerMidis, successor };
}

/** Returns the note's mean center pitch, or null unless it is steady by `rule`. */
export function getSteadyMidi(
  { hold, centerMidis }: NoteWindow,
  rule: SteadinessRule,
): number | null {
  const frameCount = convertSecToFrames(rule.durationSec);
  if (hold.heldFrames < frameCount) return null;
  const recentMidis = centerMidis.slice(-frameCount);
  const stdCents = CENTS_PER_SEMITONE * getStandardDeviation(recentMidis);
  if (stdCents >= rule.maxStdCents) return null;
  return getMean(recentMidis.slice(ONSET_FRAMES - frameCount));
}
