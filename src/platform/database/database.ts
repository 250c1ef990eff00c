import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database } from '../../ports/database';
import { prepareAppDirectory } from '../files/app-directory';

async function openConnection(): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync('stores.db', {}, await prepareAppDirectory());
  await connection.execAsync(
    'CREATE TABLE IF NOT EXISTS stores (name TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL)',
  );
  return connection;
}

export function createDatabase(): Database {
  let opening: Promise<SQLiteDatabase> | null = null;

  function getConnection(): Promise<SQLiteDatabase> {
    opening ??= openConnection().catch((error: unknown) => {
      opening = null;
      throw error;
    });
    return opening;
  }

  return {
    // A phone runs one instance of the app.
    acquireLock: () => Promise.resolve(),
    async read(name) {
      const connection = await getConnection();
      const row = await connection.getFirstAsync<{ json: string }>(
        'SELECT json FROM stores WHERE name = ?',
        name,
      );
      return row?.json ?? null;
    },
    async write(entries) {
      const connection = await getConnection();
      // One statement is one transaction.
      const placeholders = [...entries].map(() => '(?, ?)').join(', ');
      await connection.runAsync(
        `INSERT OR REPLACE INTO stores (name, json) VALUES ${placeholders}`,
        [...entries].flat(),
      );
    },
  };
}
