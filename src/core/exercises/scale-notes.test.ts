import { formatNote } from '../music/note-names';
import { findFittingOctave, getAvailableOctaves, getScaleMidis } from './scale-notes';

test.each([
  [{ root: 5, mode: 'major' }, 'up', 'F3 G3 A3 B♭3 C4 D4 E4 F4'],
  [{ root: 0, mode: 'minor' }, 'down', 'C4 B♭3 A♭3 G3 F3 E♭3 D3 C3'],
] as const)('%j going %s is %s', (key, direction, expected) => {
  const names = getScaleMidis(key, 3, direction).map((midi) =>
    formatNote(midi, { naming: 'letters', key }),
  );
  expect(names.join(' ')).toBe(expected);
});

test.each([
  ['C', 0, 440, [2, 3, 4, 5]],
  ['B', 11, 440, [1, 2, 3, 4]],
  ['F♯', 6, 440, [2, 3, 4, 5]],
  ['F♯', 6, 450, [2, 3, 4]],
])(
  '%s (root %d) at A4 = %d Hz is within 60–1500 Hz in octaves %j',
  (_name, root, a4Hz, expected) => {
    expect(getAvailableOctaves(root, a4Hz)).toEqual(expected);
  },
);

test.each([
  ['A2–E4', { lowMidi: 45, highMidi: 64 }, 3],
  ['C4–A5', { lowMidi: 60, highMidi: 81 }, 4],
])('the C scale that fits %s', (_name, range, expected) => {
  expect(findFittingOctave(0, [2, 3, 4, 5], range)).toBe(expected);
});
