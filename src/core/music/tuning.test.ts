import { classifyIntonation, convertHzToMidi, convertMidiToHz, getCentsOffset } from './tuning';

test('440 Hz is 8 cents flat when A4 is 442 Hz', () => {
  expect(getCentsOffset(convertHzToMidi(440, 442), 69)).toBeCloseTo(-7.85, 2);
});

test('C4 is 261.63 Hz when A4 is 440 Hz', () => {
  expect(convertMidiToHz(60, 440)).toBeCloseTo(261.63, 2);
});

test.each([
  [-10.6, 'flat'],
  [-10.4, 'in-tune'],
  [10.4, 'in-tune'],
  [10.6, 'sharp'],
])('%d cents is %s at a tolerance of 10', (cents, expected) => {
  expect(classifyIntonation(cents, 10)).toBe(expected);
});
