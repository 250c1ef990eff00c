import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { startOfWeek } from 'date-fns/startOfWeek';

import { formatDayKey, getMonthKey, parseWallClockTime } from '../model/dates';

export const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

const WEEK_OPTIONS = { weekStartsOn: 1 } as const;

export function shiftDay(dayKey: string, dayCount: number): string {
  return formatDayKey(addDays(parseWallClockTime(dayKey), dayCount));
}

export function shiftMonth(monthKey: string, monthCount: number): string {
  return getMonthKey(formatDayKey(addMonths(parseWallClockTime(monthKey), monthCount)));
}

/** The day keys, Monday to Sunday, of the week that contains `dayKey`. */
export function listWeekDays(dayKey: string): string[] {
  const mondayKey = formatDayKey(startOfWeek(parseWallClockTime(dayKey), WEEK_OPTIONS));
  return WEEKDAY_INITIALS.map((_, index) => shiftDay(mondayKey, index));
}

/** The day keys of a month by week. Days of the neighboring months are null. */
export function listMonthWeeks(monthKey: string): (string | null)[][] {
  const start = parseWallClockTime(monthKey);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, WEEK_OPTIONS).map((monday) =>
    listWeekDays(formatDayKey(monday)).map((dayKey) =>
      getMonthKey(dayKey) === monthKey ? dayKey : null,
    ),
  );
}

/** Formats a day, such as `Friday 8 January`. */
export function formatLongDay(dayKey: string): string {
  return format(parseWallClockTime(dayKey), 'EEEE d MMMM');
}

/** Formats a month, such as `January 2027`. */
export function formatLongMonth(monthKey: string): string {
  return format(parseWallClockTime(monthKey), 'MMMM yyyy');
}
