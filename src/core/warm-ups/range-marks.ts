import type { MidiRange } from '../graph/midi-range';
import { groupByIntonation, type NoteIntonation } from '../history/note-intonation';
import { getMedian } from '../math/statistics';
import { getHitPercent, type NoteResult } from '../model/note-result';

/** Two of three. */
const MIN_IN_TUNE_PERCENT = 66;

/** Says how each sung pitch went over a whole run, lowest first. */
export function listRangeMarks(notes: readonly NoteResult[]): NoteIntonation[] {
  const sungNotes = notes.filter(({ settledCents }) => settledCents !== null);
  const midis = [...new Set(sungNotes.map(({ targetMidi }) => targetMidi))];
  return midis
    .sort((first, second) => first - second)
    .map((midi) => {
      const attempts = sungNotes.filter(({ targetMidi }) => targetMidi === midi);
      if (getHitPercent(attempts) >= MIN_IN_TUNE_PERCENT) return { midi, intonation: 'in-tune' };
      const misses = attempts.filter(({ isHit }) => !isHit);
      const missCents = getMedian(misses.flatMap(({ settledCents }) => settledCents ?? []));
      return { midi, intonation: missCents < 0 ? 'flat' : 'sharp' };
    });
}

/** Returns the longest unbroken series of in-tune notes, or null if no note was in tune. */
export function findBestRange(marks: readonly NoteIntonation[]): MidiRange | null {
  const groups = groupByIntonation(marks).filter(({ intonation }) => intonation === 'in-tune');
  return groups.sort((first, second) => second.notes.length - first.notes.length).at(0) ?? null;
}
