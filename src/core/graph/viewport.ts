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

export const INITIAL_VIEWPORT: MidiRange = { lowMidi: 52.5, highMidi: 66.5 };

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

/** Returns the pitch range to show: `viewport` itself for as long as it suits the content. */
export function fitViewport(viewport: MidiRange, content: GraphContent): MidiRange {
  const range = getContentRange(content);
  if (range === null) return viewport;

  const currentSpan = Math.round(getRangeSpan(viewport));
  const requiredSpan = getRangeSpan(range) + 2 * MARGIN_SEMITONES;
  const roomySpan = findSpan(requiredSpan + ZOOM_HYSTERESIS_SEMITONES);
  const span = requiredSpan > currentSpan ? roomySpan : Math.min(currentSpan, roomySpan);

  const centerMidi = getRangeCenter(range);
  const maxOffset = Math.max((span - requiredSpan) / 2, 0.75 * MARGIN_SEMITONES);
  const isInView = Math.abs(centerMidi - getRangeCenter(viewport)) <= maxOffset;
  if (span === currentSpan && isInView) return viewport;
  // Both edges fall between two lanes, so that no label is cut.
  const lowMidi = Math.floor(centerMidi - span / 2) + 0.5;
  return { lowMidi, highMidi: lowMidi + span };
}
