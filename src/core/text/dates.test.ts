import { formatDateTime } from './dates';

const NOW = new Date(2027, 0, 8, 0, 10);

test.each([
  ['Today, 00:05', new Date(2027, 0, 8, 0, 5)],
  ['Yesterday, 23:55', new Date(2027, 0, 7, 23, 55)],
  ['2 Jan, 18:20', new Date(2027, 0, 2, 18, 20)],
  ['12 Dec 2026, 09:00', new Date(2026, 11, 12, 9)],
])('formats a date as %s', (expected, date) => {
  expect(formatDateTime(date, NOW)).toBe(expected);
});
