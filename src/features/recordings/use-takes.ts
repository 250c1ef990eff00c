import { useCallback } from 'react';

import type { Recording } from '../../core/model/recording';
import { useRuntime } from '../../live/runtime-context';
import { type Query, type QueryState, useQuery } from '../../live/storage/use-query';

/** Every take, once the rows have been checked against the files. */
export function useTakes(): QueryState<readonly Recording[]> {
  const { takeLibrary } = useRuntime();
  return useQuery(
    useCallback<Query<readonly Recording[]>>(
      async (_storage, watchTable) => watchTable(await takeLibrary.loadTable()).getRows(),
      [takeLibrary],
    ),
  );
}
