import type { Intonation } from '../music/tuning';
import { getRangeCenter, getRangeSpan, mergeRanges, type MidiRange } from './midi-range';
import { SEGMENT_DURATION_SEC, type TraceSegment } from './trace';

/** Free space above and below the content, in semitones. */
const MARGIN_SEMITONES = 1;

/** Zoom levels in semitones. There are few, because each change rebuilds the whole trace. */
const SPANS = [10, 14, 19, 28];
const MAX_SPAN = SPANS[SPANS.length - 1];

/** Extra room that the content must leave before zooming in, so that the zoom cannot oscillate. */
const ZOOM_HYSTERESIS_SEMITONES = 2;

/** A melody soon returns to its extremes, so zooming in waits this long after it becomes possible. */
const ZOOM_IN_DELAY_SEC = 5;

export interface Viewport extends MidiRange {
  /** The time since which a smaller span has been enough; undefined while this one is needed. */
  oversizedSinceSec?: number;
}

export const INITIAL_VIEWPORT: Viewport = {
  lowMidi: 52.5,
  highMidi: 66.5,
  oversizedSinceSec: -Infinity,
};

export interface GraphTarget {
  midi: number;
  /** A target without times spans the whole graph. */
  startSec?: number;
  endSec?: number;
  /** Half of the bar's height. */
  toleranceCents?: number;
  /** Colors the bar once the note has been judged. */
  result?: Intonation | 'missed';
  /** Short text on the bar. */
  label?: string;
}

export interface GraphContent {
  timeSec: number;
  segments: readonly TraceSegment[];
  targets: readonly GraphTarget[];
}

export function selectVisibleContent(
  { timeSec, segments, targets }: GraphContent,
  fromSec: number,
  toSec: number,
): GraphContent {
  return {
    timeSec,
    segments: segments.filter(
      ({ startSec }) => startSec + SEGMENT_DURATION_SEC > fromSec && startSec < toSec,
    ),
    targets: targets.filter(
      ({ startSec = -Infinity, endSec = Infinity }) => endSec > fromSec && startSec < toSec,
    ),
  };
}

/** Merges the content's pitch ranges, nearest to the playhead first, skipping those that do not fit. */
function getContentRange({ timeSec, segments, targets }: GraphContent): MidiRange | null {
  const candidates = targets.map(({ midi, startSec = timeSec, endSec = timeSec }) => ({
    range: { lowMidi: midi, highMidi: midi },
    distanceSec: Math.max(0, startSec - timeSec, timeSec - endSec),
  }));
  for (const { startSec, sustainedRange } of segments) {
    if (sustainedRange)
      candidates.push({ range: sustainedRange, distanceSec: Math.abs(timeSec - startSec) });
  }
  if (candidates.length === 0) return null;
  return candidates
    .sort((left, right) => left.distanceSec - right.distanceSec)
    .map(({ range }) => range)
    .reduce((total, range) => {
      const merged = mergeRanges(total, range);
      return getRangeSpan(merged) + 2 * MARGIN_SEMITONES <= MAX_SPAN ? merged : total;
    });
}

function findSpan(minSpan: number): number {
  return SPANS.find((span) => span >= minSpan) ?? MAX_SPAN;
}

/** Whether `segment` reaches so far beyond `segments` that a viewport fitted to them may cut it. */
export function exceedsSustainedRange(
  segment: TraceSegment | undefined,
  segments: readonly TraceSegment[],
): boolean {
  if (!segment?.sustainedRange) return false;
  const { lowMidi, highMidi } = segment.sustainedRange;
  const ranges = segments.flatMap(({ sustainedRange }) => sustainedRange ?? []);
  const toleranceSemitones = MARGIN_SEMITONES / 2;
  return (
    ranges.every((range) => lowMidi < range.lowMidi - toleranceSemitones) ||
    ranges.every((range) => highMidi > range.highMidi + toleranceSemitones)
  );
}

/** Returns the pitch range to show: `viewport` itself for as long as it suits the content. */
export function fitViewport(viewport: Viewport, content: GraphContent): Viewport {
  const range = getContentRange(content);
  if (range === null) return viewport;

  const currentSpan = Math.round(getRangeSpan(viewport));
  const requiredSpan = getRangeSpan(range) + 2 * MARGIN_SEMITONES;
  const preferredSpan = findSpan(requiredSpan + ZOOM_HYSTERESIS_SEMITONES);
  const oversizedSinceSec =
    preferredSpan < currentSpan ? (viewport.oversizedSinceSec ?? content.timeSec) : undefined;
  const isZoomInDue =
    oversizedSinceSec !== undefined &&
    Math.abs(content.timeSec - oversizedSinceSec) >= ZOOM_IN_DELAY_SEC;
  const span = requiredSpan > currentSpan || isZoomInDue ? preferredSpan : currentSpan;

  const centerMidi = getRangeCenter(range);
  const maxOffset = Math.max((span - requiredSpan) / 2, 0.75 * MARGIN_SEMITONES);
  const isInView = Math.abs(centerMidi - getRangeCenter(viewport)) <= maxOffset;
  if (span === currentSpan && isInView) {
    const isUnchanged = oversizedSinceSec === viewport.oversizedSinceSec;
    return isUnchanged ? viewport : { ...viewport, oversizedSinceSec };
  }
  // Both edges fall between two lanes, so that no label is cut.
  const lowMidi = Math.floor(centerMidi - span / 2) + 0.5;
  return {
    lowMidi,
    highMidi: lowMidi + span,
    oversizedSinceSec: preferredSpan < span ? content.timeSec : undefined,
  };
}
