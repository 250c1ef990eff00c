import type { Store } from 'tinybase/store';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../ports/database';

const RETRY_INTERVAL_MS = 5000;

export interface SaveStatus {
  hasFailed: boolean;
}

type SerializableStore = Pick<Store, 'getJson'>;

/** Loads the stores that it needs, then changes them all in one synchronous step. */
type Change = () => Promise<void>;

export interface SaveQueue {
  status: StoreApi<SaveStatus>;
  markDirty(storeName: string, store: SerializableStore): void;
  /** Applies a store's changes in order. One that rejects stays queued and is retried. */
  enqueueChange(storeName: string, change: Change): void;
  /** Resolves when every earlier change is durable. Rejects if that attempt fails. */
  flush(): Promise<void>;
  /** Resolves when every earlier change has been attempted. */
  waitUntilSettled(): Promise<void>;
}

/**
 * Saves all dirty stores in one transaction. tinybase's persisters save one store each, so a kill
 * between two of them could leave a row and its summary in disagreement.
 */
export function createSaveQueue(database: Database): SaveQueue {
  const status = createStore<SaveStatus>(() => ({ hasFailed: false }));
  const dirtyStores = new Map<string, SerializableStore>();
  const changesByStore = new Map<string, Change[]>();
  let lastAttempt = Promise.resolve();
  let scheduledSave: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function applyChanges(changes: Change[]): Promise<void> {
    while (changes.length > 0) {
      await changes[0]();
      changes.shift();
    }
  }

  async function writeDirtyStores(): Promise<void> {
    const stores = [...dirtyStores];
    if (stores.length === 0) return;
    dirtyStores.clear();
    try {
      await database.write(new Map(stores.map(([name, store]) => [name, store.getJson()])));
    } catch (error) {
      for (const [name, store] of stores) dirtyStores.set(name, store);
      throw error;
    }
  }

  async function saveStores(): Promise<void> {
    scheduledSave = null;
    // A store that cannot load must not keep the others from being saved.
    const results = await Promise.allSettled([...changesByStore.values()].map(applyChanges));
    await writeDirtyStores();
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  function finishAttempt(hasFailed: boolean): void {
    clearTimeout(retryTimer);
    if (hasFailed) retryTimer = setTimeout(() => void flushQueue(), RETRY_INTERVAL_MS);
    status.setState({ hasFailed });
  }

  function flushQueue(): Promise<void> {
    if (scheduledSave === null) {
      scheduledSave = lastAttempt.then(saveStores);
      lastAttempt = scheduledSave.then(
        () => finishAttempt(false),
        () => finishAttempt(true),
      );
    }
    return scheduledSave;
  }

  return {
    status,
    markDirty(storeName, store) {
      dirtyStores.set(storeName, store);
      void flushQueue();
    },
    enqueueChange(storeName, change) {
      const changes = changesByStore.get(storeName) ?? [];
      changes.push(change);
      changesByStore.set(storeName, changes);
      void flushQueue();
    },
    flush: flushQueue,
    waitUntilSettled: () => lastAttempt,
  };
}
