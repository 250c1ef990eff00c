import { predictWraps, projectGuide } from './guide-projection';

const NOTES = [
  { startSec: 1, endSec: 2, midi: 60 },
  { startSec: 2, endSec: 4, midi: 62 },
];
const WINDOW = { startSec: 100, endSec: 106 };
const PLAYING = { timeSec: 100, trackSec: 0, rate: 1 };

test('notes last twice as long at half speed', () => {
  expect(projectGuide(NOTES, [{ ...PLAYING, rate: 0.5 }], WINDOW)).toEqual([
    { startSec: 102, endSec: 104, midi: 60 },
    { startSec: 104, endSec: 108, midi: 62 },
  ]);
});

test('a pause ends the current note and omits the later ones', () => {
  const timeline = [PLAYING, { timeSec: 101.5, trackSec: 1.5, rate: 0 }];

  expect(projectGuide(NOTES, timeline, WINDOW)).toEqual([
    { startSec: 101, endSec: 101.5, midi: 60 },
  ]);
});

test('the start of a loop follows its end', () => {
  const timeline = predictWraps([PLAYING], { startSec: 0, endSec: 3 }, 107);

  expect(projectGuide(NOTES, timeline, WINDOW)).toEqual([
    { startSec: 101, endSec: 102, midi: 60 },
    { startSec: 102, endSec: 103, midi: 62 },
    { startSec: 104, endSec: 105, midi: 60 },
    { startSec: 105, endSec: 106, midi: 62 },
  ]);
});

test('a position correction does not split a note', () => {
  const timeline = [PLAYING, { timeSec: 103, trackSec: 2.98, rate: 1 }];

  expect(projectGuide(NOTES, timeline, WINDOW)).toHaveLength(2);
});
