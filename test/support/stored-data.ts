import { createStore, type Store } from 'tinybase/store';

import { openStorage } from '../../src/storage/storage';
import { createFakeDatabase } from '../stand-ins/fake-database';

type FakeDatabase = ReturnType<typeof createFakeDatabase>;

/** Opens a copy of what is durable in `database`, as the launch after a kill would. */
export function reopenStorage(database: FakeDatabase) {
  return openStorage(createFakeDatabase(database.takeSnapshot()));
}

/** Changes a saved store directly, without validation. */
export function editStore(database: FakeDatabase, name: string, edit: (store: Store) => unknown) {
  const store = createStore().setJson(database.entries.get(name) ?? '[{},{}]');
  edit(store);
  database.entries.set(name, store.getJson());
}
