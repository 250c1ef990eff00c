import { createLoop, formatLoopMark } from './loop';

test.each([
  [50, 42, 60, { startSec: 42, endSec: 50 }],
  [10, 10, 60, { startSec: 10, endSec: 11 }],
  [60, 60, 60, { startSec: 59, endSec: 60 }],
  [0.2, 0.3, 0.5, { startSec: 0, endSec: 0.5 }],
])('marks at %d s and %d s of %d s give %j', (firstSec, secondSec, durationSec, expected) => {
  expect(createLoop(firstSec, secondSec, durationSec)).toEqual(expected);
});

test('a rounded mark carries into the minutes', () => {
  expect(formatLoopMark(59.96)).toBe('1:00.0');
});
