import { getGuidance } from './guidance';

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
