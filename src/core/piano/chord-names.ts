import type { MusicalKey } from '../music/keys';
import { formatSpelling, type NoteNaming } from '../music/note-names';
import { getChordSpellings, type ChordQuality, type ChordRef } from './chords';

export interface ChordNamingOptions {
  key: MusicalKey;
  naming: NoteNaming;
}

interface QualityNotation {
  name: string;
  symbolSuffix: string;
  numeralSuffix: string;
}

const NOTATIONS: Record<ChordQuality, QualityNotation> = {
  maj: { name: 'major', symbolSuffix: '', numeralSuffix: '' },
  min: { name: 'minor', symbolSuffix: 'm', numeralSuffix: '' },
  dim: { name: 'diminished', symbolSuffix: '°', numeralSuffix: '°' },
  dom7: { name: 'dominant 7th', symbolSuffix: '7', numeralSuffix: '7' },
  maj7: { name: 'major 7th', symbolSuffix: 'maj7', numeralSuffix: 'maj7' },
  min7: { name: 'minor 7th', symbolSuffix: 'm7', numeralSuffix: '7' },
  m7b5: { name: 'half-diminished', symbolSuffix: 'm7♭5', numeralSuffix: 'ø7' },
  sus2: { name: 'sus2', symbolSuffix: 'sus2', numeralSuffix: 'sus2' },
  sus4: { name: 'sus4', symbolSuffix: 'sus4', numeralSuffix: 'sus4' },
  add9: { name: 'add9', symbolSuffix: 'add9', numeralSuffix: 'add9' },
};

const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];
const LOWERCASE_QUALITIES: ChordQuality[] = ['min', 'dim', 'min7', 'm7b5'];

/** The root is an absolute pitch, so movable do uses letters here, as it does for a key's name. */
function formatRoot(chord: ChordRef, { key, naming }: ChordNamingOptions): string {
  return formatSpelling(getChordSpellings(chord, key)[0], { naming });
}

export function formatQuality(quality: ChordQuality): string {
  return NOTATIONS[quality].name;
}

/** Formats a Roman numeral, such as `vii°`. */
export function formatNumeral({ degree, quality }: ChordRef): string {
  const numeral = NUMERALS[degree - 1];
  const isLowercase = LOWERCASE_QUALITIES.includes(quality);
  return (isLowercase ? numeral.toLowerCase() : numeral) + NOTATIONS[quality].numeralSuffix;
}

/** Formats a lead-sheet symbol, such as `Am7`. */
export function formatChordSymbol(chord: ChordRef, options: ChordNamingOptions): string {
  return formatRoot(chord, options) + NOTATIONS[chord.quality].symbolSuffix;
}

/** Formats a full name, such as `A minor 7th`. */
export function formatChordName(chord: ChordRef, options: ChordNamingOptions): string {
  return `${formatRoot(chord, options)} ${formatQuality(chord.quality)}`;
}

/** Formats symbols in order, such as `G – D – Em – C`. */
export function formatChordSymbols(chords: ChordRef[], options: ChordNamingOptions): string {
  return chords.map((chord) => formatChordSymbol(chord, options)).join(' – ');
}
