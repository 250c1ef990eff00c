import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { Recording } from '../../core/model/recording';
import { useRuntime } from '../../live/runtime-context';
import { type TableState, useTable } from '../../live/storage/use-table';
import { recordingsTable } from '../../storage/recordings';

/** Keeps the listing of the files from delaying the screen's first render. */
const RECONCILE_DELAY_MS = 1500;

/** Every take. A file whose row is damaged, or was lost along with its marker, gets a new row. */
export function useTakes(): TableState<Recording> {
  const { takeLibrary } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => void takeLibrary.reconcileRows(), RECONCILE_DELAY_MS);
      return () => clearTimeout(timer);
    }, [takeLibrary]),
  );
  return useTable(recordingsTable);
}
