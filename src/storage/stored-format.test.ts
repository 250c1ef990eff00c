import sample from '../../test/fixtures/stored-format-1.json';
import { createFakeDatabase } from '../../test/stand-ins/fake-database';
import {
  longToneSetupDocument,
  pitchMatchSetupDocument,
  scaleSetupDocument,
} from './exercise-setups';
import { pianoSetupDocument } from './piano-setup';
import { practiceDaysTable } from './practice-days';
import { progressionsTable } from './progressions';
import { recordingsTable } from './recordings';
import {
  longToneResultsTable,
  pitchMatchResultsTable,
  rangeResultsTable,
  scaleResultsTable,
  warmUpResultsTable,
} from './results';
import { settingsDocument } from './settings';
import { openStorage } from './storage';
import { tracksTable } from './tracks';
import { ownPatternsTable, warmUpSetupDocument } from './warm-ups';

// The sample is what users' devices hold. If a test here fails, change the code, never the sample.
describe('stored format 1', () => {
  const openSample = () => openStorage(createFakeDatabase(sample.entries));

  it.each([
    settingsDocument,
    longToneSetupDocument,
    pitchMatchSetupDocument,
    scaleSetupDocument,
    pianoSetupDocument,
    warmUpSetupDocument,
  ])('opens the $name document', async (definition) => {
    const document = (await openSample()).getDocument(definition);
    expect(document.get()).toMatchObject(sample.expected[definition.name]);
  });

  it.each([recordingsTable, tracksTable, progressionsTable, ownPatternsTable])(
    'opens the $name table',
    async (definition) => {
      const table = await (await openSample()).loadTable(definition);
      expect(table.getRows()).toMatchObject(sample.expected[definition.name]);
    },
  );

  it.each([
    practiceDaysTable,
    longToneResultsTable,
    rangeResultsTable,
    pitchMatchResultsTable,
    scaleResultsTable,
    warmUpResultsTable,
  ])('opens each month of the $name table', async (definition) => {
    const table = (await openSample()).getMonthlyTable(definition);
    const rowsByMonth = await Promise.all(['2026-12', '2027-01'].map(table.loadRows));
    expect(rowsByMonth.flat()).toMatchObject(sample.expected[definition.name]);
  });

  it('finds the longest tone in the summaries at every level', async () => {
    const storage = await openSample();
    const table = storage.getMonthlyTable(longToneResultsTable);
    const [[month], [year]] = [
      await table.loadMonthSummaries('2026'),
      await table.loadYearSummaries(),
    ];
    const summaries = [month.summary, year.summary, storage.getSummary(longToneResultsTable).get()];
    expect(summaries.map(({ longest }) => longest.durationSec)).toEqual([14.2, 14.2, 14.2]);
  });
});
