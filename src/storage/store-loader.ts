import { createStore, type Store } from 'tinybase/store';
import * as v from 'valibot';

import type { Database } from '../ports/database';
import { INCOMPLETE_FLAG } from './collection';
import type { SaveQueue } from './save-queue';

export type StoreLoader = (storeName: string) => Promise<Store>;

const EMPTY_STORE_JSON = '[{},{}]';

// tinybase's setJson ignores malformed text, and the next save would then erase the store.
const contentSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.strictTuple([v.record(v.string(), v.any()), v.record(v.string(), v.any())]),
);

/**
 * A store is available only after a successful read, so a failed load cannot lead to a save.
 * An entry that is read but cannot be parsed is replaced, and reported to `onDamage`.
 */
export function createStoreLoader(
  database: Database,
  saveQueue: SaveQueue,
  onDamage: (storeName: string) => void,
): StoreLoader {
  const loads = new Map<string, Promise<Store>>();

  /** Saves a copy of `damagedText` and an empty store in one transaction. */
  async function replaceDamagedEntry(storeName: string, damagedText: string): Promise<Store> {
    const copyPrefix = `damaged/${storeName}#`;
    const copyNames = (await database.listNames()).filter((name) => name.startsWith(copyPrefix));
    const store = createStore().setValue(INCOMPLETE_FLAG, true);
    saveQueue.markDirty(`${copyPrefix}${copyNames.length + 1}`, { getJson: () => damagedText });
    saveQueue.markDirty(storeName, store);
    onDamage(storeName);
    return store;
  }

  async function readStore(storeName: string): Promise<Store> {
    const json = (await database.read(storeName)) ?? EMPTY_STORE_JSON;
    const content = v.safeParse(contentSchema, json);
    const store = content.success
      ? createStore().setContent(content.output)
      : await replaceDamagedEntry(storeName, json);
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
