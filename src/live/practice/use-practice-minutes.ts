import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import type { PracticeTool } from '../../core/model/practice-day';
import { useRuntime } from '../runtime-context';
import { createPracticeSession } from './practice-session';

/** Counts the time while `isActive` as practice. Each time the screen gains focus is a session. */
export function usePracticeMinutes(tool: PracticeTool, isActive: boolean): void {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const session = useMemo(
    () => (isFocused ? createPracticeSession(runtime, tool) : null),
    [runtime, tool, isFocused],
  );
  useEffect(() => (isActive ? session?.startCounting() : undefined), [session, isActive]);
}
