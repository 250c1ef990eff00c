import { Note, Scale } from 'tonal';

export const KEY_MODES = ['major', 'minor'] as const;
export type KeyMode = (typeof KEY_MODES)[number];

export interface MusicalKey {
  /** Pitch class of the tonic: 0 is C, 11 is B. */
  root: number;
  mode: KeyMode;
}

/** Conventional tonic spelling, indexed by pitch class. */
const TONICS: Record<KeyMode, readonly string[]> = {
  major: ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'],
  minor: ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'],
};

/** Returns the tonic in tonal's notation, such as `Eb`. */
export function getTonicSpelling(key: MusicalKey): string {
  return TONICS[key.mode][key.root];
}

/** Returns the seven degrees in tonal's notation. Minor is natural minor. */
export function getScaleSpellings(key: MusicalKey): string[] {
  return Scale.get([getTonicSpelling(key), key.mode]).notes;
}

export function getScalePitchClasses(key: MusicalKey): number[] {
  return getScaleSpellings(key).map(Note.chroma);
}
