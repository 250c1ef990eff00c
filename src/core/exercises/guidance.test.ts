import { describeSettling, formatDistance, getGuidance } from './guidance';

test.each([
  [-20, 'Hold it'],
  [-21, 'A little higher'],
  [90, 'A little lower'],
  [-300, 'Go higher'],
  [1100, 'Go lower'],
  [-1230, 'Right note, an octave lower'],
  [2400, 'Right note, two octaves higher'],
])('%d cents from the target reads "%s"', (cents, expected) => {
  expect(getGuidance(cents, 20)).toBe(expected);
});

test.each([
  [-102, '−102 cents'],
  [310, '3 semitones'],
  [-1200, null],
])('a distance of %d cents reads %j', (cents, expected) => {
  expect(formatDistance(cents)).toBe(expected);
});

test.each([
  [null, 'no steady note'],
  [4, 'started in tune, +4 cents'],
  [-32, 'started 32 cents flat'],
  [490, 'started 5 semitones sharp'],
  [-1190, 'started an octave lower'],
])('settling at %j cents reads "%s"', (settledCents, expected) => {
  expect(describeSettling(settledCents, 20)).toBe(expected);
});
