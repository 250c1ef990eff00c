import { createFakeDatabase } from '../../test/stand-ins/fake-database';
import { buildLongTone } from '../../test/support/result-builders';
import { longToneResultsTable } from './results';
import { openStorage } from './storage';
import { loadTimeSeries } from './time-series';

async function loadResultCounts(dayKeys: string[], startDayKey = '2000-01-01') {
  const table = (await openStorage(createFakeDatabase())).getMonthlyTable(longToneResultsTable);
  dayKeys.forEach((dayKey, index) => table.putRow(buildLongTone(`${dayKey}T10:0${index}:00Z`)));
  const { periods } = await loadTimeSeries(table, longToneResultsTable.summarizer, startDayKey);
  return periods.map(({ periodKey, summary }) => `${periodKey}: ${summary.resultCount}`);
}

it('summarizes a short history by day', async () => {
  expect(await loadResultCounts(['2027-01-02', '2026-12-31', '2027-01-02'])).toEqual([
    '2026-12-31: 1',
    '2027-01-02: 2',
  ]);
});

it('summarizes more than three months by month', async () => {
  const dayKeys = ['2026-10-01', '2026-10-02', '2026-11-01', '2026-12-01', '2027-03-01'];
  expect(await loadResultCounts(dayKeys)).toEqual([
    '2026-10: 2',
    '2026-11: 1',
    '2026-12: 1',
    '2027-03: 1',
  ]);
});

it('summarizes more than four years by year', async () => {
  const years = [2018, 2020, 2025, 2026, 2027];
  expect(await loadResultCounts(years.map((year) => `${year}-06-01`))).toEqual(
    years.map((year) => `${year}: 1`),
  );
});

it('starts at startDayKey', async () => {
  const dayKeys = ['2025-12-20', '2026-11-20', '2026-12-09', '2026-12-10'];
  expect(await loadResultCounts(dayKeys, '2026-12-10')).toEqual(['2026-12-10: 1']);
});
