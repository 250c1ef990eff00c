import type { OwnPattern, ScaleDegree } from '../model/warm-up';

export interface WarmUp {
  id: string;
  name: string;
  purpose: string;
  vowel: string;
  degrees: readonly ScaleDegree[];
  /** `stepped`: one note a beat. `gliding`: a slide joins the notes. `sustained`: long notes. */
  articulation: 'stepped' | 'gliding' | 'sustained';
}

function createDegrees(...degrees: number[]): ScaleDegree[] {
  return degrees.map((degree) => ({ degree, alteration: 0 }));
}

export const FIVE_NOTE_SCALE: WarmUp = {
  id: 'five-note-scale',
  name: 'Five-note scale',
  purpose: 'Joins neighbouring notes into one even line.',
  vowel: 'mah',
  degrees: createDegrees(1, 2, 3, 4, 5, 4, 3, 2, 1),
  articulation: 'stepped',
};

export const TRIAD: WarmUp = {
  id: 'triad',
  name: 'Triad',
  purpose: 'Teaches you to land small leaps cleanly.',
  vowel: 'nee',
  degrees: createDegrees(1, 3, 5, 3, 1),
  articulation: 'stepped',
};

export const OCTAVE_ARPEGGIO: WarmUp = {
  id: 'octave-arpeggio',
  name: 'Octave arpeggio',
  purpose: 'Opens the top of your voice without pushing.',
  vowel: 'yah',
  degrees: createDegrees(1, 3, 5, 8, 5, 3, 1),
  articulation: 'stepped',
};

export const DESCENDING_FIVE: WarmUp = {
  id: 'descending-five',
  name: 'Descending five',
  purpose: 'Carries a light tone down into your low notes.',
  vowel: 'noo',
  degrees: createDegrees(5, 4, 3, 2, 1),
  articulation: 'stepped',
};

export const SIREN: WarmUp = {
  id: 'siren',
  name: 'Siren',
  purpose: 'A slide that smooths over your break.',
  vowel: 'oo',
  degrees: createDegrees(1, 8, 1),
  articulation: 'gliding',
};

/** Only in routines: on its own, the Long Tone tool measures more. */
export const LONG_TONES: WarmUp = {
  id: 'long-tones',
  name: 'Long tones',
  purpose: 'Settles your breath on one easy, steady note.',
  vowel: 'oh',
  degrees: createDegrees(1),
  articulation: 'sustained',
};

export const WARM_UPS = [FIVE_NOTE_SCALE, TRIAD, OCTAVE_ARPEGGIO, DESCENDING_FIVE, SIREN];

export function createOwnWarmUp(pattern: OwnPattern): WarmUp {
  return {
    ...pattern,
    purpose: 'Your own pattern. Any vowel will do.',
    vowel: 'ah',
    articulation: 'stepped',
  };
}
