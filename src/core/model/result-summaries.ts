import * as v from 'valibot';

import {
  type LongToneResult,
  LongToneResultSchema,
  type PitchMatchResult,
} from './exercise-results';
import {
  mergeNoteOffsets,
  type NoteOffsets,
  NoteOffsetsSchema,
  summarizeNoteOffsets,
} from './note-offsets';
import type { NoteResult } from './note-result';
import type { Summarizer } from './summarizer';

const RECENT_ATTEMPT_COUNT = 10;

export function createLatestRowSummarizer<Row>(
  rowSchema: v.GenericSchema<unknown, Row>,
): Summarizer<Row, { latest: Row }> {
  return {
    schema: v.object({ latest: rowSchema }),
    summarizeRow: (row) => ({ latest: row }),
    mergeSummaries: (_older, newer) => newer,
  };
}

const LongToneSummarySchema = v.object({
  latest: LongToneResultSchema,
  longest: LongToneResultSchema,
  resultCount: v.number(),
  stdCentsSum: v.number(),
});

export type LongToneSummary = v.InferOutput<typeof LongToneSummarySchema>;

export const longToneSummarizer: Summarizer<LongToneResult, LongToneSummary> = {
  schema: LongToneSummarySchema,
  summarizeRow: (row) => ({ latest: row, longest: row, resultCount: 1, stdCentsSum: row.stdCents }),
  mergeSummaries: (older, newer) => ({
    latest: newer.latest,
    longest: newer.longest.durationSec > older.longest.durationSec ? newer.longest : older.longest,
    resultCount: older.resultCount + newer.resultCount,
    stdCentsSum: older.stdCentsSum + newer.stdCentsSum,
  }),
};

/** Whether each of the most recent attempts succeeded, oldest first. */
export const recentAttemptsSummarizer: Summarizer<PitchMatchResult, { successes: boolean[] }> = {
  schema: v.object({ successes: v.array(v.boolean()) }),
  summarizeRow: (row) => ({ successes: [row.success] }),
  mergeSummaries: (older, newer) => ({
    successes: [...older.successes, ...newer.successes].slice(-RECENT_ATTEMPT_COUNT),
  }),
};

interface RowWithNotes {
  date: string;
  notes: NoteResult[];
  isAutoLocked?: boolean;
}

interface NoteOffsetsSummary {
  noteOffsets: NoteOffsets[];
}

export const noteOffsetsSummarizer: Summarizer<RowWithNotes, NoteOffsetsSummary> = {
  schema: v.object({ noteOffsets: v.array(NoteOffsetsSchema) }),
  // With auto-lock the singer is given no target, so the offset is not an error.
  summarizeRow: ({ notes, date, isAutoLocked }) => ({
    noteOffsets: isAutoLocked ? [] : summarizeNoteOffsets(notes, date),
  }),
  mergeSummaries: (older, newer) => ({
    noteOffsets: mergeNoteOffsets([...older.noteOffsets, ...newer.noteOffsets]),
  }),
};
