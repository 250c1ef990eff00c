import { formatTimestamp } from '../../core/model/dates';
import type { ResultIdentity } from '../../core/model/exercise-results';
import type { MonthlyTableDefinition } from '../../storage/monthly-table';
import type { Dependencies } from '../dependencies';

/** Gives `draft` an id and the current date, stores it in `table` and returns the row. */
export function saveResult<Draft, Summary>(
  { services, storage }: Dependencies,
  table: MonthlyTableDefinition<NoInfer<Draft> & ResultIdentity, Summary>,
  draft: Draft,
): Draft & ResultIdentity {
  const date = formatTimestamp(services.clock.getDate());
  const row = { ...draft, id: services.generateId(), date };
  storage.getMonthlyTable(table).putRow(row);
  return row;
}
