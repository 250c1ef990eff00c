import type { Store } from 'tinybase/store';
import type { GenericSchema } from 'valibot';

import { createEmitter } from '../core/events/emitter';
import type { Summarizer } from '../core/model/summarizer';
import { type Collection, createCollection } from './collection';
import type { Subscribe } from './subscription';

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

export interface Table<Row> extends Pick<Collection<Row>, 'isIncomplete' | 'markComplete'> {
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

export function createTable<Row, Summary>(
  store: Store,
  { name, schema, getId }: TableOptions<Row, Summary>,
): Table<Row> {
  const collection = createCollection(store, name, schema);
  const rowsById = new Map(collection.getValues().map((row) => [getId(row), row]));
  const changedIds = createEmitter<string>();
  let rows = [...rowsById.values()];

  function publishChange(id: string): void {
    const row = collection.get(id);
    if (row === undefined) rowsById.delete(id);
    else rowsById.set(id, row);
    rows = [...rowsById.values()];
    changedIds.emit(id);
  }

  function putRow(row: Row): void {
    collection.set(getId(row), row);
    publishChange(getId(row));
  }

  return {
    getRow: (id) => rowsById.get(id),
    getRows: () => rows,
    putRow,
    updateRow(id, changes) {
      const row = rowsById.get(id);
      if (row !== undefined) putRow({ ...row, ...changes });
    },
    deleteRow(id) {
      if (!store.hasRow(name, id)) return;
      collection.delete(id);
      publishChange(id);
    },
    getStoredIds: collection.getIds,
    isIncomplete: collection.isIncomplete,
    markComplete: collection.markComplete,
    subscribe: changedIds.subscribe,
  };
}
