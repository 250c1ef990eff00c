import { createGuideJudge } from './guide-judge';

const NOTES = [
  { startSec: 1, endSec: 2, midi: 60 },
  { startSec: 2, endSec: 3, midi: 64 },
];

function getCents(trackSec: number, midi: number, rate = 1) {
  return createGuideJudge(NOTES).comparePitch({ timeSec: 0, trackSec, rate }, midi)?.cents ?? null;
}

test.each([47.75, 59.75, 83.75])('MIDI %d is 25 cents flat of a guide C', (midi) => {
  expect(getCents(1.5, midi)).toBe(-25);
});

test('a fifth above the drawn note is not read as a fourth below its octave', () => {
  expect(getCents(1.5, 67)).toBe(700);
});

test('a change of note may be 100 ms late but not 300 ms', () => {
  expect([getCents(2.1, 60), getCents(2.3, 60)]).toEqual([0, -400]);
});

test.each([0.5, 3.5])('nothing is judged in the rest at %d s', (trackSec) => {
  expect(getCents(trackSec, 60)).toBeNull();
});

test('a paused track offers its next note', () => {
  expect(getCents(0.5, 61, 0)).toBe(100);
});

test.each([
  [10, 0],
  [30, -1],
])('%d frames an octave below move the guide by %d octaves', (frameCount, expected) => {
  const judge = createGuideJudge(NOTES);

  Array(frameCount).fill({ cents: 5, octaveCount: -1 }).forEach(judge.followOctave);

  expect(judge.getOctaveCount()).toBe(expected);
});
