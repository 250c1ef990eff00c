/**
 * Chile's clocks go forward at midnight, so one day a year has no 00:00.
 *
 * @jest-environment ./test/setup/time-zone-environment.js
 * @jest-environment-options {"timeZone": "America/Santiago"}
 */
import { listIntegers } from '../math/numbers';
import { listMonthWeeks, listWeekDays, shiftMonth } from './calendar';

it('lists a week from Monday, across the new year', () => {
  const week = listWeekDays('2027-01-03');
  expect([week[0], week[6]]).toEqual(['2026-12-28', '2027-01-03']);
});

it('puts the first of the month under its weekday', () => {
  expect(listMonthWeeks('2027-01')[0].indexOf('2027-01-01')).toBe(4);
});

it('lists every day of a leap year once, in order', () => {
  const dayKeys = listIntegers(0, 11).flatMap((index) =>
    listMonthWeeks(shiftMonth('2028-01', index)).flat().filter(Boolean),
  );
  const expectedKeys = listIntegers(1, 366).map((day) =>
    new Date(Date.UTC(2028, 0, day)).toISOString().slice(0, 10),
  );
  expect(dayKeys).toEqual(expectedKeys);
});
