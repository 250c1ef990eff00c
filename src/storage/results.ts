import {
  LongToneResultSchema,
  PitchMatchResultSchema,
  RangeResultSchema,
  ScaleResultSchema,
  WarmUpResultSchema,
} from '../core/model/exercise-results';
import {
  createLatestRowSummarizer,
  longToneSummarizer,
  noteOffsetsSummarizer,
  recentAttemptsSummarizer,
} from '../core/model/result-summaries';
import { combineSummarizers } from '../core/model/summarizer';
import { defineMonthlyTable } from './monthly-table';

export const longToneResultsTable = defineMonthlyTable({
  name: 'long-tone-results',
  schema: LongToneResultSchema,
  getId: (row) => row.id,
  summarizer: combineSummarizers(longToneSummarizer, noteOffsetsSummarizer),
});

export const rangeResultsTable = defineMonthlyTable({
  name: 'range-results',
  schema: RangeResultSchema,
  getId: (row) => row.id,
  summarizer: createLatestRowSummarizer(RangeResultSchema),
});

export const pitchMatchResultsTable = defineMonthlyTable({
  name: 'pitch-match-results',
  schema: PitchMatchResultSchema,
  getId: (row) => row.id,
  summarizer: combineSummarizers(recentAttemptsSummarizer, noteOffsetsSummarizer),
});

export const scaleResultsTable = defineMonthlyTable({
  name: 'scale-results',
  schema: ScaleResultSchema,
  getId: (row) => row.id,
  summarizer: combineSummarizers(
    createLatestRowSummarizer(ScaleResultSchema),
    noteOffsetsSummarizer,
  ),
});

export const warmUpResultsTable = defineMonthlyTable({
  name: 'warm-up-results',
  schema: WarmUpResultSchema,
  getId: (row) => row.id,
  summarizer: noteOffsetsSummarizer,
});
