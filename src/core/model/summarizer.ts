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

/** The summaries of `first` and `second` must be objects with no field in common. */
export function combineSummarizers<Row, First extends object, Second extends object>(
  first: Summarizer<Row, First>,
  second: Summarizer<NoInfer<Row>, Second>,
): Summarizer<Row, First & Second> {
  return {
    schema: v.intersect([first.schema, second.schema]),
    summarizeRow: (row) => ({ ...first.summarizeRow(row), ...second.summarizeRow(row) }),
    mergeSummaries: (older, newer) => ({
      ...first.mergeSummaries(older, newer),
      ...second.mergeSummaries(older, newer),
    }),
  };
}

export const rowCountSummarizer: Summarizer<unknown, number> = {
  schema: v.number(),
  summarizeRow: () => 1,
  mergeSummaries: (older, newer) => older + newer,
};
