import type { Store } from 'tinybase/store';
import type { GenericSchema } from 'valibot';

import { type Summarizer, summarizeRows } from '../core/model/summarizer';
import { createCollection } from './collection';
import { createSubscribe, type Subscribe } from './subscription';
import { createTotals, writeSummary } from './total-summary';

export interface TableOptions<Row, Summary> {
  /** Part of the stored format: never rename it. */
  name: string;
  schema: GenericSchema<unknown, Row>;
  getId: (row: NoInfer<Row>) => string;
  summarizer?: Summarizer<NoInfer<Row>, Summary>;
}

export interface TableDefinition<Row, Summary> extends TableOptions<Row, Summary> {
  kind: 'on-demand';
}

export interface LaunchTableDefinition<Row> extends TableOptions<Row, never> {
  kind: 'launch';
}

export interface Table<Row> {
  getRow: (id: string) => Row | undefined;
  /** In insertion order. Returns the same array until the table changes. */
  getRows: () => readonly Row[];
  /** Inserts or replaces. Throws if `row` does not match the schema. */
  putRow: (row: Row) => void;
  /** Does nothing if the row is absent, so a late update cannot restore a deleted row. */
  updateRow: (id: string, changes: Partial<Row>) => void;
  deleteRow: (id: string) => void;
  /** Includes the ids of invalid rows, which are kept but which `getRows` omits. */
  getStoredIds: () => string[];
  subscribe: Subscribe;
}

/** Declares a table in a store of its own, loaded on first use. */
export function defineTable<Row, Summary = never>(
  options: TableOptions<Row, Summary>,
): TableDefinition<Row, Summary> {
  return { ...options, kind: 'on-demand' };
}

/** Declares a table in the launch store. It must stay small. */
export function defineLaunchTable<Row>(
  options: Omit<TableOptions<Row, never>, 'summarizer'>,
): LaunchTableDefinition<Row> {
  return { ...options, kind: 'launch' };
}

export function createTable<Row, Summary>(
  store: Store,
  launchStore: Store,
  { name, schema, getId, summarizer }: TableOptions<Row, Summary>,
): Table<Row> {
  const collection = createCollection(store, name, schema);
  const subscribe = createSubscribe(store, name);
  let cachedRows: Row[] | null = null;

  function getRows(): readonly Row[] {
    cachedRows ??= collection
      .getIds()
      .map(collection.get)
      .filter((row) => row !== undefined);
    return cachedRows;
  }

  function updateSummary(): void {
    if (summarizer === undefined) return;
    writeSummary(createTotals(launchStore, summarizer), name, summarizeRows(getRows(), summarizer));
  }

  subscribe(() => {
    cachedRows = null;
    updateSummary();
  });
  updateSummary();

  return {
    getRow: collection.get,
    getRows,
    putRow: (row) => collection.set(getId(row), row),
    updateRow(id, changes) {
      const row = collection.get(id);
      if (row !== undefined) collection.set(id, { ...row, ...changes });
    },
    deleteRow: collection.delete,
    getStoredIds: collection.getIds,
    subscribe,
  };
}
