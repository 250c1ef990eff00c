import type { Intonation } from '../music/tuning';
import { MAX_POINT_INTERVAL_SEC, SEGMENT_DURATION_SEC, type TraceSegment } from './trace';

/** Path coordinates are integers, which an interpreter formats much faster than fractions. */
export const PATH_UNITS_PER_PIXEL = 10;

/** Room for the stroke around the outermost points. */
const MARGIN_PIXELS = 3;

/** Maps to plot coordinates: x is 0 at time 0, and y is 0 at MIDI 0 and grows downward. */
export interface GraphScale {
  pixelsPerSec: number;
  pixelsPerSemitone: number;
}

export interface SegmentShape {
  /** In plot coordinates. */
  bounds: { left: number; top: number; width: number; height: number };
  /** SVG path data relative to `bounds`, at most one path per intonation. */
  paths: Map<Intonation | null, string>;
}

/** Covers the segment's whole duration and whole semitones, so that new points seldom change it. */
function getBounds(
  { startSec, points }: TraceSegment,
  { pixelsPerSec, pixelsPerSemitone }: GraphScale,
): SegmentShape['bounds'] {
  const midis = points.map((point) => point.midi);
  const lowMidi = Math.floor(Math.min(...midis));
  const highMidi = Math.ceil(Math.max(...midis));
  const left = Math.floor(points[0].timeSec * pixelsPerSec) - MARGIN_PIXELS;
  const right = Math.ceil((startSec + SEGMENT_DURATION_SEC) * pixelsPerSec) + MARGIN_PIXELS;
  const top = Math.floor(-highMidi * pixelsPerSemitone) - MARGIN_PIXELS;
  const bottom = Math.ceil(-lowMidi * pixelsPerSemitone) + MARGIN_PIXELS;
  return { left, top, width: right - left, height: bottom - top };
}

export function buildSegmentShape(segment: TraceSegment, scale: GraphScale): SegmentShape {
  const bounds = getBounds(segment, scale);
  const paths: SegmentShape['paths'] = new Map();
  let previousPosition = '';
  segment.points.forEach((point, index, points) => {
    const x = Math.round((point.timeSec * scale.pixelsPerSec - bounds.left) * PATH_UNITS_PER_PIXEL);
    const y = Math.round(
      (-point.midi * scale.pixelsPerSemitone - bounds.top) * PATH_UNITS_PER_PIXEL,
    );
    const position = `${x} ${y}`;
    const previous = points[index - 1];
    const isConnected = index > 0 && point.timeSec - previous.timeSec <= MAX_POINT_INTERVAL_SEC;
    const continuesPath = isConnected && previous.intonation === point.intonation;
    const move = continuesPath ? '' : `M${isConnected ? previousPosition : position}`;
    paths.set(point.intonation, `${paths.get(point.intonation) ?? ''}${move}L${position}`);
    previousPosition = position;
  });
  return { bounds, paths };
}
