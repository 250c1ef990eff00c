import fc from 'fast-check';

import { fitViewport, INITIAL_VIEWPORT } from './viewport';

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
