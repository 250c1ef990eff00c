import type { TimeRange } from '../playback/time-range';
import { findNextNoteIndex, type GuideNote } from './guide-note';
import { advancePoint, findPointIndex, type Timeline, type TimelinePoint } from './timeline';

/** Appends the loop wraps that will happen before `untilSec`. */
export function predictWraps(
  timeline: Timeline,
  loop: TimeRange | null,
  untilSec: number,
): Timeline {
  const last = timeline.at(-1);
  if (!loop || !last || last.rate === 0) return timeline;
  const { rate } = last;
  const wraps: TimelinePoint[] = [];
  let timeSec = last.timeSec + Math.max(0, loop.endSec - last.trackSec) / rate;
  while (timeSec < untilSec) {
    wraps.push({ timeSec, trackSec: loop.startSec, rate });
    timeSec += (loop.endSec - loop.startSec) / rate;
  }
  return [...timeline, ...wraps];
}

/** Returns the notes that play from `point` until `untilSec`, on the timeline's clock. */
function projectSpan(
  notes: readonly GuideNote[],
  point: TimelinePoint,
  untilSec: number,
  window: TimeRange,
): GuideNote[] {
  const getTimeSec = (trackSec: number): number =>
    point.timeSec + (trackSec - point.trackSec) / point.rate;
  const firstTrackSec = advancePoint(point, Math.max(point.timeSec, window.startSec)).trackSec;
  const projected: GuideNote[] = [];
  for (let index = findNextNoteIndex(notes, firstTrackSec); index < notes.length; index++) {
    const startSec = Math.max(point.timeSec, getTimeSec(notes[index].startSec));
    if (startSec >= Math.min(untilSec, window.endSec)) break;
    const endSec = Math.min(untilSec, getTimeSec(notes[index].endSec));
    projected.push({ startSec, endSec, midi: notes[index].midi });
  }
  return projected;
}

/** Returns the notes that sound within `window`, with their times on the timeline's clock. */
export function projectGuide(
  notes: readonly GuideNote[],
  timeline: Timeline,
  window: TimeRange,
): GuideNote[] {
  const points = timeline.slice(Math.max(0, findPointIndex(timeline, window.startSec)));
  const pieces = points.flatMap((point, index) =>
    point.rate > 0 ? projectSpan(notes, point, points[index + 1]?.timeSec ?? Infinity, window) : [],
  );
  // A point that only corrects the position splits a note in two.
  const merged: GuideNote[] = [];
  for (const piece of pieces) {
    const previous = merged.at(-1);
    if (previous?.endSec === piece.startSec && previous.midi === piece.midi) {
      previous.endSec = piece.endSec;
    } else merged.push(piece);
  }
  return merged;
}
