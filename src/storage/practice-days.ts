import { PracticeDaySchema, practiceSummarizer } from '../core/model/practice-day';
import { defineMonthlyTable } from './monthly-table';

export const practiceDaysTable = defineMonthlyTable({
  name: 'practice-days',
  schema: PracticeDaySchema,
  getId: (row) => row.date,
  summarizer: practiceSummarizer,
});
