import { advanceHold, getDisplayedHoldSec, NO_HOLD } from './hold';

function countHeldFramesAcrossGap(gapFrames: number) {
  const conditions = [true, true, ...Array<boolean>(gapFrames).fill(false), true];
  return conditions.reduce(advanceHold, NO_HOLD).heldFrames;
}

test('a gap of 150 ms counts as part of the hold', () => {
  expect(countHeldFramesAcrossGap(15)).toBe(18);
});

test('a gap of 160 ms restarts the hold', () => {
  expect(countHeldFramesAcrossGap(16)).toBe(1);
});

test('a hold of 1.99 s is not displayed as 2 s', () => {
  expect(getDisplayedHoldSec(199)).toBe(1.9);
});
