import type { Database } from '../ports/database';

export interface Storage {
  database: Database;
}

export async function openStorage(database: Database): Promise<Storage> {
  return { database };
}
