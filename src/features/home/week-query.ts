import { listWeekDays } from '../../core/history/calendar';
import { getMonthKey } from '../../core/model/dates';
import type { PracticeDay } from '../../core/model/practice-day';
import type { Query } from '../../live/storage/use-query';
import { practiceDaysTable } from '../../storage/practice-days';

/** Loads the practice days of the week that contains `todayKey`. */
export function createWeekQuery(todayKey: string): Query<PracticeDay[]> {
  const dayKeys = listWeekDays(todayKey);
  const monthKeys = [...new Set(dayKeys.map(getMonthKey))];
  return async (storage, watchTable) => {
    const table = watchTable(storage.getMonthlyTable(practiceDaysTable));
    const daysByMonth = await Promise.all(monthKeys.map(table.loadRows));
    return daysByMonth.flat().filter(({ date }) => dayKeys.includes(date));
  };
}
