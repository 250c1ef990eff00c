import { dirname } from 'node:path/posix';

import { describeDatabaseContract } from '../../../test/contracts/database-contract';
import { ExpoSQLite, sqliteFiles } from '../../../test/native/expo-sqlite';
import { phoneDisk } from '../../../test/native/phone-disk';
import { createDatabase } from './database';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/native/react-native-fs'),
);
jest.mock(
  '../../../node_modules/expo-sqlite/build/ExpoSQLite',
  () => jest.requireActual('../../../test/native/expo-sqlite').ExpoSQLite,
);
// In development builds expo-sqlite also connects to the bundler's inspector.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener: jest.fn() }),
}));

beforeEach(() => sqliteFiles.clear());

describeDatabaseContract('SQLite', () => ({
  createDatabase,
  failWriteOf(name) {
    const [file] = sqliteFiles.values();
    file.run(`CREATE TRIGGER fault BEFORE INSERT ON stores WHEN NEW.name = '${name}'
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
    return () => file.run('DROP TRIGGER fault');
  },
}));

it('keeps the database file in a directory that is excluded from backups', async () => {
  await createDatabase().read('launch');
  const [path] = sqliteFiles.keys();
  expect(phoneDisk.directoriesExcludedFromBackup).toContain(dirname(path));
});

it.each([
  ['keeps its connection after a failed statement', 'prepareAsync', 1],
  ['connects again after a failed opening', 'execAsync', 2],
])('%s', async (_, failingMethod, expectedConnectionCount) => {
  const { prototype } = ExpoSQLite.NativeDatabase;
  const initAsync = jest.spyOn(prototype, 'initAsync').mockClear();
  jest.spyOn(prototype, failingMethod).mockRejectedValueOnce(new Error('disk I/O error'));
  const database = createDatabase();
  await expect(database.read('launch')).rejects.toThrow('disk I/O error');
  await database.read('launch');
  expect(initAsync).toHaveBeenCalledTimes(expectedConnectionCount);
});
