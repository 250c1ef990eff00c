import { expandAccidentals, formatKey, formatNote } from './note-names';

const F_MAJOR = { root: 5, mode: 'major' } as const;
const F_SHARP_MAJOR = { root: 6, mode: 'major' } as const;
const E_FLAT_MINOR = { root: 3, mode: 'minor' } as const;
const D_MINOR = { root: 2, mode: 'minor' } as const;

test('uses sharps when there is no key', () => {
  expect(formatNote(70, { naming: 'letters' })).toBe('A♯4');
});

test.each([
  ['B♭4', 70, F_MAJOR],
  ['E♯4', 65, F_SHARP_MAJOR],
  ['C♭4', 59, E_FLAT_MINOR],
  ['C♯4', 61, D_MINOR],
])('spells %s for its key', (expected, midi, key) => {
  expect(formatNote(midi, { naming: 'letters', key })).toBe(expected);
});

test('avoids double accidentals on chromatic notes', () => {
  expect(formatNote(62, { naming: 'letters', key: { root: 1, mode: 'major' } })).toBe('D4');
});

test('fixed do uses Sol and Si', () => {
  const names = [67, 70].map((midi) => formatNote(midi, { naming: 'fixed-do', key: F_MAJOR }));
  expect(names).toEqual(['Sol4', 'Si♭4']);
});

test('movable do names the degrees of a minor key from Do', () => {
  const scale = [62, 64, 65, 67, 69, 70, 72];
  const names = scale.map((midi) => formatNote(midi, { naming: 'movable-do', key: D_MINOR }));
  expect(names).toEqual(['Do', 'Re', 'Me', 'Fa', 'Sol', 'Le', 'Te']);
});

test('movable do uses letters when there is no key', () => {
  expect(formatNote(69, { naming: 'movable-do' })).toBe('A4');
});

test('formats a key with its conventional tonic', () => {
  expect(formatKey({ root: 3, mode: 'major' }, 'letters')).toBe('E♭ major');
});

test('expands accidentals to words', () => {
  expect(expandAccidentals('F♯4, B♭, D')).toBe('F sharp 4, B flat, D');
});
