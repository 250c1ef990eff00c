import { useCallback, useSyncExternalStore } from 'react';

import type { Storage } from '../../storage/storage';
import type { Subscribe } from '../../storage/subscription';
import type { Table, TableDefinition } from '../../storage/table';
import { useQuery } from './use-query';

export type TableState<Row> =
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; table: Table<Row>; rows: readonly Row[] };

const NO_ROWS: readonly never[] = [];
const subscribeToNothing: Subscribe = () => () => undefined;

export function useTable<Row, Summary>(definition: TableDefinition<Row, Summary>): TableState<Row> {
  const state = useQuery(
    useCallback((storage: Storage) => storage.loadTable(definition), [definition]),
  );
  const table = state.status === 'ready' ? state.value : null;
  const rows = useSyncExternalStore(
    table?.subscribe ?? subscribeToNothing,
    () => table?.getRows() ?? NO_ROWS,
  );
  return state.status === 'ready' ? { status: 'ready', table: state.value, rows } : state;
}
