import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import * as v from 'valibot';

import { formatDayKey } from './dates';
import type { Summarizer } from './summarizer';

export const PRACTICE_TOOL_LABELS = {
  monitor: 'Pitch Monitor',
  longtone: 'Long Tone',
  range: 'Range Check',
  match: 'Pitch Match',
  scale: 'Scale',
  warmup: 'Warm-ups',
  track: 'Sing with Track',
  recorder: 'Recorder',
  piano: 'Piano',
  progressions: 'Progressions',
} as const;

export type PracticeTool = keyof typeof PRACTICE_TOOL_LABELS;

export const PracticeDaySchema = v.object({
  date: v.pipe(v.string(), v.isoDate()),
  /** Not rounded, so that short sessions add up exactly. */
  minutes: v.pipe(v.number(), v.minValue(0)),
  tools: v.array(v.string()),
});

export type PracticeDay = v.InferOutput<typeof PracticeDaySchema>;

const PracticeTotalsSchema = v.object({ dayCount: v.number(), minutes: v.number() });

type PracticeTotals = v.InferOutput<typeof PracticeTotalsSchema>;

export const practiceSummarizer: Summarizer<PracticeDay, PracticeTotals> = {
  schema: PracticeTotalsSchema,
  summarizeRow: ({ minutes }) => ({ dayCount: 1, minutes }),
  mergeSummaries: (older, newer) => ({
    dayCount: older.dayCount + newer.dayCount,
    minutes: older.minutes + newer.minutes,
  }),
};

const MS_PER_MINUTE = 60_000;

/** Splits the time between two epoch times at each local midnight. */
export function splitIntoPracticeDays(
  tool: PracticeTool,
  startMs: number,
  endMs: number,
): PracticeDay[] {
  if (endMs <= startMs) return [];
  const dayEndMs = Math.min(endMs, startOfDay(addDays(startMs, 1)).getTime());
  const day = {
    date: formatDayKey(new Date(startMs)),
    minutes: (dayEndMs - startMs) / MS_PER_MINUTE,
    tools: [tool],
  };
  return [day, ...splitIntoPracticeDays(tool, dayEndMs, endMs)];
}

export function mergePracticeDays(day: PracticeDay, addition: PracticeDay): PracticeDay {
  return {
    date: day.date,
    minutes: day.minutes + addition.minutes,
    tools: [...new Set([...day.tools, ...addition.tools])],
  };
}
