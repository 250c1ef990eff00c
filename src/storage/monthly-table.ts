import { createEmitter } from '../core/events/emitter';
import { getMonthKey } from '../core/model/dates';
import { type Collection, serializeValue } from './collection';
import {
  type DatedRow,
  listPeriodSummaries,
  listRowsByDate,
  type Partitions,
  type PeriodSummary,
} from './partitions';
import type { SaveQueue } from './save-queue';
import type { Subscribe } from './subscription';
import type { TableOptions } from './table';

export interface MonthlyTableDefinition<Row, Summary> extends Required<TableOptions<Row, Summary>> {
  kind: 'monthly';
}

/** Writes are queued until their month has loaded. Reads include earlier writes, oldest first. */
export interface MonthlyTable<Row, Summary> {
  /**
   * Inserts `row`. If its id exists, replaces the stored row with `row`, or with the result of
   * `mergeRows` if given. Throws if `row` does not match the schema.
   */
  putRow: (row: Row, mergeRows?: (storedRow: Row, row: Row) => Row) => void;
  deleteRow: (row: Row) => void;
  loadRows: (monthKey: string) => Promise<Row[]>;
  loadMonthSummaries: (yearKey: string) => Promise<PeriodSummary<Summary>[]>;
  loadYearSummaries: () => Promise<PeriodSummary<Summary>[]>;
  subscribe: Subscribe;
}

/** Declares a table that grows for years. Each row is stored in the month of its `date`. */
export function defineMonthlyTable<Row extends DatedRow, Summary>(
  options: Required<TableOptions<Row, Summary>>,
): MonthlyTableDefinition<Row, Summary> {
  return { ...options, kind: 'monthly' };
}

export function createMonthlyTable<Row extends DatedRow, Summary>(
  saveQueue: SaveQueue,
  partitions: Partitions<Row, Summary>,
  { name, schema, getId }: MonthlyTableDefinition<Row, Summary>,
): MonthlyTable<Row, Summary> {
  const changedRows = createEmitter<Row>();

  function enqueueChange(row: Row, changeRows: (rows: Collection<Row>) => void): void {
    const monthKey = getMonthKey(row.date);
    saveQueue.enqueueChange(`${name}/${monthKey}`, async () => {
      await partitions.changeMonth(monthKey, changeRows);
      changedRows.emit(row);
    });
  }

  return {
    putRow(row, mergeRows) {
      // Throws to the caller now, instead of failing in the queue on every retry.
      serializeValue(schema, row);
      enqueueChange(row, (rows) => {
        const storedRow = rows.get(getId(row));
        rows.set(getId(row), storedRow && mergeRows ? mergeRows(storedRow, row) : row);
      });
    },
    deleteRow: (row) => enqueueChange(row, (rows) => rows.delete(getId(row))),
    async loadRows(monthKey) {
      await saveQueue.waitUntilSettled();
      return listRowsByDate(await partitions.loadRows(monthKey));
    },
    async loadMonthSummaries(yearKey) {
      await saveQueue.waitUntilSettled();
      return listPeriodSummaries(await partitions.loadMonthSummaries(yearKey));
    },
    async loadYearSummaries() {
      await saveQueue.waitUntilSettled();
      return listPeriodSummaries(await partitions.loadYearSummaries());
    },
    subscribe: changedRows.subscribe,
  };
}
