import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_MS = 800;

interface TouchGuardProps {
  isTriggered: boolean;
  children: ReactNode;
}

/** Ignores touches for `GUARD_MS` after `isTriggered` becomes true. Keyboard focus is kept. */
export function TouchGuard({ isTriggered, children }: TouchGuardProps): ReactNode {
  const [hasExpired, setHasExpired] = useState(false);

  useEffect(() => {
    if (!isTriggered) return undefined;
    const timer = setTimeout(() => setHasExpired(true), GUARD_MS);
    return () => {
      clearTimeout(timer);
      setHasExpired(false);
    };
  }, [isTriggered]);

  return <View style={isTriggered && !hasExpired && styles.guarded}>{children}</View>;
}

const styles = StyleSheet.create({ guarded: { pointerEvents: 'none' } });
