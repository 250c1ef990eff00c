import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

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

/** Opens a connection for each operation, because Safari closes idle ones in the background. */
async function runWithConnection<Result>(
  operation: (connection: IDBPDatabase<Schema>) => Promise<Result>,
): Promise<Result> {
  const connection = await openDB<Schema>(DATABASE_NAME, 1, {
    upgrade: (database) => void database.createObjectStore('stores'),
  });
  try {
    return await operation(connection);
  } finally {
    connection.close();
  }
}

export function createDatabase(): Database {
  let hasLock = false;
  return {
    async acquireLock(onBlocked) {
      if (!hasLock) await holdTabLock(onBlocked);
      hasLock = true;
    },
    read: (name) =>
      runWithConnection(async (connection) => (await connection.get('stores', name)) ?? null),
    write: (entries) =>
      runWithConnection(async (connection) => {
        const { store, done } = connection.transaction('stores', 'readwrite', {
          durability: 'strict',
        });
        await Promise.all([done, ...[...entries].map(([name, json]) => store.put(json, name))]);
      }),
  };
}
