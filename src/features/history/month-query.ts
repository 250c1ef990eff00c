import type { PracticeDay } from '../../core/model/practice-day';
import type { Query } from '../../live/storage/use-query';
import { practiceDaysTable } from '../../storage/practice-days';
import { RESULT_KINDS, type ResultEntry } from './result-kinds';

export interface HistoryMonth {
  monthKey: string;
  days: PracticeDay[];
  /** Newest first. */
  results: ResultEntry[];
}

export function createMonthQuery(monthKey: string): Query<HistoryMonth> {
  return async (storage, watchTable) => {
    const [days, ...resultsByKind] = await Promise.all([
      watchTable(storage.getMonthlyTable(practiceDaysTable)).loadRows(monthKey),
      ...RESULT_KINDS.map(({ createQuery }) => createQuery(monthKey)(storage, watchTable)),
    ]);
    const results = resultsByKind
      .flat()
      .sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
    return { monthKey, days, results };
  };
}
