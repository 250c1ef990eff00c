import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useRuntime } from '../live/runtime-context';

/** Names the browser's tab and history entry after the focused screen. */
export function useDocumentTitle(screenTitle: string): void {
  const { systemUi } = useRuntime().services;
  useFocusEffect(
    useCallback(() => {
      systemUi.setWindowTitle?.(`${screenTitle} · Vocal Pitch Practice`);
    }, [screenTitle, systemUi]),
  );
}
