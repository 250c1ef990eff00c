import { findBoundaryIndex } from './find-boundary-index';

/** From `timeSec` of another clock, the track plays from `trackSec` at `rate`; 0 is paused. */
export interface TimelinePoint {
  timeSec: number;
  trackSec: number;
  rate: number;
}

/** Ordered by `timeSec`. Each point holds until the next. */
export type Timeline = readonly TimelinePoint[];

/** An observation this far from its prediction starts a new point. */
const MAX_PREDICTION_ERROR_SEC = 0.015;

/** Returns the point that continues `point` at `timeSec`. */
export function advancePoint(point: TimelinePoint, timeSec: number): TimelinePoint {
  const { trackSec, rate } = point;
  return { timeSec, trackSec: trackSec + rate * (timeSec - point.timeSec), rate };
}

/** Index of the point that holds at `timeSec`, or -1 before the first. */
export function findPointIndex(timeline: Timeline, timeSec: number): number {
  return findBoundaryIndex(timeline, (point) => point.timeSec > timeSec) - 1;
}

export function locateInTrack(timeline: Timeline, timeSec: number): TimelinePoint | null {
  const index = findPointIndex(timeline, timeSec);
  return index < 0 ? null : advancePoint(timeline[index], timeSec);
}

export function isPredictedBy(point: TimelinePoint, observation: TimelinePoint): boolean {
  const errorSec = observation.trackSec - advancePoint(point, observation.timeSec).trackSec;
  return point.rate === observation.rate && Math.abs(errorSec) <= MAX_PREDICTION_ERROR_SEC;
}
