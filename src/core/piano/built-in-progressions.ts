import { createProgressionDraft, type Progression } from '../model/progression';
import type { KeyMode, MusicalKey } from '../music/keys';
import { getPitchClass } from '../music/tuning';
import { getKeyChords, type ChordRef, type ChordSize } from './chords';

type BuiltInDefinition = Pick<Progression, 'id' | 'name' | 'mode' | 'chords'> &
  Partial<Pick<Progression, 'tempoBpm' | 'beatsPerChord'>>;

function selectChords(mode: KeyMode, size: ChordSize, degrees: number[]): ChordRef[] {
  return degrees.map((degree) => getKeyChords(mode, size)[degree - 1]);
}

const DEFINITIONS: BuiltInDefinition[] = [
  { id: 'pop', name: 'Pop', mode: 'major', chords: selectChords('major', 'triad', [1, 5, 6, 4]) },
  {
    id: 'canon',
    name: 'Canon',
    mode: 'major',
    chords: selectChords('major', 'triad', [1, 5, 6, 3, 4, 1, 4, 5]),
    beatsPerChord: 2,
  },
  {
    id: 'ballad',
    name: 'Ballad',
    mode: 'major',
    chords: selectChords('major', 'triad', [6, 4, 1, 5]),
  },
  {
    id: 'doo-wop',
    name: 'Doo-wop',
    mode: 'major',
    chords: selectChords('major', 'triad', [1, 6, 4, 5]),
  },
  {
    id: 'jazz',
    name: 'Jazz ii–V–I',
    mode: 'major',
    chords: selectChords('major', 'seventh', [2, 5, 1]),
  },
  {
    id: 'blues',
    name: 'Twelve-bar blues',
    mode: 'major',
    chords: [1, 1, 1, 1, 4, 4, 1, 1, 5, 4, 1, 5].map((degree) => ({ degree, quality: 'dom7' })),
    tempoBpm: 100,
  },
  {
    id: 'minor-loop',
    name: 'Minor loop',
    mode: 'minor',
    chords: selectChords('minor', 'triad', [1, 7, 6, 7]),
  },
];

/** Returns `key`, or its relative major or minor, which has the same notes. */
function getRelativeKey(key: MusicalKey, mode: KeyMode): MusicalKey {
  if (key.mode === mode) return key;
  return { root: getPitchClass(key.root + (mode === 'major' ? 3 : -3)), mode };
}

/** Built-ins are not stored: they follow `currentKey` and cannot be deleted. */
export function getBuiltInProgressions(currentKey: MusicalKey): Progression[] {
  return DEFINITIONS.map((definition) => ({
    ...createProgressionDraft(getRelativeKey(currentKey, definition.mode)),
    ...definition,
    builtIn: true,
  }));
}
