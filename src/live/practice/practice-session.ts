import { clamp } from '../../core/math/numbers';
import {
  mergePracticeDays,
  type PracticeDay,
  type PracticeTool,
  splitIntoPracticeDays,
} from '../../core/model/practice-day';
import { practiceDaysTable } from '../../storage/practice-days';
import type { Dependencies } from '../dependencies';

/** The shortest session that counts, and also the most active time that goes unsaved. */
const CHECKPOINT_INTERVAL_MS = 30_000;

/** A hidden tab's timers can be a minute late. Any later, the device slept or its clock moved. */
const MAX_SPAN_MS = CHECKPOINT_INTERVAL_MS + 60_000;

/** One visit to a tool. */
interface PracticeSession {
  /** Counts active time until the returned function is called. */
  startCounting(): () => void;
}

export function createPracticeSession(
  { services, storage }: Dependencies,
  tool: PracticeTool,
): PracticeSession {
  const table = storage.getMonthlyTable(practiceDaysTable);
  const unsavedDays: PracticeDay[] = [];
  let activeMs = 0;
  let spanStartMs: number | null = null;
  let checkpointTimer: ReturnType<typeof setTimeout> | undefined;

  function endSpan(): void {
    if (spanStartMs === null) return;
    clearTimeout(checkpointTimer);
    const elapsedMs = services.clock.getDate().getTime() - spanStartMs;
    const spanMs = clamp(elapsedMs, 0, MAX_SPAN_MS);
    unsavedDays.push(...splitIntoPracticeDays(tool, spanStartMs, spanStartMs + spanMs));
    activeMs += spanMs;
    spanStartMs = null;
    if (activeMs < CHECKPOINT_INTERVAL_MS) return;
    for (const day of unsavedDays.splice(0)) table.putRow(day, mergePracticeDays);
  }

  function startNextSpan(): void {
    endSpan();
    spanStartMs = services.clock.getDate().getTime();
    const delayMs = CHECKPOINT_INTERVAL_MS - (activeMs % CHECKPOINT_INTERVAL_MS);
    checkpointTimer = setTimeout(startNextSpan, delayMs);
  }

  return {
    startCounting() {
      startNextSpan();
      const unsubscribe = services.appLifecycle.subscribeToState((state) => {
        if (state === 'background') endSpan();
        else startNextSpan();
      });
      return () => {
        unsubscribe();
        endSpan();
      };
    },
  };
}
