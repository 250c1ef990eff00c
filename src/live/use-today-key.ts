import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useState } from 'react';

import { formatDayKey } from '../core/model/dates';
import { useRuntime } from './runtime-context';

/** The local day as `YYYY-MM-DD`, updated at midnight and on return to the foreground. */
export function useTodayKey(): string {
  const { clock, appLifecycle } = useRuntime().services;
  const [now, setNow] = useState(() => clock.getDate());

  useEffect(() => {
    const readClock = (): void => setNow(clock.getDate());
    const timer = setTimeout(readClock, startOfDay(addDays(now, 1)).getTime() - now.getTime());
    const unsubscribe = appLifecycle.subscribeToState(readClock);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, appLifecycle, now]);

  return formatDayKey(now);
}
