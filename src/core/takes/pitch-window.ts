import {
  buildTrace,
  classifyByNearestNote,
  createTracePoint,
  type TraceSegment,
} from '../graph/trace';
import type { PitchFrame } from '../pitch/pitch-frame';
import { findSungNotes, type SungNote } from '../pitch/sung-notes';

/** A few seconds of a take, ready to draw. */
export interface PitchWindow {
  segments: readonly TraceSegment[];
  notes: readonly SungNote[];
}

export const EMPTY_PITCH_WINDOW: PitchWindow = { segments: [], notes: [] };

/** Reuses the unchanged segments of `previous`, so that the graph does not rebuild them. */
export function buildPitchWindow(frames: PitchFrame[], previous: PitchWindow): PitchWindow {
  const points = frames.map((frame) => createTracePoint(frame, classifyByNearestNote));
  const segments = buildTrace(points).map((segment) => {
    const earlier = previous.segments.find(({ startSec }) => startSec === segment.startSec);
    return earlier?.points.length === segment.points.length ? earlier : segment;
  });
  return { segments, notes: findSungNotes(frames) };
}
