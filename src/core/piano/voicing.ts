import type { MidiRange } from '../graph/midi-range';
import { getSum } from '../math/statistics';
import type { MusicalKey } from '../music/keys';
import { getPitchClass, SEMITONES_PER_OCTAVE } from '../music/tuning';
import { getChordPitchClasses, getChordSpellings, type ChordRef } from './chords';
import { getFingering, type Hand } from './fingering';

/** The two octaves that the keyboard shows: C4 to B5, or C3 to B4 for the left hand. */
export const KEYBOARD_RANGES: Record<Hand, MidiRange> = {
  right: { lowMidi: 60, highMidi: 83 },
  left: { lowMidi: 48, highMidi: 71 },
};

export interface VoicedNote {
  midi: number;
  /** Pitch class in tonal's notation. */
  spelling: string;
  finger: number;
}

/** Chord tones in ascending order. */
export type Voicing = VoicedNote[];

interface VoicingOptions {
  key: MusicalKey;
  hand: Hand;
}

/** Returns the close-position voicing whose lowest note is in the keyboard's lower octave. */
export function voiceChord(
  chord: ChordRef,
  { key, hand, inversion }: VoicingOptions & { inversion: number },
): Voicing {
  const spellings = getChordSpellings(chord, key);
  const pitchClasses = getChordPitchClasses(chord, key);
  const lowestMidi = KEYBOARD_RANGES[hand].lowMidi + pitchClasses[inversion];
  return getFingering(chord.quality, inversion, hand).map((finger, noteIndex) => {
    const toneIndex = (inversion + noteIndex) % spellings.length;
    const midi = lowestMidi + getPitchClass(pitchClasses[toneIndex] - lowestMidi);
    return { midi, spelling: spellings[toneIndex], finger };
  });
}

/** Returns `voicing`, and its transposition up an octave if that fits the keyboard. */
function listOctaves(voicing: Voicing, hand: Hand): Voicing[] {
  const raised = voicing.map((note) => ({ ...note, midi: note.midi + SEMITONES_PER_OCTAVE }));
  const isInRange = raised.every((note) => note.midi <= KEYBOARD_RANGES[hand].highMidi);
  return isInRange ? [voicing, raised] : [voicing];
}

function listVoicings(chord: ChordRef, options: VoicingOptions): Voicing[] {
  return getChordSpellings(chord, options.key).flatMap((_, inversion) =>
    listOctaves(voiceChord(chord, { ...options, inversion }), options.hand),
  );
}

/** Sums the semitones from each note of `from` to the nearest note of `to`. */
function sumDistances(from: Voicing, to: Voicing): number {
  return getSum(from.map(({ midi }) => Math.min(...to.map((note) => Math.abs(note.midi - midi)))));
}

function getMovement(from: Voicing, to: Voicing): number {
  return sumDistances(from, to) + sumDistances(to, from);
}

/** Includes the movement from the last chord back to the first. */
function getLoopMovement(path: Voicing[]): number {
  return getSum(
    path.map((voicing, index) => getMovement(voicing, path[(index + 1) % path.length])),
  );
}

function findMinimum<Item>(items: Item[], getCost: (item: Item) => number): Item {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}

function followNearestVoicings(first: Voicing, candidateLists: Voicing[][]): Voicing[] {
  const path = [first];
  candidateLists.forEach((candidates, index) => {
    path.push(findMinimum(candidates, (candidate) => getMovement(path[index], candidate)));
  });
  return path;
}

/**
 * Uses root position, or with `isSmooth` the inversion nearest to the previous chord. The first
 * chord is always in root position, in the octave that gives the least movement.
 */
export function voiceProgression(
  chords: ChordRef[],
  { isSmooth, ...options }: VoicingOptions & { isSmooth: boolean },
): Voicing[] {
  const rootPositions = chords.map((chord) => voiceChord(chord, { ...options, inversion: 0 }));
  if (!isSmooth) return rootPositions;

  const candidateLists = chords.slice(1).map((chord) => listVoicings(chord, options));
  const paths = listOctaves(rootPositions[0], options.hand).map((first) =>
    followNearestVoicings(first, candidateLists),
  );
  return findMinimum(paths, getLoopMovement);
}
