import type { GenericSchema } from 'valibot';

import { getYearKey } from '../core/model/dates';
import { summarizeRows } from '../core/model/summarizer';
import type { Database } from '../ports/database';
import { type Collection, createCollection } from './collection';
import type { StoreLoader } from './store-loader';
import type { TableOptions } from './table';
import { type WritableTotalSummary, writeSummary } from './total-summary';

export interface DatedRow {
  /** An ISO date or timestamp that starts with the local day. */
  date: string;
}

export interface PeriodSummary<Summary> {
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
  periodKey: string;
  summary: Summary;
}

export interface Partitions<Row, Summary> {
  loadRows(monthKey: string): Promise<Collection<Row>>;
  loadMonthSummaries(yearKey: string): Promise<Collection<Summary>>;
  loadYearSummaries(): Promise<Collection<Summary>>;
  changeMonth(monthKey: string, changeRows: (rows: Collection<Row>) => void): Promise<void>;
}

export function listRowsByDate<Row extends DatedRow>(rows: Collection<Row>): Row[] {
  return rows.getValues().sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}

export function listPeriodSummaries<Summary>(
  summaries: Collection<Summary>,
): PeriodSummary<Summary>[] {
  return summaries
    .getIds()
    .sort()
    .flatMap((periodKey) => {
      const summary = summaries.get(periodKey);
      return summary === undefined ? [] : [{ periodKey, summary }];
    });
}

/** Keeps one collection for each store, so that each value is parsed only once. */
function createCollectionLoader<Value>(
  loadStore: StoreLoader,
  tableId: string,
  schema: GenericSchema<unknown, Value>,
): (storeName: string) => Promise<Collection<Value>> {
  const collections = new Map<string, Collection<Value>>();
  return async (storeName) => {
    const store = await loadStore(storeName);
    const collection = collections.get(storeName) ?? createCollection(store, tableId, schema);
    collections.set(storeName, collection);
    return collection;
  };
}

/**
 * The stores of a monthly table form a tree: `name/YYYY-MM` holds rows, `name/YYYY` a summary of
 * each month, `name` a summary of each year, and the launch store the total. A change rewrites one
 * store at each level, however many rows there are. Loading recomputes an invalid or lost summary.
 */
export function createPartitions<Row extends DatedRow, Summary>(
  { database, loadStore }: { database: Database; loadStore: StoreLoader },
  total: WritableTotalSummary<Summary>,
  { name, schema, summarizer }: Required<TableOptions<Row, Summary>>,
): Partitions<Row, Summary> {
  const loadRowCollection = createCollectionLoader(loadStore, name, schema);
  const loadMonthCollection = createCollectionLoader(loadStore, 'months', summarizer.schema);
  const loadYearCollection = createCollectionLoader(loadStore, 'years', summarizer.schema);

  function summarizeMonth(rows: Collection<Row>): Summary | null {
    return summarizeRows(listRowsByDate(rows), summarizer);
  }

  function mergePeriods(periods: Collection<Summary>): Summary | null {
    const summaries = listPeriodSummaries(periods).map(({ summary }) => summary);
    return summaries.length === 0 ? null : summaries.reduce(summarizer.mergeSummaries);
  }

  function loadRows(monthKey: string): Promise<Collection<Row>> {
    return loadRowCollection(`${name}/${monthKey}`);
  }

  /** `keyPattern` matches the key of each period that belongs in `summaries`. */
  async function listKeysToRecompute(
    summaries: Collection<Summary>,
    keyPattern: RegExp,
  ): Promise<string[]> {
    if (!summaries.isIncomplete()) return summaries.getIds().filter(summaries.isInvalid);
    return (await database.listNames())
      .map((storeName) => storeName.split('/'))
      .filter(([tableName, periodKey = '']) => tableName === name && keyPattern.test(periodKey))
      .map(([, periodKey]) => periodKey);
  }

  async function loadMonthSummaries(yearKey: string): Promise<Collection<Summary>> {
    const months = await loadMonthCollection(`${name}/${yearKey}`);
    for (const monthKey of await listKeysToRecompute(months, new RegExp(`^${yearKey}-`))) {
      writeSummary(months, monthKey, summarizeMonth(await loadRows(monthKey)));
    }
    months.markComplete();
    return months;
  }

  async function loadYearSummaries(): Promise<Collection<Summary>> {
    const years = await loadYearCollection(name);
    for (const yearKey of await listKeysToRecompute(years, /^\d{4}$/)) {
      writeSummary(years, yearKey, mergePeriods(await loadMonthSummaries(yearKey)));
    }
    years.markComplete();
    if (total.isInvalid()) total.set(mergePeriods(years));
    return years;
  }

  return {
    loadRows,
    loadMonthSummaries,
    loadYearSummaries,
    async changeMonth(monthKey, changeRows) {
      const yearKey = getYearKey(monthKey);
      const [rows, months, years] = await Promise.all([
        loadRows(monthKey),
        loadMonthSummaries(yearKey),
        loadYearSummaries(),
      ]);
      changeRows(rows);
      writeSummary(months, monthKey, summarizeMonth(rows));
      writeSummary(years, yearKey, mergePeriods(months));
      total.set(mergePeriods(years));
    },
  };
}
