import * as v from 'valibot';

/** Reduces any number of rows to one small value, such as a count, the latest or the best. */
export interface Summarizer<Row, Summary> {
  schema: v.GenericSchema<unknown, Summary>;
  summarizeRow: (row: Row) => Summary;
  /** Must be associative: rows merge into months, months into years, and years into the total. */
  mergeSummaries: (older: Summary, newer: Summary) => Summary;
}

/** `rows` must be ordered oldest first. Returns null if there are none. */
export function summarizeRows<Row, Summary>(
  rows: readonly Row[],
  { summarizeRow, mergeSummaries }: Summarizer<Row, Summary>,
): Summary | null {
  return rows.length === 0 ? null : rows.map(summarizeRow).reduce(mergeSummaries);
}

export const rowCountSummarizer: Summarizer<unknown, number> = {
  schema: v.number(),
  summarizeRow: () => 1,
  mergeSummaries: (older, newer) => older + newer,
};
