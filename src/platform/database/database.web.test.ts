import 'fake-indexeddb/auto';

import { describeDatabaseContract } from '../../../test/contracts/database-contract';
import { createFakeDatabase } from '../../../test/stand-ins/fake-database';
import { createDatabase } from './database.web';

describeDatabaseContract('IndexedDB', () => {
  globalThis.indexedDB = new IDBFactory();
  return {
    createDatabase,
    failWriteOf(name) {
      const { put } = IDBObjectStore.prototype;
      const spy = jest.spyOn(IDBObjectStore.prototype, 'put');
      spy.mockImplementation(function (value, key) {
        const request = put.call(this, value, key);
        // Adding a key that exists fails with a ConstraintError.
        return key === name ? this.add(value, key) : request;
      });
      return () => spy.mockRestore();
    },
  };
});

describeDatabaseContract('stand-in', () => {
  const database = createFakeDatabase();
  return {
    createDatabase: () => database,
    failWriteOf() {
      database.faults.failWrites = true;
      return () => (database.faults.failWrites = false);
    },
  };
});
