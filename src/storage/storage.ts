import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '../core/model/settings';
import { summarizeRows } from '../core/model/summarizer';
import type { Database } from '../ports/database';
import { createDocument, type DocumentDefinition, type StoredDocument } from './document';
import { applyFormatVersion } from './format-version';
import {
  createMonthlyTable,
  type MonthlyTable,
  type MonthlyTableDefinition,
} from './monthly-table';
import { createPartitions, type DatedRow } from './partitions';
import { createSaveQueue, type SaveStatus } from './save-queue';
import { settingsDocument } from './settings';
import { createStoreLoader } from './store-loader';
import { createTable, type Table, type TableDefinition } from './table';
import { createTotalSummary, type TotalSummary, type WritableTotalSummary } from './total-summary';

export const LAUNCH_STORE_NAME = 'launch';

export type SummarizedDefinition<Row, Summary> =
  TableDefinition<Row, Summary> | MonthlyTableDefinition<Row & DatedRow, Summary>;

/** Every change is saved automatically, and a failed save is retried until it succeeds. */
export interface Storage {
  settings: StoredDocument<Settings>;
  getDocument<Value extends object>(definition: DocumentDefinition<Value>): StoredDocument<Value>;
  /** Rejects if the store cannot be read. The next call tries again. */
  loadTable<Row, Summary>(definition: TableDefinition<Row, Summary>): Promise<Table<Row>>;
  getMonthlyTable<Row extends DatedRow, Summary>(
    definition: MonthlyTableDefinition<Row, Summary>,
  ): MonthlyTable<Row, Summary>;
  getSummary<Row, Summary>(definition: SummarizedDefinition<Row, Summary>): TotalSummary<Summary>;
  /** Resolves when every earlier change is durable. If it rejects, the changes stay queued. */
  flush(): Promise<void>;
  saveStatus: StoreApi<SaveStatus>;
  /** The stores whose damaged entries were replaced since launch. */
  damageStatus: StoreApi<{ storeNames: string[] }>;
}

/** Returns a function that creates one instance for each name. */
function createInstanceCache(): <Instance>(name: string, create: () => Instance) => Instance {
  const instances = new Map();
  return (name, create) => {
    if (!instances.has(name)) instances.set(name, create());
    return instances.get(name);
  };
}

/** Loads only the launch store. A failed read or a newer format rejects, with nothing written. */
export async function openStorage(database: Database): Promise<Storage> {
  const saveQueue = createSaveQueue(database);
  const damageStatus = createStore(() => ({ storeNames: [] as string[] }));
  const loadStore = createStoreLoader(database, saveQueue, (storeName) =>
    damageStatus.setState(({ storeNames }) => ({ storeNames: [...storeNames, storeName] })),
  );
  const launchStore = await loadStore(LAUNCH_STORE_NAME);
  applyFormatVersion(launchStore);
  const getInstance = createInstanceCache();

  function getTotal<Row, Summary>({
    name,
    summarizer,
  }: SummarizedDefinition<Row, Summary>): WritableTotalSummary<Summary> {
    if (summarizer === undefined) throw new Error(`Table "${name}" has no summarizer`);
    return getInstance(`${name}/total`, () =>
      createTotalSummary(launchStore, name, summarizer.schema),
    );
  }

  const getDocument: Storage['getDocument'] = (definition) =>
    getInstance(definition.name, () => createDocument(launchStore, definition));

  const loadTable: Storage['loadTable'] = async (definition) => {
    const { name, summarizer } = definition;
    const store = await loadStore(name);
    return getInstance(name, () => {
      const table = createTable(store, definition);
      if (summarizer === undefined) return table;
      const updateTotal = (): void =>
        getTotal(definition).set(summarizeRows(table.getRows(), summarizer));
      table.subscribe(updateTotal);
      updateTotal();
      return table;
    });
  };

  const getMonthlyTable: Storage['getMonthlyTable'] = (definition) =>
    getInstance(definition.name, () => {
      const partitions = createPartitions(
        { database, loadStore },
        getTotal(definition),
        definition,
      );
      return createMonthlyTable(saveQueue, partitions, definition);
    });

  return {
    settings: getDocument(settingsDocument),
    getDocument,
    loadTable,
    getMonthlyTable,
    getSummary(definition) {
      const total = getTotal(definition);
      if (total.isInvalid()) {
        // Loading a table recomputes its summary. If this load fails, the next one does it.
        void Promise.allSettled([
          definition.kind === 'monthly'
            ? getMonthlyTable(definition).loadYearSummaries()
            : loadTable(definition),
        ]);
      }
      return total;
    },
    flush: saveQueue.flush,
    saveStatus: saveQueue.status,
    damageStatus,
  };
}
