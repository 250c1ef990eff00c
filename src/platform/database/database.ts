import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database } from '../../ports/database';
import { prepareAppDirectory } from '../files/app-directory';
import { createConnectionRunner } from './connection-runner';

async function openConnection(): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync('stores.db', {}, await prepareAppDirectory());
  await connection.execAsync(
    'CREATE TABLE IF NOT EXISTS stores (name TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL)',
  );
  return connection;
}

export function createDatabase(): Database {
  const runWithConnection = createConnectionRunner(openConnection);
  return {
    // A phone runs one instance of the app.
    acquireLock: () => Promise.resolve(),
    async read(name) {
      const row = await runWithConnection((connection) =>
        connection.getFirstAsync<{ json: string }>('SELECT json FROM stores WHERE name = ?', name),
      );
      return row?.json ?? null;
    },
    async write(entries) {
      // One statement is one transaction.
      const placeholders = [...entries].map(() => '(?, ?)').join(', ');
      const statement = `INSERT OR REPLACE INTO stores (name, json) VALUES ${placeholders}`;
      await runWithConnection((connection) => connection.runAsync(statement, [...entries].flat()));
    },
  };
}
