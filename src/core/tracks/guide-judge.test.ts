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

test('a wrong first note is measured from the nearest octave', () => {
  expect(getCents(1.5, 68)).toBe(-400);
});

test.each([
  ['a fifth', 67, 700],
  ['a tenth', 76, 400],
])('after singing in one octave, %s above it is MIDI %d and %d cents', (_, midi, expectedCents) => {
  const judge = createGuideJudge(NOTES);
  Array(30).fill({ cents: 0, octaveCount: 0 }).forEach(judge.followOctave);

  const offset = judge.comparePitch({ timeSec: 0, trackSec: 1.5, rate: 1 }, midi);

  expect(offset?.cents).toBe(expectedCents);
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
