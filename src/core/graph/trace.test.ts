import { buildSegmentShape } from './segment-shape';
import { buildTrace, createTraceBuilder, createTracePoint } from './trace';

const SCALE = { pixelsPerSec: 100, pixelsPerSemitone: 20 };

function createPoints({ startSec = 0, count, midi = 60, intonation = 'in-tune' }) {
  return Array.from({ length: count }, (_, index) => ({
    timeSec: startSec + index / 100,
    midi,
    intonation,
  }));
}

test('a finished segment keeps its identity when points are appended', () => {
  const builder = createTraceBuilder();
  createPoints({ count: 110 }).forEach(builder.appendPoint);
  const [finishedSegment] = builder.getSegments();
  createPoints({ startSec: 1.1, count: 10 }).forEach(builder.appendPoint);
  expect(builder.getSegments()[0]).toBe(finishedSegment);
});

test('an unverified pitch is drawn but not judged', () => {
  const frame = { timeSec: 1, pitch: null, unverifiedMidi: 60, rms: 0.1, isClipping: false };
  expect(createTracePoint(frame, () => 'in-tune')).toEqual({
    timeSec: 1,
    midi: 60,
    intonation: null,
  });
});

test('the line continues across a segment boundary', () => {
  const [first, second] = buildTrace(createPoints({ count: 110 }));
  expect(second.points[0]).toBe(first.points.at(-1));
});

test('discards segments that ended before the given time', () => {
  const builder = createTraceBuilder();
  createPoints({ count: 400 }).forEach(builder.appendPoint);
  builder.discardBefore(2.1);
  expect(builder.getSegments().map((segment) => segment.startSec)).toEqual([2, 3]);
});

test('a 30 ms outlier is outside the sustained range', () => {
  const [segment] = buildTrace([
    ...createPoints({ count: 20 }),
    ...createPoints({ startSec: 0.2, count: 3, midi: 72 }),
  ]);
  expect(segment.sustainedRange).toEqual({ lowMidi: 60, highMidi: 60 });
});

test('the bounds stay the same while a note continues', () => {
  const [shortSegment] = buildTrace(createPoints({ count: 10, midi: 60.2 }));
  const [longSegment] = buildTrace(createPoints({ count: 90, midi: 60.4 }));
  expect(buildSegmentShape(longSegment, SCALE).bounds).toEqual(
    buildSegmentShape(shortSegment, SCALE).bounds,
  );
});

test('the path breaks at a silence', () => {
  const [segment] = buildTrace([
    ...createPoints({ count: 2 }),
    ...createPoints({ startSec: 0.2, count: 2 }),
  ]);
  expect(buildSegmentShape(segment, SCALE).paths.get('in-tune')).toBe(
    'M30 30L30 30L40 30M230 30L230 30L240 30',
  );
});

test('a new color starts at the last point of the previous color', () => {
  const [segment] = buildTrace([
    ...createPoints({ count: 2 }),
    ...createPoints({ startSec: 0.02, count: 1, midi: 59.5, intonation: 'flat' }),
  ]);
  expect(buildSegmentShape(segment, SCALE).paths.get('flat')).toBe('M40 30L50 130');
});
