import { findSungOctaveOffset } from './sung-octave';

it.each([
  [[-1210, -1180, 5], -1],
  [[1200, null, null], 1],
  [[1200, 0, 10], 0],
  [[1200, 0], 0],
  [[700, 700], 0],
  [[null], 0],
])('finds the offsets %j to be %i octaves from the targets', (offsets, expectedOctaveOffset) => {
  const notes = offsets.map((settledCents) => ({ targetMidi: 57, settledCents, isHit: false }));
  expect(findSungOctaveOffset(notes)).toBe(expectedOctaveOffset);
});
