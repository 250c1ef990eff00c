import { useSyncExternalStore } from 'react';

import type { SummarizedDefinition } from '../../storage/storage';
import { useRuntime } from '../runtime-context';

/** The summary of all of a table's rows, or null if it has none. Does not load the table. */
export function useSummary<Row, Summary>(
  definition: SummarizedDefinition<Row, Summary>,
): Summary | null {
  const { subscribe, get } = useRuntime().storage.getSummary(definition);
  return useSyncExternalStore(subscribe, get);
}
