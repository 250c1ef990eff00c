import { DEFAULT_RANGE, parseTarget, pickRandomTarget } from './target-notes';

const RANDOM_VALUES = Array.from({ length: 200 }, (_, index) => index / 200);

function listPossibleTargets(range: typeof DEFAULT_RANGE, currentMidi: number) {
  return [...new Set(RANDOM_VALUES.map((random) => pickRandomTarget(range, currentMidi, random)))];
}

test('picks every note of A3 to E4 except the current one', () => {
  expect(listPossibleTargets(DEFAULT_RANGE, 60)).toEqual([57, 58, 59, 61, 62, 63, 64]);
});

test('stays within C2 to C6 when the range is wider', () => {
  const targets = listPossibleTargets({ lowMidi: 35, highMidi: 88 }, 60);
  expect([targets[0], targets.at(-1)]).toEqual([36, 84]);
});

test('repeats the note of a one-note range', () => {
  expect(listPossibleTargets({ lowMidi: 60, highMidi: 60 }, 60)).toEqual([60]);
});

test.each([undefined, '', 'A4', '60.5', '35', '85'])('%j is not a valid linked target', (text) => {
  expect(parseTarget(text)).toBeNull();
});
