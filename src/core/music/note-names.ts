import { Note } from 'tonal';

import { getScaleSpellings, getTonicSpelling, type MusicalKey } from './keys';
import { getPitchClass, SEMITONES_PER_OCTAVE } from './tuning';

export const NOTE_NAMINGS = ['letters', 'fixed-do', 'movable-do'] as const;
export type NoteNaming = (typeof NOTE_NAMINGS)[number];

export interface NamingOptions {
  naming: NoteNaming;
  /** Selects the enharmonic spelling. Without it, notes use sharps and movable do uses letters. */
  key?: MusicalKey;
}

export interface NoteLabel {
  /** Name without the octave, such as `B♭` or `Sol♯`. */
  name: string;
  /** Null in movable do, whose syllables name scale degrees. */
  octave: number | null;
}

const FIXED_DO_SYLLABLES = ['Do', 'Re', 'Mi', 'Fa', 'Sol', 'La', 'Si'];

/** Indexed by semitone count from the tonic. Minor keys also start on Do. */
const MOVABLE_DO_SYLLABLES = 'Do Ra Re Me Mi Fa Fi Sol Le La Te Ti'.split(' ');

/** Conventional interval from the tonic, indexed by semitone count. */
const CHROMATIC_INTERVALS = '1P 2m 2M 3m 3M 4P 4A 5P 6m 6M 7m 7M'.split(' ');

function spellPitchClass(midi: number, key: MusicalKey | undefined): string {
  if (key === undefined) return Note.pitchClass(Note.fromMidiSharps(midi));
  const interval = CHROMATIC_INTERVALS[getPitchClass(midi - key.root)];
  const spelling = Note.transpose(getTonicSpelling(key), interval);
  const hasDoubleAccidental = Math.abs(Note.get(spelling).alt) > 1;
  const isChromaticFlat = spelling.endsWith('b') && !getScaleSpellings(key).includes(spelling);
  return hasDoubleAccidental || isChromaticFlat ? Note.simplify(spelling) : spelling;
}

/** Formats a pitch class given in tonal's notation: `Bb` becomes `B♭` or `Si♭`. */
export function formatSpelling(spelling: string, { naming, key }: NamingOptions): string {
  const { letter, step, alt, chroma } = Note.get(spelling);
  if (naming === 'movable-do' && key !== undefined) {
    return MOVABLE_DO_SYLLABLES[getPitchClass(chroma - key.root)];
  }
  const accidentals = (alt < 0 ? '♭' : '♯').repeat(Math.abs(alt));
  return (naming === 'fixed-do' ? FIXED_DO_SYLLABLES[step] : letter) + accidentals;
}

export function getNoteLabel(midi: number, options: NamingOptions): NoteLabel {
  const spelling = spellPitchClass(midi, options.key);
  const isScaleDegree = options.naming === 'movable-do' && options.key !== undefined;
  // The octave number follows the letter: MIDI 59 is B3, but C♭4.
  const naturalMidi = midi - Note.get(spelling).alt;
  return {
    name: formatSpelling(spelling, options),
    octave: isScaleDegree ? null : Math.floor(naturalMidi / SEMITONES_PER_OCTAVE) - 1,
  };
}

/** Formats an integer MIDI note, such as `B♭3`. */
export function formatNote(midi: number, options: NamingOptions): string {
  const { name, octave } = getNoteLabel(midi, options);
  return `${name}${octave ?? ''}`;
}

/** Formats a key, such as `E♭ major`. */
export function formatKey(key: MusicalKey, naming: NoteNaming): string {
  return `${formatSpelling(getTonicSpelling(key), { naming })} ${key.mode}`;
}

/** Replaces accidental signs with words, because screen readers skip or misread them. */
export function expandAccidentals(text: string): string {
  return text
    .replaceAll('♯', ' sharp ')
    .replaceAll('♭', ' flat ')
    .replace(/ +/g, ' ')
    .replaceAll(' ,', ',')
    .trim();
}
