import type { MidiRange } from '../graph/midi-range';
import type { GraphTarget } from '../graph/viewport';
import { listIntegers } from '../math/numbers';
import { getProgressionKey, type ProgressionDraft } from '../model/progression';
import type { MusicalKey } from '../music/keys';
import { getPitchClass, SEMITONES_PER_OCTAVE } from '../music/tuning';
import { convertBeatsToDurationSec } from '../sound/tempo-map';
import { type ChordRef, getChordIntervalNumbers, getChordPitchClasses } from './chords';

/** Keyed by the interval number above the root. */
const CHORD_TONE_NAMES: Record<number, string> = {
  1: 'Root',
  2: 'Second',
  3: 'Third',
  4: 'Fourth',
  5: 'Fifth',
  7: 'Seventh',
};

/** Separates the bars of a tone that two consecutive chords share. */
const TARGET_GAP_SEC = 0.06;

/** Returns the role of each chord tone, such as `Third`, keyed by its pitch class. */
export function getChordToneNames(chord: ChordRef, key: MusicalKey): Map<number, string> {
  const names = getChordIntervalNumbers(chord).map((number) =>
    chord.quality === 'add9' && number === 2 ? 'Ninth' : CHORD_TONE_NAMES[number],
  );
  const pitchClasses = getChordPitchClasses(chord, key);
  return new Map(pitchClasses.map((pitchClass, index) => [pitchClass, names[index]]));
}

/** Says which chord tone `pitchClass` is, or else how to reach the nearest one. */
export function describeSungTone(toneNames: Map<number, string>, pitchClass: number): string {
  const halfOctave = SEMITONES_PER_OCTAVE / 2;
  const [{ name, semitones }] = [...toneNames]
    .map(([tonePitchClass, toneName]) => ({
      name: toneName.toLowerCase(),
      semitones: getPitchClass(tonePitchClass - pitchClass + halfOctave) - halfOctave,
    }))
    .sort((first, second) => Math.abs(first.semitones) - Math.abs(second.semitones));
  if (semitones === 0) return `You’re singing the ${name}`;
  return `Step ${semitones > 0 ? 'up' : 'down'} to the ${name}`;
}

interface TargetWindow {
  range: MidiRange;
  /** Time at which the loop's first chord first sounds. */
  loopStartSec: number;
  fromSec: number;
  toSec: number;
}

/** Returns the tones within `range` of each chord that sounds between `fromSec` and `toSec`. */
export function listChordTargets(
  progression: ProgressionDraft,
  { range, loopStartSec, fromSec, toSec }: TargetWindow,
): GraphTarget[] {
  const { chords, beatsPerChord, tempoBpm } = progression;
  const chordSec = convertBeatsToDurationSec(beatsPerChord, tempoBpm);
  const countChordsBefore = (timeSec: number): number =>
    Math.max(0, Math.floor((timeSec - loopStartSec) / chordSec));

  return listIntegers(countChordsBefore(fromSec), countChordsBefore(toSec)).flatMap((count) => {
    const names = getChordToneNames(chords[count % chords.length], getProgressionKey(progression));
    const startSec = loopStartSec + count * chordSec;
    return listIntegers(range.lowMidi, range.highMidi).flatMap((midi) => {
      const label = names.get(getPitchClass(midi));
      return label ? { midi, label, startSec, endSec: startSec + chordSec - TARGET_GAP_SEC } : [];
    });
  });
}
