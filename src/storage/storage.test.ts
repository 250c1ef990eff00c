import * as v from 'valibot';

import { createFakeDatabase } from '../../test/stand-ins/fake-database';
import { editStore, reopenStorage } from '../../test/support/stored-data';
import { DEFAULT_SETTINGS } from '../core/model/settings';
import { rowCountSummarizer } from '../core/model/summarizer';
import { NewerFormatError } from './format-version';
import { openStorage } from './storage';
import { defineTable } from './table';

const songsTable = defineTable({
  name: 'songs',
  schema: v.object({ id: v.string(), name: v.string(), notes: v.nullable(v.array(v.number())) }),
  getId: (row) => row.id,
  summarizer: rowCountSummarizer,
});
const ARIA = { id: 'a', name: 'Aria', notes: [60, 64] };
const BALLAD = { id: 'b', name: 'Ballad', notes: null };

async function openWithSongs(...songs) {
  const database = createFakeDatabase();
  const storage = await openStorage(database);
  const table = await storage.loadTable(songsTable);
  songs.forEach(table.putRow);
  await storage.flush();
  return { database, storage, table };
}

async function readDurableSongs(database) {
  return (await (await reopenStorage(database)).loadTable(songsTable)).getRows();
}

beforeEach(() => jest.useFakeTimers());

describe('opening', () => {
  it('gives the default settings at first launch', async () => {
    expect((await openStorage(createFakeDatabase())).settings.get()).toEqual(DEFAULT_SETTINGS);
  });

  it('reads only the launch store and writes nothing', async () => {
    const { database } = await openWithSongs(ARIA);
    const read = jest.spyOn(database, 'read');
    const write = jest.spyOn(database, 'write');
    const storage = await openStorage(database);
    await storage.flush();
    expect(storage.getSummary(songsTable).get()).toBe(1);
    expect(read.mock.calls).toEqual([['launch']]);
    expect(write).not.toHaveBeenCalled();
  });

  it.each([
    ['the read fails', (database) => (database.faults.failReads = true), 'Simulated'],
    [
      'the format is newer',
      (database) => editStore(database, 'launch', (store) => store.setValue('formatVersion', 99)),
      NewerFormatError,
    ],
  ])('rejects and leaves the data untouched when %s', async (_title, addFault, expectedError) => {
    const { database } = await openWithSongs(ARIA);
    addFault(database);
    const snapshot = database.takeSnapshot();
    await expect(openStorage(database)).rejects.toThrow(expectedError);
    await jest.runAllTimersAsync();
    expect(database.takeSnapshot()).toEqual(snapshot);
  });

  it('loads a table whole after a failed load', async () => {
    const { database } = await openWithSongs(ARIA);
    const storage = await openStorage(database);
    database.faults.failReads = true;
    await expect(storage.loadTable(songsTable)).rejects.toThrow('Simulated');
    await storage.flush();
    database.faults.failReads = false;
    expect((await storage.loadTable(songsTable)).getRows()).toEqual([ARIA]);
  });
});

describe('a damaged entry', () => {
  async function loadDamagedSongs(database, damagedText = '[{"so') {
    database.entries.set('songs', damagedText);
    const storage = await openStorage(database);
    const table = await storage.loadTable(songsTable);
    await jest.advanceTimersByTimeAsync(0);
    return { storage, table };
  }

  it.each(['[{"so', '', '\uFFFD\0', '{"songs":[]}'])('is kept exactly: %j', async (damagedText) => {
    const database = createFakeDatabase();
    await loadDamagedSongs(database, damagedText);
    expect(database.entries.get('damaged/songs#1')).toBe(damagedText);
  });

  it('does not replace the copy of an earlier one', async () => {
    const database = createFakeDatabase();
    await loadDamagedSongs(database, 'first');
    await loadDamagedSongs(database, 'second');
    expect(database.takeSnapshot()).toMatchObject({
      'damaged/songs#1': 'first',
      'damaged/songs#2': 'second',
    });
  });

  it('is copied in the transaction that replaces it', async () => {
    const { database } = await openWithSongs();
    const write = jest.spyOn(database, 'write');
    await loadDamagedSongs(database);
    expect([...write.mock.calls[0][0].keys()]).toEqual(['damaged/songs#1', 'songs']);
  });

  it('does not block new rows', async () => {
    const database = createFakeDatabase();
    const { storage, table } = await loadDamagedSongs(database);
    table.putRow(BALLAD);
    await storage.flush();
    expect(await readDurableSongs(database)).toEqual([BALLAD]);
  });

  it('is not reported for a read that failed', async () => {
    const { database } = await openWithSongs(ARIA);
    const storage = await openStorage(database);
    database.faults.failReads = true;
    await expect(storage.loadTable(songsTable)).rejects.toThrow('Simulated');
    expect(storage.damageStatus.getState().storeNames).toEqual([]);
  });

  it('of the launch store has its summaries recomputed, even by a later launch', async () => {
    const { database } = await openWithSongs(ARIA, BALLAD);
    database.entries.set('launch', '[{"se');
    await (await openStorage(database)).flush();
    const summary = (await reopenStorage(database)).getSummary(songsTable);
    await jest.advanceTimersByTimeAsync(0);
    expect(summary.get()).toBe(2);
  });
});

