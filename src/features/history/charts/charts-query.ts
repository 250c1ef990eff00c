import { shiftDay, shiftMonth } from '../../../core/history/calendar';
import { getMonthKey } from '../../../core/model/dates';
import type { RangeResult } from '../../../core/model/exercise-results';
import type { LongToneSummary } from '../../../core/model/result-summaries';
import type { Query } from '../../../live/storage/use-query';
import type { MonthlyTableDefinition } from '../../../storage/monthly-table';
import type { DatedRow } from '../../../storage/partitions';
import { longToneResultsTable, rangeResultsTable } from '../../../storage/results';
import { loadTimeSeries, type TimeSeries } from '../../../storage/time-series';

export type ChartPeriod = '30-days' | '12-months' | 'all-time';

interface ChartSeries {
  longTones: TimeSeries<LongToneSummary>;
  ranges: TimeSeries<{ latest: RangeResult }>;
}

function getStartDayKey(period: ChartPeriod, todayKey: string): string {
  switch (period) {
    case '30-days':
      return shiftDay(todayKey, -29);
    case '12-months':
      return `${shiftMonth(getMonthKey(todayKey), -11)}-01`;
    case 'all-time':
      return '0000-01-01';
  }
}

export function createChartsQuery(period: ChartPeriod, todayKey: string): Query<ChartSeries> {
  return async (storage, watchTable) => {
    function loadSeries<Row extends DatedRow, Summary>(
      definition: MonthlyTableDefinition<Row, Summary>,
    ): Promise<TimeSeries<Summary>> {
      const table = watchTable(storage.getMonthlyTable(definition));
      return loadTimeSeries(table, definition.summarizer, getStartDayKey(period, todayKey));
    }
    const [longTones, ranges] = await Promise.all([
      loadSeries(longToneResultsTable),
      loadSeries(rangeResultsTable),
    ]);
    return { longTones, ranges };
  };
}
