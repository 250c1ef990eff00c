import { getCentsOffset } from '../music/tuning';
import type { PitchFrame } from '../pitch/pitch-frame';
import { convertFramesToSec, convertSecToFrames } from './frame-count';
import {
  advanceNoteWindow,
  getSteadyMidi,
  type NoteWindow,
  EMPTY_NOTE_WINDOW,
} from './note-window';
import { advanceHold, type Hold, NO_HOLD } from './hold';

/** A linked list, newest first, so that appending a frame copies nothing. */
interface FrameList {
  frame: PitchFrame;
  previous: FrameList | null;
}

/** Running sums of the center's offset from the target, in cents. */
interface OffsetSums {
  count: number;
  sum: number;
  absoluteSum: number;
  squaredSum: number;
}

export interface TargetLock {
  targetMidi: number;
  settledCents: number;
  sums: OffsetSums;
  /** Frames still to be left out of `sums` after a gap. */
  recoveryFrames: number;
}

/** One breath. */
export interface LongToneRun {
  breath: Hold;
  noteWindow: NoteWindow;
  frames: FrameList | null;
  /** Null until a note has been steady, which speech never is. */
  lock: TargetLock | null;
}

const LOCK_RULE = { durationSec: 0.5, maxStdCents: 20 };

/** A longer gap removes part of a vibrato cycle, which biases the center for one cycle after it. */
const MAX_UNBIASED_GAP_FRAMES = 2;
const RECOVERY_FRAMES = convertSecToFrames(0.25);

const NO_SUMS: OffsetSums = { count: 0, sum: 0, absoluteSum: 0, squaredSum: 0 };

export const EMPTY_RUN: LongToneRun = {
  breath: NO_HOLD,
  noteWindow: EMPTY_NOTE_WINDOW,
  frames: null,
  lock: null,
};

function addOffset(sums: OffsetSums, cents: number): OffsetSums {
  return {
    count: sums.count + 1,
    sum: sums.sum + cents,
    absoluteSum: sums.absoluteSum + Math.abs(cents),
    squaredSum: sums.squaredSum + cents ** 2,
  };
}

function findLock(noteWindow: NoteWindow, chosenMidi: number | null): TargetLock | null {
  const steadyMidi = getSteadyMidi(noteWindow, LOCK_RULE);
  if (steadyMidi === null) return null;
  const targetMidi = chosenMidi ?? Math.round(steadyMidi);
  const settledCents = getCentsOffset(steadyMidi, targetMidi);
  // The sums start here, so the slide into the note does not count against its stability.
  return { targetMidi, settledCents, sums: addOffset(NO_SUMS, settledCents), recoveryFrames: 0 };
}

function advanceLock(lock: TargetLock, { hold, centerMidis }: NoteWindow): TargetLock {
  if (hold.gapFrames > MAX_UNBIASED_GAP_FRAMES) return { ...lock, recoveryFrames: RECOVERY_FRAMES };
  if (lock.recoveryFrames > 0) return { ...lock, recoveryFrames: lock.recoveryFrames - 1 };
  const cents = getCentsOffset(centerMidis[centerMidis.length - 1], lock.targetMidi);
  return { ...lock, sums: addOffset(lock.sums, cents) };
}

/** Advances by one frame. A null `chosenMidi` locks to the first steady note. */
export function advanceRun(
  run: LongToneRun,
  frame: PitchFrame,
  chosenMidi: number | null,
): LongToneRun {
  const noteWindow = advanceNoteWindow(run.noteWindow, frame.pitch);
  return {
    breath: advanceHold(run.breath, frame.pitch !== null),
    noteWindow,
    frames: { frame, previous: run.frames },
    lock: run.lock === null ? findLock(noteWindow, chosenMidi) : advanceLock(run.lock, noteWindow),
  };
}

export function getDurationSec(run: LongToneRun): number {
  return convertFramesToSec(run.breath.heldFrames);
}

/** Returns the latest offset from `targetMidi`, or null in silence. */
export function getCurrentCents({ noteWindow }: LongToneRun, targetMidi: number): number | null {
  const centerMidi = noteWindow.centerMidis.at(-1);
  return centerMidi === undefined ? null : getCentsOffset(centerMidi, targetMidi);
}

export function getStdCents({ sums: { count, sum, squaredSum } }: TargetLock): number {
  return Math.sqrt(Math.max(0, squaredSum / count - (sum / count) ** 2));
}

export function getMeanAbsCents({ sums }: TargetLock): number {
  return sums.absoluteSum / sums.count;
}

/** Returns the run's frames, oldest first, without the trailing silence. */
export function listFrames(run: LongToneRun): PitchFrame[] {
  const frames: PitchFrame[] = [];
  for (let node = run.frames; node !== null; node = node.previous) frames.push(node.frame);
  return frames.reverse().slice(0, run.breath.heldFrames);
}
