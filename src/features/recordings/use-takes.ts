import { useEffect } from 'react';

import type { Recording } from '../../core/model/recording';
import { useRuntime } from '../../live/runtime-context';
import { type TableState, useTable } from '../../live/storage/use-table';
import { recordingsTable } from '../../storage/recordings';

/** Every take. A damaged row is rebuilt from its file. */
export function useTakes(): TableState<Recording> {
  const { takeLibrary } = useRuntime();
  const takes = useTable(recordingsTable);
  const hasInvalidRow =
    takes.status === 'ready' && takes.table.getStoredIds().length > takes.rows.length;
  useEffect(() => {
    if (hasInvalidRow) void takeLibrary.reconcileRows();
  }, [takeLibrary, hasInvalidRow]);
  return takes;
}
