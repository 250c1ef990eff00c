import fc from 'fast-check';

import { createFakeDatabase } from '../../test/stand-ins/fake-database';
import { buildLongTone, buildPitchMatch } from '../../test/support/result-builders';
import { editStore, reopenStorage } from '../../test/support/stored-data';
import { summarizeRows } from '../core/model/summarizer';
import { longToneResultsTable, pitchMatchResultsTable } from './results';
import { openStorage } from './storage';

const OLD_BEST = buildLongTone('2025-03-01T10:00:00.000+01:00', { durationSec: 14 });
const BEST = buildLongTone('2027-01-02T10:00:00.000+01:00', { durationSec: 20 });
const LATEST = buildLongTone('2027-01-31T23:30:00.000-08:00', { durationSec: 9 });

/** Returns storage that has just been launched on a database that holds `results`. */
async function launchWithResults(...results) {
  const database = createFakeDatabase();
  const firstStorage = await openStorage(database);
  for (const result of results) firstStorage.getMonthlyTable(longToneResultsTable).putRow(result);
  await firstStorage.flush();
  const storage = await openStorage(database);
  return { database, storage, table: storage.getMonthlyTable(longToneResultsTable) };
}

async function readDurableJanuary(database) {
  return (await reopenStorage(database)).getMonthlyTable(longToneResultsTable).loadRows('2027-01');
}

beforeEach(() => jest.useFakeTimers());

it('lists rows oldest first, in the month of their local date', async () => {
  const { table } = await launchWithResults(LATEST, OLD_BEST, BEST);
  expect(await table.loadRows('2027-01')).toEqual([BEST, LATEST]);
});

it('keeps both the stored rows and a row that is written while they load', async () => {
  const { database, storage, table } = await launchWithResults(BEST);
  const { read } = database;
  jest.spyOn(database, 'read').mockImplementationOnce((name) => {
    table.putRow(LATEST);
    return read(name);
  });
  await table.loadRows('2027-01');
  await storage.flush();
  expect(await readDurableJanuary(database)).toEqual([BEST, LATEST]);
});

it('holds a row until its month can be read', async () => {
  const { database, storage, table } = await launchWithResults(BEST);
  database.faults.failReads = true;
  table.putRow(LATEST);
  await expect(storage.flush()).rejects.toThrow('Simulated');
  expect(await readDurableJanuary(database)).toEqual([BEST]);
  database.faults.failReads = false;
  await jest.advanceTimersByTimeAsync(5000);
  expect(await readDurableJanuary(database)).toEqual([BEST, LATEST]);
});

it('saves other changes while one month cannot be read', async () => {
  const { database, storage, table } = await launchWithResults(OLD_BEST);
  const { read } = database;
  jest
    .spyOn(database, 'read')
    .mockImplementation((name) =>
      name.endsWith('2025-03') ? Promise.reject(new Error('I/O error')) : read(name),
    );
  table.deleteRow(OLD_BEST);
  table.putRow(BEST);
  await expect(storage.flush()).rejects.toThrow('I/O error');
  expect(await readDurableJanuary(database)).toEqual([BEST]);
});

it('saves a row in a month whose entry is damaged', async () => {
  const { database, storage, table } = await launchWithResults(BEST);
  database.entries.set('long-tone-results/2027-01', '[{"trunc');
  table.putRow(LATEST);
  await storage.flush();
  expect(await readDurableJanuary(database)).toEqual([LATEST]);
});

it.each(['launch', 'long-tone-results', 'long-tone-results/2027'])(
  'counts every row in the total after the entry "%s" is damaged',
  async (storeName) => {
    const { database } = await launchWithResults(OLD_BEST, BEST);
    database.entries.set(storeName, '[{"trunc');
    const storage = await openStorage(database);
    const juneResult = buildLongTone('2027-06-01T10:00:00.000+01:00', { durationSec: 5 });
    storage.getMonthlyTable(longToneResultsTable).putRow(juneResult);
    await storage.flush();
    expect(storage.getSummary(longToneResultsTable).get()).toEqual(
      summarizeRows([OLD_BEST, BEST, juneResult], longToneResultsTable.summarizer),
    );
  },
);

it('restores the previous best when the best is deleted', async () => {
  const { storage, table } = await launchWithResults(OLD_BEST, BEST, LATEST);
  table.deleteRow(BEST);
  await storage.flush();
  expect(storage.getSummary(longToneResultsTable).get().longest).toEqual(OLD_BEST);
});

it('reads no other month to save a row', async () => {
  const { database, storage, table } = await launchWithResults(OLD_BEST);
  const read = jest.spyOn(database, 'read');
  table.putRow(BEST);
  await storage.flush();
  expect(read.mock.calls.flat()).toEqual([
    'long-tone-results/2027-01',
    'long-tone-results/2027',
    'long-tone-results',
  ]);
});

it('recomputes invalid summaries from the rows', async () => {
  const { database } = await launchWithResults(OLD_BEST, LATEST);
  for (const [name, tableId, id] of [
    ['launch', 'summaries', 'long-tone-results'],
    ['long-tone-results', 'years', '2025'],
    ['long-tone-results/2025', 'months', '2025-03'],
  ]) {
    editStore(database, name, (store) => store.setCell(tableId, id, 'json', '{}'));
  }
  const summary = (await reopenStorage(database)).getSummary(longToneResultsTable);
  await jest.advanceTimersByTimeAsync(0);
  expect(summary.get()).toMatchObject({ longest: OLD_BEST, resultCount: 2 });
});

it('summarizes the last ten Pitch Match attempts across months', async () => {
  const { storage } = await launchWithResults();
  for (let index = 0; index < 12; index++) {
    const date = new Date(Date.UTC(2026, 11, 26 + index)).toISOString();
    const attempt = buildPitchMatch(date, { success: index > 2 });
    storage.getMonthlyTable(pitchMatchResultsTable).putRow(attempt);
  }
  await storage.flush();
  expect(storage.getSummary(pitchMatchResultsTable).get().successes).toEqual([
    false,
    ...Array(9).fill(true),
  ]);
});

it('keeps the total equal to the rows through any puts, deletes and faults', async () => {
  const step = fc.record({
    index: fc.integer({ min: 0, max: 7 }),
    durationSec: fc.option(fc.integer({ min: 1, max: 30 }), { freq: 3 }),
    faults: fc.record({ failReads: fc.boolean(), failWrites: fc.boolean() }),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 20 }), async (steps) => {
    const { database, storage, table } = await launchWithResults();
    const expectedRows = [];
    for (const { index, durationSec, faults } of steps) {
      const date = new Date(Date.UTC(2026, 10, 1 + index * 16)).toISOString();
      // No notes, because their floating-point sums depend on the order of merging.
      expectedRows[index] =
        durationSec === null ? null : buildLongTone(date, { durationSec, notes: [] });
      Object.assign(database.faults, faults);
      if (durationSec === null) table.deleteRow(buildLongTone(date));
      else table.putRow(expectedRows[index]);
      await Promise.allSettled([storage.flush()]);
    }
    Object.assign(database.faults, { failReads: false, failWrites: false });
    await storage.flush();
    expect((await reopenStorage(database)).getSummary(longToneResultsTable).get()).toEqual(
      summarizeRows(expectedRows.filter(Boolean), longToneResultsTable.summarizer),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});
