import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database } from '../../ports/database';
import { prepareAppDirectory } from '../files/app-directory';

async function openConnection(): Promise<SQLiteDatabase> {
  const directory = await prepareAppDirectory();
  // Android closes a shared native connection when any of its handles is garbage-collected.
  const connection = await openDatabaseAsync('stores.db', { useNewConnection: true }, directory);
  await connection.execAsync(
    'CREATE TABLE IF NOT EXISTS stores (name TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL)',
  );
  return connection;
}

export function createDatabase(): Database {
  let connectionRequest: Promise<SQLiteDatabase> | null = null;

  function getConnection(): Promise<SQLiteDatabase> {
    connectionRequest ??= openConnection().catch((error: unknown) => {
      connectionRequest = null;
      throw error;
    });
    return connectionRequest;
  }

  return {
    // A phone runs one instance of the app.
    acquireLock: () => Promise.resolve(),
    async read(name) {
      const connection = await getConnection();
      const statement = 'SELECT json FROM stores WHERE name = ?';
      const row = await connection.getFirstAsync<{ json: string }>(statement, name);
      return row?.json ?? null;
    },
    async listNames() {
      const connection = await getConnection();
      const rows = await connection.getAllAsync<{ name: string }>('SELECT name FROM stores');
      return rows.map(({ name }) => name);
    },
    async write(entries) {
      const connection = await getConnection();
      // One statement is one transaction.
      const placeholders = [...entries].map(() => '(?, ?)').join(', ');
      const statement = `INSERT OR REPLACE INTO stores (name, json) VALUES ${placeholders}`;
      await connection.runAsync(statement, [...entries].flat());
    },
  };
}
