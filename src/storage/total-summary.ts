import type { Store } from 'tinybase/store';

import type { Summarizer } from '../core/model/summarizer';
import { type Collection, createCollection } from './collection';
import type { Subscribe } from './subscription';

/** The launch store's table of summaries, by table name. */
export const TOTALS_TABLE = 'summaries';

/** The summary of a whole table, readable without loading the table. */
export interface TotalSummary<Summary> {
  /** Null while the table has no rows. */
  get: () => Summary | null;
  subscribe: Subscribe;
}

export function createTotals<Row, Summary>(
  launchStore: Store,
  summarizer: Summarizer<Row, Summary>,
): Collection<Summary> {
  return createCollection(launchStore, TOTALS_TABLE, summarizer.schema);
}

export function writeSummary<Summary>(
  summaries: Collection<Summary>,
  id: string,
  summary: Summary | null,
): void {
  if (summary === null) summaries.delete(id);
  else summaries.set(id, summary);
}
