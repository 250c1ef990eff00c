import fc from 'fast-check';

import { getRangeSpan } from './midi-range';
import { exceedsSustainedRange, fitViewport, INITIAL_VIEWPORT } from './viewport';

/** One segment per note, with the playhead at the last one. */
function createContent(midis, targets = []) {
  const segments = midis.map((midi, index) => ({
    startSec: index / 2,
    points: [],
    sustainedRange: { lowMidi: midi, highMidi: midi },
  }));
  return { timeSec: midis.length / 2, segments, targets };
}

const melodies = fc.array(fc.double({ min: 35, max: 90, noNaN: true }), {
  minLength: 1,
  maxLength: 20,
});

test('the newest note is always in view', () => {
  fc.assert(
    fc.property(melodies, (midis) => {
      const { lowMidi, highMidi } = fitViewport(INITIAL_VIEWPORT, createContent(midis));
      return lowMidi < midis.at(-1) && midis.at(-1) < highMidi;
    }),
    { seed: 1 },
  );
});

test('fitting the same content again returns the same viewport', () => {
  fc.assert(
    fc.property(melodies, (midis) => {
      const viewport = fitViewport(INITIAL_VIEWPORT, createContent(midis));
      return fitViewport(viewport, createContent(midis)) === viewport;
    }),
    { seed: 2 },
  );
});

test('both edges fall between two lanes', () => {
  fc.assert(
    fc.property(melodies, (midis) => {
      const { lowMidi, highMidi } = fitViewport(INITIAL_VIEWPORT, createContent(midis));
      return lowMidi % 1 === 0.5 && highMidi % 1 === 0.5;
    }),
    { seed: 3 },
  );
});

test('silence does not move the viewport', () => {
  expect(fitViewport(INITIAL_VIEWPORT, createContent([]))).toBe(INITIAL_VIEWPORT);
});

test('a step within view does not move the viewport', () => {
  const viewport = fitViewport(INITIAL_VIEWPORT, createContent([69]));
  expect(fitViewport(viewport, createContent([69, 71]))).toBe(viewport);
});

test('shows both a target and a voice an octave below it', () => {
  const viewport = fitViewport(INITIAL_VIEWPORT, createContent([57], [{ midi: 69 }]));
  expect(viewport.lowMidi).toBeLessThan(57);
  expect(viewport.highMidi).toBeGreaterThan(69);
});

describe('after a wide leap has scrolled away', () => {
  const wideContent = createContent([57, 72]);
  const narrowContent = createContent([64]);
  const wideViewport = fitViewport(INITIAL_VIEWPORT, wideContent);
  const waitingViewport = fitViewport(wideViewport, { ...narrowContent, timeSec: 10 });

  test.each([
    [14.9, 19],
    [15, 10],
  ])('at 10 s, the span at %f s is %i semitones', (timeSec, expectedSpan) => {
    const viewport = fitViewport(waitingViewport, { ...narrowContent, timeSec });
    expect(getRangeSpan(viewport)).toBe(expectedSpan);
  });

  test('another leap restarts the delay', () => {
    const viewport = fitViewport(waitingViewport, { ...wideContent, timeSec: 12 });
    expect(getRangeSpan(fitViewport(viewport, { ...narrowContent, timeSec: 16 }))).toBe(19);
  });
});

test.each([
  ['the first note', [60], true],
  ['a note between earlier ones', [60, 67, 64], false],
  ['a slightly sharp repeat', [60, 60.3], false],
  ['a new highest note', [60, 67, 68], true],
  ['a new lowest note', [60, 67, 59], true],
])('whether %s exceeds the sustained range', (_, midis, expected) => {
  const { segments } = createContent(midis);
  expect(exceedsSustainedRange(segments.at(-1), segments.slice(0, -1))).toBe(expected);
});

test('a pan while zoomed out settles in one fit', () => {
  const wideViewport = fitViewport(INITIAL_VIEWPORT, createContent([57, 72]));
  const pannedViewport = fitViewport(wideViewport, createContent([45]));
  expect(fitViewport(pannedViewport, createContent([45]))).toBe(pannedViewport);
});
