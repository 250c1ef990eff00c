/** Time constant with which an error decays. */
const CORRECTION_SEC = 0.2;

/** A larger error is a discontinuity, and is corrected at once. */
const MAX_SMOOTHED_ERROR_SEC = 0.3;

/** After a play or a seek, a player advances irregularly until it has played about this much. */
const START_UP_SEC = 0.15;
const MIN_MOVEMENT_SEC = 0.002;

/** Turns a player's occasional readings into a continuous position. */
interface PositionEstimator {
  /** The position stays at `positionSec` until a reading shows movement. */
  holdAt(positionSec: number): void;
  pushReading(positionSec: number, rate: number, timeMs: number): void;
  getPositionSec(timeMs: number): number;
  /** While this is true, readings should be frequent. */
  isStartingUp(): boolean;
}

export function createPositionEstimator(): PositionEstimator {
  let anchor = { positionSec: 0, timeMs: 0, velocity: 0 };
  let heldSec = 0;

  const isStartingUp = (): boolean => anchor.positionSec < heldSec + START_UP_SEC;
  const getPositionSec = (timeMs: number): number =>
    anchor.positionSec + (anchor.velocity * (timeMs - anchor.timeMs)) / 1000;

  return {
    getPositionSec,
    isStartingUp,
    holdAt(positionSec) {
      heldSec = positionSec;
      anchor = { positionSec, timeMs: 0, velocity: 0 };
    },
    pushReading(positionSec, rate, timeMs) {
      const estimateSec = getPositionSec(timeMs);
      const errorSec = positionSec - estimateSec;
      if (isStartingUp() || Math.abs(errorSec) > MAX_SMOOTHED_ERROR_SEC) {
        const hasMoved = positionSec > anchor.positionSec + MIN_MOVEMENT_SEC;
        anchor = { positionSec, timeMs, velocity: hasMoved ? rate : 0 };
      } else {
        // Only the velocity changes, so jitter never makes the position jump or run backward.
        const velocity = Math.max(0, rate + errorSec / CORRECTION_SEC);
        anchor = { positionSec: estimateSec, timeMs, velocity };
      }
    },
  };
}