describe('saving', () => {
  it('saves a change at once, with no delay in which an exit could drop it', async () => {
    const { database, table } = await openWithSongs();
    table.putRow(ARIA);
    await jest.advanceTimersByTimeAsync(0);
    expect(await readDurableSongs(database)).toEqual([ARIA]);
  });

  it('saves a row and its summary in one transaction', async () => {
    const { database, storage, table } = await openWithSongs();
    const write = jest.spyOn(database, 'write');
    table.putRow(ARIA);
    await storage.flush();
    expect(write.mock.calls.map(([entries]) => [...entries.keys()])).toEqual([['songs', 'launch']]);
  });

  it('saves a change that was made during a save', async () => {
    const { database, table } = await openWithSongs();
    const { write } = database;
    jest.spyOn(database, 'write').mockImplementationOnce((entries) => {
      table.putRow(BALLAD);
      return write(entries);
    });
    table.putRow(ARIA);
    await jest.advanceTimersByTimeAsync(0);
    expect(await readDurableSongs(database)).toEqual([ARIA, BALLAD]);
  });

  it('reports a failed save', async () => {
    const { database, storage, table } = await openWithSongs();
    database.faults.failWrites = true;
    table.putRow(ARIA);
    await expect(storage.flush()).rejects.toThrow('Simulated');
    expect(storage.saveStatus.getState().hasFailed).toBe(true);
  });

  it('retries a failed save until it succeeds', async () => {
    const { database, storage, table } = await openWithSongs();
    database.faults.failWrites = true;
    table.putRow(ARIA);
    await jest.advanceTimersByTimeAsync(60_000);
    database.faults.failWrites = false;
    await jest.advanceTimersByTimeAsync(5000);
    expect(await readDurableSongs(database)).toEqual([ARIA]);
    expect(storage.saveStatus.getState().hasFailed).toBe(false);
  });

  it('keeps a write that a subscriber makes', async () => {
    const { storage } = await openWithSongs();
    storage.settings.subscribe(() => storage.settings.update({ theme: 'dark' }));
    storage.settings.update({ a4Hz: 442 });
    expect(storage.settings.get()).toMatchObject({ a4Hz: 442, theme: 'dark' });
  });
});

describe('rows', () => {
  it('keeps null, arrays and text that starts with U+FFFD', async () => {
    const songs = [{ ...ARIA, name: '\uFFFDtude' }, BALLAD];
    expect(await readDurableSongs((await openWithSongs(...songs)).database)).toEqual(songs);
  });

  it.each([NaN, Infinity])('refuses %p and keeps the stored row', async (number) => {
    const { table } = await openWithSongs(ARIA);
    expect(() => table.updateRow('a', { notes: [number] })).toThrow('Invalid type');
    expect(table.getRows()).toEqual([ARIA]);
  });

  it('does not restore a deleted row on a late update', async () => {
    const { table } = await openWithSongs(ARIA);
    table.deleteRow('a');
    table.updateRow('a', { name: 'Air' });
    expect(table.getStoredIds()).toEqual([]);
  });

  it('omits only the invalid row', async () => {
    const { database } = await openWithSongs(ARIA, BALLAD);
    editStore(database, 'songs', (store) => store.setCell('songs', 'a', 'json', '{"name":7}'));
    expect(await readDurableSongs(database)).toEqual([BALLAD]);
  });

  it.each([
    ['an invalid row', (store) => store.setCell('songs', 'a', 'json', 'unreadable')],
    [
      'an invalid row that is replaced',
      (store) => store.setCell('songs', 'b', 'json', 'unreadable'),
    ],
    ['an unknown cell', (store) => store.setCell('songs', 'a', 'lyrics', 'unreadable')],
    ['an unknown table', (store) => store.setCell('albums', 'a', 'json', 'unreadable')],
  ])('keeps %s through a save', async (_title, addData) => {
    const { database } = await openWithSongs(ARIA);
    editStore(database, 'songs', addData);
    const storage = await openStorage(database);
    (await storage.loadTable(songsTable)).putRow(BALLAD);
    await storage.flush();
    expect(database.entries.get('songs')).toMatch(/Ballad/);
    expect(database.entries.get('songs')).toMatch(/unreadable/);
  });
});

describe('settings', () => {
  it('uses the default for an invalid field only', async () => {
    const { database, storage } = await openWithSongs();
    storage.settings.update({ a4Hz: 442, isPremium: true });
    await storage.flush();
    editStore(database, 'launch', (store) => store.setCell('settings', 'a4Hz', 'json', '9000'));
    const { settings } = await reopenStorage(database);
    expect(settings.get()).toEqual({ ...DEFAULT_SETTINGS, isPremium: true });
  });

  it('refuses the whole of an update that has an invalid field', async () => {
    const { storage } = await openWithSongs();
    expect(() => storage.settings.update({ a4Hz: 442, sensitivity: 2 })).toThrow('Invalid value');
    expect(storage.settings.get()).toEqual(DEFAULT_SETTINGS);
  });
});
