import { formatCents, formatClockTime, formatMinutes } from './quantities';

test.each([
  [59.9, '0:59'],
  [360, '6:00'],
  [3723, '1:02:03'],
])('formats %d seconds as %s', (durationSec, expected) => {
  expect(formatClockTime(durationSec)).toBe(expected);
});

test.each([
  [0.5, '1 min'],
  [59.6, '1 h'],
  [220, '3 h 40 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

test.each([
  [-7.85, '−8 cents'],
  [-0.3, '0 cents'],
  [1.2, '+1 cent'],
])('formats %d cents as %s', (cents, expected) => {
  expect(formatCents(cents)).toBe(expected);
});
