import {
  classifyIntonation,
  getCentsOffset,
  IN_TUNE_CENTS,
  type Intonation,
} from '../music/tuning';
import type { Pitch, PitchFrame } from '../pitch/pitch-frame';
import { mergeRanges, type MidiRange } from './midi-range';

/** The trace is drawn in segments of this duration, so that only the newest one is rebuilt. */
export const SEGMENT_DURATION_SEC = 1;

/** A longer time between two points breaks the line. */
export const MAX_POINT_INTERVAL_SEC = 0.035;

/** A pitch must last this many points to move the viewport, so that outliers do not. */
const MIN_SUSTAINED_POINT_COUNT = 8;

export interface TracePoint {
  timeSec: number;
  midi: number;
  /** Null for a point that is drawn but not judged. */
  intonation: Intonation | null;
}

/** Immutable: a segment that gains a point is replaced by a new object. */
export interface TraceSegment {
  startSec: number;
  /** Starts with the last point of the previous segment where the line continues. */
  points: readonly TracePoint[];
  sustainedRange: MidiRange | null;
}

/** The growing end of a live trace. */
export interface TraceHead {
  newestSegment?: TraceSegment;
  /** The moving pitch; undefined in silence. */
  voiceMidi?: number;
  /** The note that is being held; undefined in silence. */
  noteMidi?: number;
}

export type PitchClassifier = (pitch: Pitch, timeSec: number) => Intonation | null;

export function classifyByNearestNote(pitch: Pitch): Intonation {
  return classifyIntonation(getCentsOffset(pitch.centerMidi, pitch.noteMidi), IN_TUNE_CENTS);
}

export function createTracePoint(
  { timeSec, pitch, unverifiedMidi }: PitchFrame,
  classifyPitch: PitchClassifier,
): TracePoint | null {
  if (unverifiedMidi !== undefined) return { timeSec, midi: unverifiedMidi, intonation: null };
  return pitch && { timeSec, midi: pitch.midi, intonation: classifyPitch(pitch, timeSec) };
}

export interface TraceBuilder {
  /** Points must arrive in time order. */
  appendPoint(point: TracePoint): void;
  discardBefore(timeSec: number): void;
  getSegments(): TraceSegment[];
}

export function createTraceBuilder(): TraceBuilder {
  const finishedSegments: TraceSegment[] = [];
  let startSec = -Infinity;
  let points: TracePoint[] = [];
  let sustainedRange: MidiRange | null = null;
  let sustainedPointCount = 0;
  let newestSnapshot: TraceSegment | null = null;

  function getNewestSegment(): TraceSegment {
    newestSnapshot ??= { startSec, points: points.slice(), sustainedRange };
    return newestSnapshot;
  }

  function appendPoint(point: TracePoint): void {
    const previous = points.at(-1);
    const isConnected =
      previous !== undefined && point.timeSec - previous.timeSec <= MAX_POINT_INTERVAL_SEC;
    if (point.timeSec >= startSec + SEGMENT_DURATION_SEC) {
      if (previous !== undefined) finishedSegments.push(getNewestSegment());
      startSec = Math.floor(point.timeSec / SEGMENT_DURATION_SEC) * SEGMENT_DURATION_SEC;
      points = isConnected ? [previous] : [];
      sustainedRange = null;
    }
    const isSustained = isConnected && Math.abs(point.midi - previous.midi) < 1;
    sustainedPointCount = isSustained ? sustainedPointCount + 1 : 1;
    if (sustainedPointCount >= MIN_SUSTAINED_POINT_COUNT) {
      const pointRange = { lowMidi: point.midi, highMidi: point.midi };
      sustainedRange = mergeRanges(sustainedRange ?? pointRange, pointRange);
    }
    points.push(point);
    newestSnapshot = null;
  }

  return {
    appendPoint,
    discardBefore(timeSec) {
      while (
        finishedSegments.length > 0 &&
        finishedSegments[0].startSec + SEGMENT_DURATION_SEC < timeSec
      ) {
        finishedSegments.shift();
      }
    },
    getSegments: () => (points.length === 0 ? [] : finishedSegments.concat(getNewestSegment())),
  };
}

/** Builds the segments of a finished pitch line. Null entries are frames without a note. */
export function buildTrace(points: readonly (TracePoint | null)[]): TraceSegment[] {
  const builder = createTraceBuilder();
  for (const point of points) if (point !== null) builder.appendPoint(point);
  return builder.getSegments();
}
