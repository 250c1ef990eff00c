import type { Database } from '../../ports/database';

export function createDatabase(): Database {
  return {};
}
