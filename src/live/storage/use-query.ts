import { useEffect, useReducer, useState } from 'react';

import type { Storage } from '../../storage/storage';
import type { Subscribe } from '../../storage/subscription';
import { useRuntime } from '../runtime-context';

type QueryState<Value> =
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; value: Value };

/** Registers a table as an input of the query, and returns it. */
export type WatchTable = <Table extends { subscribe: Subscribe }>(table: Table) => Table;

export type Query<Value> = (storage: Storage, watchTable: WatchTable) => Promise<Value>;

/**
 * Runs `query`, which must be memoized, and runs it again whenever a table that it watches changes.
 * The previous value stays until the next is ready, so a screen does not flicker.
 */
export function useQuery<Value>(query: Query<Value>): QueryState<Value> {
  const { storage } = useRuntime();
  const [state, setState] = useState<QueryState<Value>>({ status: 'loading' });
  const [runCount, runAgain] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    const subscriptions: (() => void)[] = [];
    const watchTable: WatchTable = (table) => {
      if (isCurrent) subscriptions.push(table.subscribe(runAgain));
      return table;
    };
    query(storage, watchTable).then(
      (value) => isCurrent && setState({ status: 'ready', value }),
      () => isCurrent && setState({ status: 'failed', retry: runAgain }),
    );
    return () => {
      isCurrent = false;
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [storage, query, runCount]);

  return state;
}
