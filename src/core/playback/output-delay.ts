import { clamp } from '../math/numbers';
import { getMedian } from '../math/statistics';
import { MAX_OUTPUT_DELAY_MS } from '../model/settings';

export const OUTPUT_DELAY_STEP_MS = 10;

/** Longer than the longest delay, so that each tap belongs to one click. */
export const CLICK_INTERVAL_SEC = 0.8;
export const REQUIRED_TAP_COUNT = 8;

/** People tap slightly ahead of a beat. */
const MAX_EARLY_TAP_SEC = 0.15;
const MAX_MEDIAN_DEVIATION_SEC = 0.05;

/**
 * Estimates the output delay from taps in time with clicks. `tapTimesSec` count from the scheduled
 * time of any click. Returns null until the latest taps are enough and steady.
 */
export function estimateOutputDelayMs(tapTimesSec: readonly number[]): number | null {
  if (tapTimesSec.length < REQUIRED_TAP_COUNT) return null;
  const lagsSec = tapTimesSec
    .slice(-REQUIRED_TAP_COUNT)
    .map((timeSec) => ((timeSec + MAX_EARLY_TAP_SEC) % CLICK_INTERVAL_SEC) - MAX_EARLY_TAP_SEC);
  const delaySec = getMedian(lagsSec);
  const deviationSec = getMedian(lagsSec.map((lagSec) => Math.abs(lagSec - delaySec)));
  if (deviationSec > MAX_MEDIAN_DEVIATION_SEC) return null;
  const stepCount = Math.round((1000 * delaySec) / OUTPUT_DELAY_STEP_MS);
  return clamp(stepCount * OUTPUT_DELAY_STEP_MS, 0, MAX_OUTPUT_DELAY_MS);
}
