import type { Database } from '../../src/ports/database';

declare global {
  var pendingDatabaseCallCount: number;
}

async function countCall<Result>(call: Promise<Result>): Promise<Result> {
  globalThis.pendingDatabaseCallCount++;
  try {
    return await call;
  } finally {
    globalThis.pendingDatabaseCallCount--;
  }
}

/** Counts unfinished reads and writes, so that a test can wait until its changes are durable. */
export function observeDatabase(database: Database): Database {
  globalThis.pendingDatabaseCallCount = 0;
  return {
    ...database,
    read: (name) => countCall(database.read(name)),
    write: (entries) => countCall(database.write(entries)),
  };
}
