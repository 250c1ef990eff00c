import { findKeyAt, layOutKeys } from './keyboard-layout';

const OCTAVE = layOutKeys(60, 71);

test.each([
  ['a black key over a white one', 0.9 / 7, 0.3, 61],
  ['a white key below a black one', 0.9 / 7, 0.8, 60],
  ['the last key at the right edge', 0.99, 0.3, 71],
  ['no key below the keyboard', 0.5, 1.1, null],
])('finds %s', (_description, x, y, expected) => {
  expect(findKeyAt(OCTAVE, x, y)).toBe(expected);
});

test('a range that starts and ends on black keys spans the full width', () => {
  const keys = layOutKeys(61, 70);
  expect([0.001, 0.999].map((x) => findKeyAt(keys, x, 0.3))).toEqual([61, 70]);
});
