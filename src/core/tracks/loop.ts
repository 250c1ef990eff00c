import { clamp } from '../math/numbers';
import type { TimeRange } from '../playback/time-range';
import { formatClockTime } from '../text/quantities';

export const MIN_LOOP_SEC = 1;

/** Takes two marks in either order, and returns a loop of at least `MIN_LOOP_SEC` in the track. */
export function createLoop(firstSec: number, secondSec: number, durationSec: number): TimeRange {
  const maxStartSec = Math.max(0, durationSec - MIN_LOOP_SEC);
  const startSec = clamp(Math.min(firstSec, secondSec), 0, maxStartSec);
  const endSec = clamp(Math.max(firstSec, secondSec), startSec + MIN_LOOP_SEC, durationSec);
  return { startSec, endSec };
}

/** Formats a loop mark to a tenth of a second, such as `0:42.5`. */
export function formatLoopMark(positionSec: number): string {
  const tenthCount = Math.round(10 * positionSec);
  return `${formatClockTime(tenthCount / 10)}.${tenthCount % 10}`;
}
