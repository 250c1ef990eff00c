import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Names the browser's tab and history entry after the focused screen. */
export function useDocumentTitle(screenTitle: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = `${screenTitle} · Vocal Pitch Practice`;
    }, [screenTitle]),
  );
}
