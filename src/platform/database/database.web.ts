import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

import { InsecureContextError } from '../../core/errors/insecure-context-error';
import type { Database } from '../../ports/database';

const DATABASE_NAME = 'vocal-pitch-practice';

interface Schema extends DBSchema {
  stores: { key: string; value: string };
}

/** The browser releases the lock when the tab closes, reloads or crashes. */
function holdTabLock(onBlocked: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    function holdLock(): Promise<never> {
      resolve();
      return new Promise(() => undefined);
    }
    navigator.locks
      .request(DATABASE_NAME, { ifAvailable: true }, (lock) => {
        if (lock !== null) return holdLock();
        onBlocked();
        return navigator.locks.request(DATABASE_NAME, holdLock);
      })
      .catch(reject);
  });
}

function openConnection(): Promise<IDBPDatabase<Schema>> {
  return openDB<Schema>(DATABASE_NAME, 1, {
    upgrade: (connection) => void connection.createObjectStore('stores'),
  });
}

export function createDatabase(): Database {
  let connectionRequest: Promise<IDBPDatabase<Schema>> | null = null;
  let tabLock: Promise<void> | null = null;

  /** Reconnects after any failure, because Safari closes a hidden tab's connection. */
  async function runWithConnection<Result>(
    operation: (connection: IDBPDatabase<Schema>) => Promise<Result>,
  ): Promise<Result> {
    try {
      connectionRequest ??= openConnection();
      return await operation(await connectionRequest);
    } catch (error) {
      connectionRequest = null;
      throw error;
    }
  }

  return {
    async acquireLock(onBlocked) {
      if (!('locks' in navigator)) throw new InsecureContextError('navigator.locks');
      tabLock ??= holdTabLock(onBlocked);
      await tabLock;
    },
    read: (name) =>
      runWithConnection(async (connection) => (await connection.get('stores', name)) ?? null),
    listNames: () => runWithConnection((connection) => connection.getAllKeys('stores')),
    write: (entries) =>
      runWithConnection(async (connection) => {
        const transaction = connection.transaction('stores', 'readwrite', { durability: 'strict' });
        const requests = [...entries].map(([name, json]) => transaction.store.put(json, name));
        // An automatic commit waits for the page, so closing the tab would abort the write.
        transaction.commit();
        await Promise.all([...requests, transaction.done]);
      }),
  };
}
