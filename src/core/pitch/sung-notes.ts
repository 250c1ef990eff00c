import { getMean } from '../math/statistics';
import { FRAME_INTERVAL_SEC, type PitchFrame } from './pitch-frame';

export interface SungNote {
  startSec: number;
  endSec: number;
  /** Fractional MIDI number, without vibrato, onset scoop or release. */
  centerMidi: number;
}

export interface SungNoteDetector {
  pushFrame: (frame: PitchFrame) => void;
  /** Emits the notes that are still pending. */
  flushNotes: () => void;
}

interface PitchPoint {
  timeSec: number;
  midi: number;
}

/** Shorter sounds are consonants, or pitches that a slide passes through. */
const MIN_FRAME_COUNT = 10;

/** A longer dropout separates two notes. */
const MAX_GAP_SEC = 0.065;

/** Adjacent runs whose centers are closer than this are one note that changed its name. */
const SAME_NOTE_SEMITONES = 0.5;

/** Share of the lowest and of the highest frames that the center ignores. */
const TRIMMED_SHARE = 0.2;

/** The remaining pitch range over the duration. A run that exceeds this is a slide. */
const MAX_SEMITONES_PER_SEC = 9;

/** Bounds memory during an endless tone. Its parts are merged into one note again. */
const MAX_RUN_FRAME_COUNT = 1000;

/** Returns null when `points` are too few or move too fast to be a note. */
function measureNote(points: readonly PitchPoint[]): SungNote | null {
  if (points.length < MIN_FRAME_COUNT) return null;
  const startSec = points[0].timeSec;
  const endSec = points[points.length - 1].timeSec + FRAME_INTERVAL_SEC;
  const sorted = points.map(({ midi }) => midi).sort((a, b) => a - b);
  const trimmedCount = Math.floor(TRIMMED_SHARE * sorted.length);
  const kept = sorted.slice(trimmedCount, -trimmedCount);
  const rangeSemitones = kept[kept.length - 1] - kept[0];
  if (rangeSemitones > MAX_SEMITONES_PER_SEC * (endSec - startSec)) return null;
  return { startSec, endSec, centerMidi: getMean(kept) };
}

/** The displayed note lags the voice: finds where `run` last crossed toward `toMidi`. */
function findTransitionIndex(run: readonly PitchPoint[], fromMidi: number, toMidi: number): number {
  const isNearerToNext = ({ midi }: PitchPoint): boolean =>
    Math.abs(midi - toMidi) < Math.abs(midi - fromMidi);
  let index = run.length;
  while (index > 0 && isNearerToNext(run[index - 1])) index--;
  return index;
}

/** Groups frames into clearly heard notes, and emits them in order, without overlap. */
export function createSungNoteDetector(onNote: (note: SungNote) => void): SungNoteDetector {
  // Consecutive frames with the same displayed note.
  const run: PitchPoint[] = [];
  let runNoteMidi = 0;
  // Held back until it is known that the next run does not continue it.
  let pending: SungNote | null = null;

  function emitPending(): void {
    if (pending) onNote(pending);
    pending = null;
  }

  function addNote(note: SungNote): void {
    if (
      pending &&
      note.startSec - pending.endSec < MAX_GAP_SEC - FRAME_INTERVAL_SEC &&
      Math.abs(note.centerMidi - pending.centerMidi) < SAME_NOTE_SEMITONES
    ) {
      const share = (note.endSec - note.startSec) / (note.endSec - pending.startSec);
      pending.centerMidi += share * (note.centerMidi - pending.centerMidi);
      pending.endSec = note.endSec;
    } else {
      emitPending();
      pending = note;
    }
  }

  function endRunAt(endIndex: number): void {
    const note = measureNote(run.splice(0, endIndex));
    if (note) addNote(note);
  }

  function flushNotes(): void {
    endRunAt(run.length);
    emitPending();
  }

  function pushFrame({ timeSec, pitch }: PitchFrame): void {
    if (run.length > 0 && timeSec - run[run.length - 1].timeSec > MAX_GAP_SEC) flushNotes();
    if (pitch === null) return;
    if (pitch.noteMidi !== runNoteMidi) {
      endRunAt(findTransitionIndex(run, runNoteMidi, pitch.noteMidi));
      runNoteMidi = pitch.noteMidi;
    }
    if (run.length === MAX_RUN_FRAME_COUNT) endRunAt(MAX_RUN_FRAME_COUNT / 2);
    run.push({ timeSec, midi: pitch.midi });
  }

  return { pushFrame, flushNotes };
}

export function findSungNotes(frames: Iterable<PitchFrame>): SungNote[] {
  const notes: SungNote[] = [];
  const detector = createSungNoteDetector((note) => notes.push(note));
  for (const frame of frames) detector.pushFrame(frame);
  detector.flushNotes();
  return notes;
}
