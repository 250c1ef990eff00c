import { getRangeCenter, type MidiRange } from '../graph/midi-range';
import type { ScaleDirection } from '../model/exercise-setups';
import type { KeyMode, MusicalKey } from '../music/keys';
import { convertMidiToHz, SEMITONES_PER_OCTAVE } from '../music/tuning';
import { MAX_PITCH_HZ, MIN_PITCH_HZ } from '../pitch/analysis-constants';

export const SEMITONES_FROM_TONIC: Record<KeyMode, readonly number[]> = {
  major: [0, 2, 4, 5, 7, 9, 11, 12],
  minor: [0, 2, 3, 5, 7, 8, 10, 12],
};

const OCTAVES = [1, 2, 3, 4, 5];

/** Returns the lower tonic. `octave` is in scientific pitch notation. */
function getTonicMidi(keyRoot: number, octave: number): number {
  return keyRoot + SEMITONES_PER_OCTAVE * (octave + 1);
}

/** Returns the eight notes in singing order. */
export function getScaleMidis(
  key: MusicalKey,
  octave: number,
  direction: ScaleDirection,
): number[] {
  const tonicMidi = getTonicMidi(key.root, octave);
  const midis = SEMITONES_FROM_TONIC[key.mode].map((semitones) => tonicMidi + semitones);
  return direction === 'up' ? midis : midis.reverse();
}

/** Returns the octaves whose whole scale is within the tracker's frequency range. */
export function getAvailableOctaves(keyRoot: number, a4Hz: number): number[] {
  return OCTAVES.filter((octave) => {
    const tonicHz = convertMidiToHz(getTonicMidi(keyRoot, octave), a4Hz);
    return tonicHz >= MIN_PITCH_HZ && 2 * tonicHz <= MAX_PITCH_HZ;
  });
}

/** Returns the one of `octaves` whose scale is best centered in `range`. A tie takes the lower. */
export function findFittingOctave(keyRoot: number, octaves: number[], range: MidiRange): number {
  const idealTonicMidi = getRangeCenter(range) - SEMITONES_PER_OCTAVE / 2;
  const getDistance = (octave: number): number =>
    Math.abs(getTonicMidi(keyRoot, octave) - idealTonicMidi);
  return octaves.reduce((best, octave) =>
    getDistance(octave) < getDistance(best) ? octave : best,
  );
}
