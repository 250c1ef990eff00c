import { getDayKey, getMonthKey, getYearKey } from '../core/model/dates';
import type { Summarizer } from '../core/model/summarizer';
import type { MonthlyTable } from './monthly-table';
import type { DatedRow, PeriodSummary } from './partitions';

const MAX_YEARS_BY_MONTH = 4;
const MAX_MONTHS_BY_DAY = 3;

export type Resolution = 'day' | 'month' | 'year';

export interface TimeSeries<Summary> {
  resolution: Resolution;
  /** Oldest first. Periods without rows are omitted. */
  periods: PeriodSummary<Summary>[];
}

function summarizeDays<Row extends DatedRow, Summary>(
  rows: Row[],
  { summarizeRow, mergeSummaries }: Summarizer<Row, Summary>,
): PeriodSummary<Summary>[] {
  const summariesByDay = new Map<string, Summary>();
  for (const row of rows) {
    const dayKey = getDayKey(row.date);
    const older = summariesByDay.get(dayKey);
    const newer = summarizeRow(row);
    summariesByDay.set(dayKey, older === undefined ? newer : mergeSummaries(older, newer));
  }
  return [...summariesByDay].map(([periodKey, summary]) => ({ periodKey, summary }));
}

/**
 * Summarizes the rows since `startDayKey`. The more time they cover, the coarser the resolution, so
 * both the number of points and the number of stores read are bounded.
 */
export async function loadTimeSeries<Row extends DatedRow, Summary>(
  table: MonthlyTable<Row, Summary>,
  summarizer: Summarizer<Row, Summary>,
  startDayKey: string,
): Promise<TimeSeries<Summary>> {
  const allYears = await table.loadYearSummaries();
  const years = allYears.filter(({ periodKey }) => periodKey >= getYearKey(startDayKey));
  if (years.length > MAX_YEARS_BY_MONTH) return { resolution: 'year', periods: years };

  const monthsByYear = await Promise.all(
    years.map((year) => table.loadMonthSummaries(year.periodKey)),
  );
  const months = monthsByYear
    .flat()
    .filter(({ periodKey }) => periodKey >= getMonthKey(startDayKey));
  if (months.length > MAX_MONTHS_BY_DAY) return { resolution: 'month', periods: months };

  const rowsByMonth = await Promise.all(months.map((month) => table.loadRows(month.periodKey)));
  const rows = rowsByMonth.flat().filter(({ date }) => date >= startDayKey);
  return { resolution: 'day', periods: summarizeDays(rows, summarizer) };
}
