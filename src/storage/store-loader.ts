import { createStore, type Store } from 'tinybase/store';
import * as v from 'valibot';

import type { Database } from '../ports/database';
import type { SaveQueue } from './save-queue';

export type StoreLoader = (storeName: string) => Promise<Store>;

// tinybase's setJson ignores malformed text, and the next save would then erase the store.
const contentSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.strictTuple([v.record(v.string(), v.any()), v.record(v.string(), v.any())]),
);

/** A store is available only after a successful read, so a failed load cannot lead to a save. */
export function createStoreLoader(database: Database, saveQueue: SaveQueue): StoreLoader {
  const loads = new Map<string, Promise<Store>>();

  async function readStore(storeName: string): Promise<Store> {
    const json = await database.read(storeName);
    const store = createStore();
    if (json !== null) store.setContent(v.parse(contentSchema, json));
    store.addTablesListener(() => saveQueue.markDirty(storeName, store));
    store.addValuesListener(() => saveQueue.markDirty(storeName, store));
    return store;
  }

  return (storeName) => {
    let load = loads.get(storeName);
    if (load === undefined) {
      load = readStore(storeName);
      loads.set(storeName, load);
      load.catch(() => loads.delete(storeName));
    }
    return load;
  };
}
