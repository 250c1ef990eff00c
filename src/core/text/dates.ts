import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Formats a local date, such as `12 Dec`, with the year if it differs from that of `now`. */
export function formatDate(date: Date, now: Date): string {
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Like `formatDate`, but uses `Today` and `Yesterday`. */
function formatRelativeDate(date: Date, now: Date): string {
  const ageDays = differenceInCalendarDays(now, date);
  if (ageDays === 0) return 'Today';
  return ageDays === 1 ? 'Yesterday' : formatDate(date, now);
}

/** Formats a local date and time, such as `Today, 18:20`. */
export function formatDateTime(date: Date, now: Date): string {
  return `${formatRelativeDate(date, now)}, ${format(date, 'HH:mm')}`;
}
