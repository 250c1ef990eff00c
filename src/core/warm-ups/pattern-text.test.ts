import { formatPattern, parsePattern } from './pattern-text';

it.each([
  '1 2 b3 2 1',
  '1,2,b3,2,1',
  '1-2-b3-2-1',
  '1 2 ♭3 2 1',
  ' 1, 2 - B3\t2\n1, ',
  '1–2—3♭‑2−1',
  '1\u00a02 ♭\ufe0f3 2\u200b 1',
])('reads %j as 1 2 ♭3 2 1', (text) => {
  expect(formatPattern(parsePattern(text).degrees)).toBe('1 2 ♭3 2 1');
});

it('reads # and ♯ alike', () => {
  expect(formatPattern(parsePattern('#4 ♯11 5#').degrees)).toBe('♯4 ♯11 ♯5');
});

it.each([
  ['1 3 x 3', 'Note 3, “x”, isn’t a scale step'],
  ['1 b 3', 'Note 2, “b”, isn’t a scale step'],
  ['1 b3b', 'Note 2, “b3b”, isn’t a scale step'],
  ['1 2.5', 'Note 2, “2.5”, isn’t a scale step'],
  ['1 0 1', 'Note 2, “0”, is too low'],
  ['13531', 'Note 1, “13531”, is too high. Use 1 to 15, with a space between notes.'],
  ['9'.repeat(400), 'Note 1, “999999999999…”, is too high'],
  [' - ', 'Type at least two notes'],
  ['5', 'Type at least two notes'],
  ['1 '.repeat(33), 'up to 32 notes. This one has 33.'],
])('names the fault in bad pattern %#', (text, expectedMessage) => {
  expect(parsePattern(text).message).toContain(expectedMessage);
});
