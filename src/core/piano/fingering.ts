import type { ChordQuality } from './chords';

export const HANDS = ['right', 'left'] as const;
export type Hand = (typeof HANDS)[number];

/** Indexed by inversion. The digits are fingers from the lowest key up; 1 is the thumb. */
type FingeringTable = Record<Hand, string[]>;

const TRIAD: FingeringTable = { right: ['135', '125', '135'], left: ['531', '531', '521'] };

const SEVENTH: FingeringTable = {
  right: ['1235', '1245', '1235', '1235'],
  left: ['5321', '5321', '5321', '5421'],
};

const FINGERINGS: Record<ChordQuality, FingeringTable> = {
  maj: TRIAD,
  min: TRIAD,
  dim: TRIAD,
  dom7: SEVENTH,
  maj7: SEVENTH,
  min7: SEVENTH,
  m7b5: SEVENTH,
  sus2: { right: ['125', '125', '145'], left: ['541', '521', '521'] },
  sus4: { right: ['145', '125', '125'], left: ['521', '541', '521'] },
  add9: { right: ['1235', '1235', '1245', '1345'], left: ['5431', '5421', '5421', '5321'] },
};

/** Returns one finger for each chord tone, from the lowest key up. Inversion 0 is root position. */
export function getFingering(quality: ChordQuality, inversion: number, hand: Hand): number[] {
  return [...FINGERINGS[quality][hand][inversion]].map(Number);
}
