import { getDayKey } from '../../core/model/dates';
import { PRACTICE_TOOL_LABELS } from '../../core/model/practice-day';
import { formatCount, formatMinutes } from '../../core/text/quantities';
import type { HistoryMonth } from './month-query';
import type { ResultEntry } from './result-kinds';

/** A day can have results but no minutes, because a session under 30 s adds none. */
export interface HistoryDay {
  dayKey: string;
  minutes: number;
  toolLabels: string[];
  results: ResultEntry[];
}

export function getHistoryDay(month: HistoryMonth, dayKey: string): HistoryDay {
  const day = month.days.find(({ date }) => date === dayKey);
  const results = month.results.filter(({ date }) => getDayKey(date) === dayKey);
  const tools = new Set([...(day?.tools ?? []), ...results.map(({ tool }) => tool)]);
  const toolLabels = Object.entries(PRACTICE_TOOL_LABELS)
    .filter(([tool]) => tools.has(tool))
    .map(([, label]) => label);
  return { dayKey, minutes: day?.minutes ?? 0, toolLabels, results };
}

export function describeDay({ minutes, results }: HistoryDay): string {
  const parts = [];
  if (minutes > 0) parts.push(minutes < 0.5 ? 'Under a minute' : formatMinutes(minutes));
  if (results.length > 0) parts.push(formatCount(results.length, 'result'));
  return parts.length === 0 ? 'No practice' : parts.join(' · ');
}
