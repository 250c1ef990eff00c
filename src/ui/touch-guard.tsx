import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const DOUBLE_TAP_MS = 400;

interface TouchGuardProps extends ViewProps {
  isTriggered?: boolean;
  durationMs?: number;
}

/**
 * Ignores touches for `durationMs` after `isTriggered` becomes true. By default, that is the second
 * half of a double tap whose first half mounted it. Keyboard input and focus are unaffected.
 */
export function TouchGuard({
  isTriggered = true,
  durationMs = DOUBLE_TAP_MS,
  style,
  ...viewProps
}: TouchGuardProps): ReactNode {
  const [hasExpired, setHasExpired] = useState(false);

  useEffect(() => {
    if (!isTriggered) return undefined;
    const timer = setTimeout(() => setHasExpired(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasExpired(false);
    };
  }, [isTriggered, durationMs]);

  return <View {...viewProps} style={[style, isTriggered && !hasExpired && styles.guarded]} />;
}

const styles = StyleSheet.create({ guarded: { pointerEvents: 'none' } });
