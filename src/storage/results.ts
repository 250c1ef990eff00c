import {
  LongToneResultSchema,
  PitchMatchResultSchema,
  RangeResultSchema,
  ScaleResultSchema,
} from '../core/model/exercise-results';
import {
  createLatestRowSummarizer,
  longToneSummarizer,
  recentAttemptsSummarizer,
} from '../core/model/result-summaries';
import { defineMonthlyTable } from './monthly-table';

export const longToneResultsTable = defineMonthlyTable({
  name: 'long-tone-results',
  schema: LongToneResultSchema,
  getId: (row) => row.id,
  summarizer: longToneSummarizer,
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
  summarizer: recentAttemptsSummarizer,
});

export const scaleResultsTable = defineMonthlyTable({
  name: 'scale-results',
  schema: ScaleResultSchema,
  getId: (row) => row.id,
  summarizer: createLatestRowSummarizer(ScaleResultSchema),
});
