import type { StoreApi } from 'zustand/vanilla';

import type { Settings } from '../core/model/settings';
import type { Database } from '../ports/database';
import { createDocument, type DocumentDefinition, type StoredDocument } from './document';
import { applyFormatVersion } from './format-version';
import {
  createMonthlyTable,
  type MonthlyTable,
  type MonthlyTableDefinition,
} from './monthly-table';
import type { DatedRow } from './partitions';
import { createSaveQueue, type SaveStatus } from './save-queue';
import { settingsDocument } from './settings';
import type { StorageContext } from './storage-context';
import { createStoreLoader } from './store-loader';
import { createSubscribe } from './subscription';
import { createTable, type LaunchTableDefinition, type Table, type TableDefinition } from './table';
import { createTotals, TOTALS_TABLE, type TotalSummary } from './total-summary';

export type SummarizedDefinition<Row, Summary> =
  TableDefinition<Row, Summary> | MonthlyTableDefinition<Row & DatedRow, Summary>;

/** Every change is saved automatically, and a failed save is retried until it succeeds. */
export interface Storage {
  settings: StoredDocument<Settings>;
  getDocument<Value extends object>(definition: DocumentDefinition<Value>): StoredDocument<Value>;
  getLaunchTable<Row>(definition: LaunchTableDefinition<Row>): Table<Row>;
  /** Rejects if the store cannot be read. The next call tries again. */
  loadTable<Row, Summary>(definition: TableDefinition<Row, Summary>): Promise<Table<Row>>;
  getMonthlyTable<Row extends DatedRow, Summary>(
    definition: MonthlyTableDefinition<Row, Summary>,
  ): MonthlyTable<Row, Summary>;
  getSummary<Row, Summary>(definition: SummarizedDefinition<Row, Summary>): TotalSummary<Summary>;
  /** Resolves when every earlier change is durable. If it rejects, the changes stay queued. */
  flush(): Promise<void>;
  saveStatus: StoreApi<SaveStatus>;
}

function createStorage(context: StorageContext): Storage {
  const { launchStore, loadStore, saveQueue } = context;
  const instances = new Map<string, unknown>();

  function getInstance<Instance>(key: string, createInstance: () => Instance): Instance {
    if (!instances.has(key)) instances.set(key, createInstance());
    return instances.get(key) as Instance;
  }

  function createTotalSummary<Row, Summary>(
    definition: SummarizedDefinition<Row, Summary>,
  ): TotalSummary<Summary> {
    const { name, summarizer } = definition;
    if (summarizer === undefined) throw new Error(`Table "${name}" has no summarizer`);
    const totals = createTotals(launchStore, summarizer);
    if (totals.isInvalid(name)) {
      // Loading a table recomputes its summary. If that fails, the next load does it.
      void Promise.allSettled([
        definition.kind === 'monthly'
          ? storage.getMonthlyTable(definition).loadYearSummaries()
          : storage.loadTable(definition),
      ]);
    }
    return {
      get: () => totals.get(name) ?? null,
      subscribe: createSubscribe(launchStore, TOTALS_TABLE),
    };
  }

  const getDocument: Storage['getDocument'] = (definition) =>
    getInstance(definition.name, () => createDocument(launchStore, definition));

  const storage: Storage = {
    settings: getDocument(settingsDocument),
    getDocument,
    getLaunchTable: (definition) =>
      getInstance(definition.name, () => createTable(launchStore, launchStore, definition)),
    async loadTable(definition) {
      const store = await loadStore(definition.name);
      return getInstance(definition.name, () => createTable(store, launchStore, definition));
    },
    getMonthlyTable: (definition) =>
      getInstance(definition.name, () => createMonthlyTable(context, definition)),
    getSummary: (definition) =>
      getInstance(`${TOTALS_TABLE}/${definition.name}`, () => createTotalSummary(definition)),
    flush: saveQueue.flush,
    saveStatus: saveQueue.status,
  };
  return storage;
}

/** Loads only the launch store. Rejects, having written nothing, if it is unreadable or newer. */
export async function openStorage(database: Database): Promise<Storage> {
  const saveQueue = createSaveQueue(database);
  const loadStore = createStoreLoader(database, saveQueue);
  const launchStore = await loadStore('launch');
  applyFormatVersion(launchStore);
  return createStorage({ launchStore, loadStore, saveQueue });
}
