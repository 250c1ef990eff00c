import { listIntegers } from '../math/numbers';
import { getPitchClass, isBlackKey, SEMITONES_PER_OCTAVE } from '../music/tuning';

const WHITE_KEYS_PER_OCTAVE = 7;
/**
 * Indexed by pitch class, in white-key widths from the left edge of C. As on a piano, black keys
 * are offset so that the white keys between them have similar widths.
 */
const KEY_CENTERS = [0.5, 0.9, 1.5, 2.1, 2.5, 3.5, 3.85, 4.5, 5, 5.5, 6.15, 6.5];
const BLACK_KEY_WIDTH = 0.66;
const BLACK_KEY_HEIGHT = 0.6;

/** All lengths are fractions of the keyboard's size. Every key touches the top edge. */
export interface KeyLayout {
  midi: number;
  left: number;
  width: number;
  height: number;
}

export function layOutKeys(lowMidi: number, highMidi: number): KeyLayout[] {
  const keys = listIntegers(lowMidi, highMidi).map((midi) => {
    const octaveLeft = Math.floor(midi / SEMITONES_PER_OCTAVE) * WHITE_KEYS_PER_OCTAVE;
    const [width, height] = isBlackKey(midi) ? [BLACK_KEY_WIDTH, BLACK_KEY_HEIGHT] : [1, 1];
    return { midi, left: octaveLeft + KEY_CENTERS[getPitchClass(midi)] - width / 2, width, height };
  });
  const origin = keys[0].left;
  const totalWidth = Math.max(...keys.map((key) => key.left + key.width)) - origin;
  return keys.map((key) => ({
    ...key,
    left: (key.left - origin) / totalWidth,
    width: key.width / totalWidth,
  }));
}

/** Returns the MIDI note of the topmost key at a fractional position, or null outside the keys. */
export function findKeyAt(keys: KeyLayout[], x: number, y: number): number | null {
  const midis = keys
    .filter(({ left, width, height }) => x >= left && x <= left + width && y >= 0 && y <= height)
    .map((key) => key.midi);
  return midis.find(isBlackKey) ?? midis.at(0) ?? null;
}
