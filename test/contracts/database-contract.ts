import type { Database } from '../../src/ports/database';

interface DatabaseDevice {
  /** Each call simulates one launch on the same device. */
  createDatabase(): Database;
  /** Makes a write fail when it reaches the entry called `name`. Returns the undo function. */
  failWriteOf(name: string): () => void;
}

const toEntries = (record: Record<string, string>) => new Map(Object.entries(record));

export function describeDatabaseContract(title: string, createDevice: () => DatabaseDevice) {
  describe(`Database contract: ${title}`, () => {
    let device: DatabaseDevice;
    let database: Database;

    beforeEach(() => {
      device = createDevice();
      database = device.createDatabase();
    });

    it('reads null for a name that was never written', async () => {
      expect(await database.read('launch')).toBeNull();
    });

    it('keeps every written entry for the next launch', async () => {
      await database.write(toEntries({ a: '1', 'b/2027-01': '2' }));
      const relaunched = device.createDatabase();
      expect([await relaunched.read('a'), await relaunched.read('b/2027-01')]).toEqual(['1', '2']);
    });

    it('lists the name of every entry', async () => {
      await database.write(toEntries({ 'b/2027-01': '2', a: '1' }));
      expect([...(await database.listNames())].sort()).toEqual(['a', 'b/2027-01']);
    });

    it('replaces only the entries that a write names', async () => {
      await database.write(toEntries({ a: '1', b: '2' }));
      await database.write(toEntries({ a: '3' }));
      expect([await database.read('a'), await database.read('b')]).toEqual(['3', '2']);
    });

    it('keeps a megabyte of any text exactly', async () => {
      const text = `\uFFFD Étude 🎤 שיר '); "?" \\`.repeat(40_000);
      await database.write(toEntries({ a: text }));
      expect((await database.read('a')) === text).toBe(true);
    });

    it('rejects a write that fails part-way, and stores none of it', async () => {
      await database.write(toEntries({ a: '1' }));
      const undoFault = device.failWriteOf('b');
      await expect(database.write(toEntries({ a: '2', b: '3' }))).rejects.toBeDefined();
      undoFault();
      expect([await database.read('a'), await database.read('b')]).toEqual(['1', null]);
    });

    it('writes again after a failure', async () => {
      await database.write(toEntries({ a: '1' }));
      const undoFault = device.failWriteOf('a');
      await Promise.allSettled([database.write(toEntries({ a: '2' }))]);
      undoFault();
      await database.write(toEntries({ a: '3' }));
      expect(await database.read('a')).toBe('3');
    });
  });
}
