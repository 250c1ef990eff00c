import { Interval, Note } from 'tonal';

import { getScaleSpellings, type KeyMode, type MusicalKey } from '../music/keys';

export const CHORD_QUALITIES = [
  'maj',
  'min',
  'dim',
  'dom7',
  'maj7',
  'min7',
  'm7b5',
  'sus2',
  'sus4',
  'add9',
] as const;
export type ChordQuality = (typeof CHORD_QUALITIES)[number];

/** A chord relative to a key, so a progression transposes without editing. */
export interface ChordRef {
  /** Scale degree of the root, 1 to 7. */
  degree: number;
  quality: ChordQuality;
}

/** Ascending intervals from the root. The ninth of add9 is voiced within the octave. */
const INTERVALS: Record<ChordQuality, string[]> = {
  maj: ['1P', '3M', '5P'],
  min: ['1P', '3m', '5P'],
  dim: ['1P', '3m', '5d'],
  dom7: ['1P', '3M', '5P', '7m'],
  maj7: ['1P', '3M', '5P', '7M'],
  min7: ['1P', '3m', '5P', '7m'],
  m7b5: ['1P', '3m', '5d', '7m'],
  sus2: ['1P', '2M', '5P'],
  sus4: ['1P', '4P', '5P'],
  add9: ['1P', '2M', '3M', '5P'],
};

export type ChordSize = 'triad' | 'seventh';

const DIATONIC_QUALITIES: Record<KeyMode, Record<ChordSize, ChordQuality[]>> = {
  major: {
    triad: ['maj', 'min', 'min', 'maj', 'maj', 'min', 'dim'],
    seventh: ['maj7', 'min7', 'min7', 'maj7', 'dom7', 'min7', 'm7b5'],
  },
  minor: {
    triad: ['min', 'dim', 'maj', 'min', 'min', 'maj', 'maj'],
    seventh: ['min7', 'm7b5', 'maj7', 'min7', 'min7', 'maj7', 'dom7'],
  },
};

/** Returns the seven diatonic chords, followed in minor by the major dominant. */
export function getKeyChords(mode: KeyMode, size: ChordSize): ChordRef[] {
  const chords = DIATONIC_QUALITIES[mode][size].map((quality, index) => ({
    degree: index + 1,
    quality,
  }));
  if (mode === 'major') return chords;
  return [...chords, { degree: 5, quality: size === 'triad' ? 'maj' : 'dom7' }];
}

/** Returns the chord tones in root position, in tonal's notation. */
export function getChordSpellings(chord: ChordRef, key: MusicalKey): string[] {
  const root = getScaleSpellings(key)[chord.degree - 1];
  return INTERVALS[chord.quality].map((interval) => Note.transpose(root, interval));
}

/** Returns the pitch classes of the chord tones in root position. */
export function getChordPitchClasses(chord: ChordRef, key: MusicalKey): number[] {
  return getChordSpellings(chord, key).map((spelling) => Note.get(spelling).chroma);
}

/** A dominant seventh on a major triad of the key, as in a blues, counts as a diatonic seventh. */
function findDiatonicSize({ degree, quality }: ChordRef, mode: KeyMode): ChordSize | null {
  const { triad, seventh } = DIATONIC_QUALITIES[mode];
  if (quality === triad[degree - 1]) return 'triad';
  const isBluesSeventh = quality === 'dom7' && triad[degree - 1] === 'maj';
  return quality === seventh[degree - 1] || isBluesSeventh ? 'seventh' : null;
}

/** Returns each chord tone's interval number above the root, such as 1, 3 and 5. */
export function getChordIntervalNumbers({ quality }: ChordRef): number[] {
  return INTERVALS[quality].map((interval) => Interval.get(interval).num);
}

/** Maps a diatonic chord to the same degree of `toMode`. Any other chord keeps its quality. */
export function convertChordMode(chord: ChordRef, fromMode: KeyMode, toMode: KeyMode): ChordRef {
  const size = findDiatonicSize(chord, fromMode);
  if (size === null || fromMode === toMode) return chord;
  return { ...chord, quality: DIATONIC_QUALITIES[toMode][size][chord.degree - 1] };
}
