import { getCentsOffset } from '../music/tuning';
import type { PitchFrame } from '../pitch/pitch-frame';
import { convertFramesToSec } from './frame-count';
import {
  advanceNoteWindow,
  getSteadyMidi,
  type NoteWindow,
  EMPTY_NOTE_WINDOW,
} from './note-window';
import { addOffset, createOffsetStatistics, type OffsetStatistics } from './offset-statistics';
import { advanceHold, type Hold, NO_HOLD } from './hold';

/** A linked list, newest first, so that appending a frame copies nothing. */
interface FrameList {
  frame: PitchFrame;
  previous: FrameList | null;
}

interface TargetLock {
  targetMidi: number;
  settledCents: number;
  /** Starts at the lock, so the slide into the note does not count against its stability. */
  statistics: OffsetStatistics;
}

/** One breath. */
export interface LongToneRun {
  voicedHold: Hold;
  noteWindow: NoteWindow;
  frames: FrameList | null;
  /** Null until a note has been steady, which speech never is. */
  lock: TargetLock | null;
}

const LOCK_RULE = { durationSec: 0.5, maxStdCents: 20 };

export const EMPTY_RUN: LongToneRun = {
  voicedHold: NO_HOLD,
  noteWindow: EMPTY_NOTE_WINDOW,
  frames: null,
  lock: null,
};

function findLock(noteWindow: NoteWindow, chosenMidi: number | null): TargetLock | null {
  const steadyMidi = getSteadyMidi(noteWindow, LOCK_RULE);
  if (steadyMidi === null) return null;
  const targetMidi = chosenMidi ?? Math.round(steadyMidi);
  const settledCents = getCentsOffset(steadyMidi, targetMidi);
  return { targetMidi, settledCents, statistics: createOffsetStatistics(settledCents) };
}

/** Returns the latest offset from `targetMidi`, or null in silence. */
export function getCurrentCents({ centerMidis }: NoteWindow, targetMidi: number): number | null {
  if (centerMidis.length === 0) return null;
  return getCentsOffset(centerMidis[centerMidis.length - 1], targetMidi);
}

function advanceLock(lock: TargetLock, noteWindow: NoteWindow): TargetLock {
  const cents = getCurrentCents(noteWindow, lock.targetMidi);
  if (cents === null) return lock;
  return { ...lock, statistics: addOffset(lock.statistics, cents, noteWindow.hold.gapFrames) };
}

/** Advances by one frame. A null `chosenMidi` locks to the first steady note. */
export function advanceRun(
  run: LongToneRun,
  frame: PitchFrame,
  chosenMidi: number | null,
): LongToneRun {
  const noteWindow = advanceNoteWindow(run.noteWindow, frame.pitch);
  return {
    voicedHold: advanceHold(run.voicedHold, frame.pitch !== null),
    noteWindow,
    frames: { frame, previous: run.frames },
    lock: run.lock === null ? findLock(noteWindow, chosenMidi) : advanceLock(run.lock, noteWindow),
  };
}

export function getDurationSec(run: LongToneRun): number {
  return convertFramesToSec(run.voicedHold.heldFrames);
}

/** Returns the run's frames, oldest first, without the trailing silence. */
export function listFrames(run: LongToneRun): PitchFrame[] {
  const frames: PitchFrame[] = [];
  for (let node = run.frames; node !== null; node = node.previous) frames.push(node.frame);
  return frames.reverse().slice(0, run.voicedHold.heldFrames);
}
