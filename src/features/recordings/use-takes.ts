import { useEffect } from 'react';

import type { Recording } from '../../core/model/recording';
import { useRuntime } from '../../live/runtime-context';
import { type TableState, useTable } from '../../live/storage/use-table';
import { recordingsTable } from '../../storage/recordings';

/** Every take. The rows show at once, and are checked against the files in the background. */
export function useTakes(): TableState<Recording> {
  const { takeLibrary } = useRuntime();
  const takes = useTable(recordingsTable);
  useEffect(() => {
    if (takes.status === 'ready') void takeLibrary.reconcileRows();
  }, [takeLibrary, takes.status]);
  return takes;
}
