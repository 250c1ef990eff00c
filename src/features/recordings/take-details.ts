import type { Recording } from '../../core/model/recording';
import { formatDateTime } from '../../core/text/dates';
import { formatClockTime } from '../../core/text/quantities';

/** Formats a take's date and duration, such as `Today, 18:20 · 1:12`. */
export function formatTakeDetails({ createdAt, durationSec }: Recording, now: Date): string {
  return `${formatDateTime(new Date(createdAt), now)} · ${formatClockTime(durationSec)}`;
}
