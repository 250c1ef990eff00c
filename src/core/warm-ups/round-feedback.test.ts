import { describeRound } from './round-feedback';

const TOLERANCE_CENTS = 20;

function buildNote(settledCents: number | null) {
  const isHit = settledCents !== null && Math.abs(settledCents) <= TOLERANCE_CENTS;
  return { targetMidi: 57, settledCents, isHit };
}

test.each([
  [[0, 10, -10], 'All in tune'],
  [[0, -40, -30], '1 of 3. A little higher'],
  [[200, 190, 210], 'Go lower'],
  [[-1200, -1190, -1210], 'Right note, an octave lower'],
  [[0, -40, 40], '1 of 3'],
  [[0, 0, null], '2 of 3'],
  [[null, null, null], 'Nothing heard'],
])('a round sung at %j cents is described as "%s"', (settledCents, expected) => {
  expect(describeRound(settledCents.map(buildNote), TOLERANCE_CENTS)).toBe(expected);
});
