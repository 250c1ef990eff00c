/** A playback position that advances linearly from `positionSec` at `timeMs`. */
export interface PositionEstimate {
  positionSec: number;
  timeMs: number;
  /** Seconds of audio per second. */
  velocity: number;
}

/** Time constant with which an error decays. */
const CORRECTION_SEC = 0.2;

/** A larger error is a discontinuity, and is corrected at once. */
const MAX_SMOOTHED_ERROR_SEC = 0.3;

export function extrapolatePosition(estimate: PositionEstimate, timeMs: number): number {
  return estimate.positionSec + (estimate.velocity * (timeMs - estimate.timeMs)) / 1000;
}

/**
 * Steers the estimate toward a player's reading by changing its velocity, so that jitter in the
 * readings never makes the position jump or run backward.
 */
export function correctEstimate(
  estimate: PositionEstimate,
  reading: PositionEstimate,
): PositionEstimate {
  const positionSec = extrapolatePosition(estimate, reading.timeMs);
  const errorSec = reading.positionSec - positionSec;
  if (Math.abs(errorSec) > MAX_SMOOTHED_ERROR_SEC) return reading;
  const velocity = Math.max(0, reading.velocity + errorSec / CORRECTION_SEC);
  return { positionSec, timeMs: reading.timeMs, velocity };
}
