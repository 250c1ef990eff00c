import { createStore, type Store } from 'tinybase/store';

import { openStorage, type Storage } from '../../src/storage/storage';
import { createFakeDatabase } from '../stand-ins/fake-database';
import { createFakeServices } from '../stand-ins/fake-services';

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

/** Returns fake services whose database holds what `addData` writes. */
export async function createServicesWithData(addData: (storage: Storage) => unknown) {
  const services = createFakeServices();
  const storage = await openStorage(services.database);
  await addData(storage);
  await storage.flush();
  return services;
}
