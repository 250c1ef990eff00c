import type { Store } from 'tinybase/store';
import type { GenericSchema } from 'valibot';

import { createEmitter } from '../core/events/emitter';
import { type Collection, createCollection } from './collection';
import type { Subscribe } from './subscription';

/** The summary of a whole table. It is in the launch store, so reading it loads nothing. */
export interface TotalSummary<Summary> {
  /** Null while the table has no rows. */
  get: () => Summary | null;
  subscribe: Subscribe;
}

export interface WritableTotalSummary<Summary> extends TotalSummary<Summary> {
  set(summary: Summary | null): void;
  isInvalid(): boolean;
}

export function writeSummary<Summary>(
  summaries: Collection<Summary>,
  id: string,
  summary: Summary | null,
): void {
  if (summary === null) summaries.delete(id);
  else summaries.set(id, summary);
}

export function createTotalSummary<Summary>(
  launchStore: Store,
  tableName: string,
  schema: GenericSchema<unknown, Summary>,
): WritableTotalSummary<Summary> {
  const summaries = createCollection(launchStore, 'summaries', schema);
  const { subscribe, emit } = createEmitter<Summary | null>();
  // After the launch store was damaged, an absent summary does not mean an empty table.
  let isUnknown = summaries.isIncomplete() && summaries.get(tableName) === undefined;
  return {
    get: () => summaries.get(tableName) ?? null,
    set(summary) {
      isUnknown = false;
      writeSummary(summaries, tableName, summary);
      emit(summary);
    },
    isInvalid: () => isUnknown || summaries.isInvalid(tableName),
    subscribe,
  };
}
