import { formatISO } from 'date-fns/formatISO';
import { formatRFC3339 } from 'date-fns/formatRFC3339';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/**
 * Formats `date` as ISO 8601 with the local offset, such as `2027-01-08T23:30:00.000-08:00`. The
 * text starts with the local day, so a row stays on that day when the device changes time zone.
 */
export function formatTimestamp(date: Date): string {
  return formatRFC3339(date, { fractionDigits: 3 });
}

/** Formats the local day of `date` as `YYYY-MM-DD`. */
export function formatDayKey(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Parses a timestamp or a period key, ignoring any offset: 18:20 stays 18:20 in every zone. */
export function parseWallClockTime(isoDate: string): Date {
  return parseISO(isoDate.slice(0, 'YYYY-MM-DDThh:mm:ss'.length));
}

export function getDayKey(isoDate: string): string {
  return isoDate.slice(0, 'YYYY-MM-DD'.length);
}

export function getMonthKey(isoDate: string): string {
  return isoDate.slice(0, 'YYYY-MM'.length);
}

export function getYearKey(isoDate: string): string {
  return isoDate.slice(0, 'YYYY'.length);
}
