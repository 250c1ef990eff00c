import type { MidiRange } from '../graph/midi-range';
import type { Intonation } from '../music/tuning';

export interface NoteIntonation {
  midi: number;
  intonation: Intonation;
}

export interface IntonationGroup<Note> extends MidiRange {
  intonation: Intonation;
  notes: Note[];
}

/** Groups consecutive notes of equal intonation. `notes` must be in ascending order. */
export function groupByIntonation<Note extends NoteIntonation>(
  notes: readonly Note[],
): IntonationGroup<Note>[] {
  const groups: IntonationGroup<Note>[] = [];
  for (const note of notes) {
    const { midi, intonation } = note;
    const group = groups.at(-1);
    if (group?.intonation === intonation) {
      group.notes.push(note);
      group.highMidi = midi;
    } else {
      groups.push({ intonation, lowMidi: midi, highMidi: midi, notes: [note] });
    }
  }
  return groups;
}
