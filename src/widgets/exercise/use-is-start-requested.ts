import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

/** True if the address has `start=now`, until the screen first loses focus. */
export function useIsStartRequested(): boolean {
  const { start } = useLocalSearchParams<{ start?: string }>();
  const [hasLostFocus, setHasLostFocus] = useState(false);
  useFocusEffect(useCallback(() => () => setHasLostFocus(true), []));
  return start === 'now' && !hasLostFocus;
}
