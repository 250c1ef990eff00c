import { getMedian, getSum } from '../math/statistics';
import type { GuideNote } from './guide-note';

export interface DetectedNote extends GuideNote {
  /** 1 if nothing else sounds during the note. */
  periodicity: number;
}

/** At these values a note is about 8 dB and 13 dB above all other sound. */
const CLEAR_PERIODICITY = 0.86;
const SOLO_PERIODICITY = 0.95;

const MIN_NOTE_COUNT = 3;
const MIN_SOLO_SHARE = 0.3;

/** On chords and mixes the tracker alternates between the parts and their common subharmonic. */
const LEAP_SEMITONES = 9.5;
const MAX_LEAP_SHARE = 0.3;

/** Above this solo share, leaps are the tune's own, as in an exercise in octaves. */
const CERTAIN_SOLO_SHARE = 0.7;

/** G2. A line that lies mostly lower is a band's bass, which can be much the loudest part. */
const MIN_MEDIAN_MIDI = 43;

/** A shorter gap between two pitches is the slide from one to the other. */
const MIN_REST_SEC = 0.085;

function getTotalSec(notes: readonly GuideNote[]): number {
  return getSum(notes.map(({ startSec, endSec }) => endSec - startSec));
}

function isSingleLine(notes: readonly DetectedNote[], audibleSec: number): boolean {
  const soloNotes = notes.filter(({ periodicity }) => periodicity >= SOLO_PERIODICITY);
  const soloShare = getTotalSec(soloNotes) / audibleSec;
  if (soloNotes.length < MIN_NOTE_COUNT || soloShare < MIN_SOLO_SHARE) return false;
  if (getMedian(soloNotes.map(({ midi }) => midi)) < MIN_MEDIAN_MIDI) return false;
  const leaps = notes
    .slice(1)
    .filter((note, index) => Math.abs(note.midi - notes[index].midi) > LEAP_SEMITONES);
  return soloShare >= CERTAIN_SOLO_SHARE || leaps.length <= MAX_LEAP_SHARE * notes.length;
}

/** The track's offset from concert pitch, in semitones: a circular mean, weighted by duration. */
function estimateTuning(notes: readonly GuideNote[]): number {
  const sumComponent = (project: (angle: number) => number): number =>
    getSum(notes.map((note) => (note.endSec - note.startSec) * project(2 * Math.PI * note.midi)));
  return Math.atan2(sumComponent(Math.sin), sumComponent(Math.cos)) / (2 * Math.PI);
}

/** Extends notes to the middle of each slide. Repeated notes keep their gap, which shows the rhythm. */
function joinLegatoNotes(notes: readonly GuideNote[]): GuideNote[] {
  const getBoundarySec = (left?: GuideNote, right?: GuideNote): number | null =>
    left && right && left.midi !== right.midi && right.startSec - left.endSec < MIN_REST_SEC
      ? (left.endSec + right.startSec) / 2
      : null;
  return notes.map((note, index) => ({
    startSec: getBoundarySec(notes[index - 1], note) ?? note.startSec,
    endSec: getBoundarySec(note, notes[index + 1]) ?? note.endSec,
    midi: note.midi,
  }));
}

/**
 * Returns the clear notes, rounded to semitones of the track's own tuning, or no notes if they do
 * not form one line. `audibleSec` is the time for which the track makes any sound.
 */
export function extractMelody(notes: readonly DetectedNote[], audibleSec: number): GuideNote[] {
  if (!isSingleLine(notes, audibleSec)) return [];
  const clearNotes = notes.filter(({ periodicity }) => periodicity >= CLEAR_PERIODICITY);
  const tuning = estimateTuning(clearNotes);
  return joinLegatoNotes(
    clearNotes.map((note) => ({ ...note, midi: Math.round(note.midi - tuning) + tuning })),
  );
}
