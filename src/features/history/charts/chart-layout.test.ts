import fc from 'fast-check';

import { computeChartLayout, findNearestIndex, PLOT_HEIGHT } from './chart-layout';
import { createNoteAxis, createNumberAxis } from './value-axes';

const WIDTH = 316;

const createPoint = (day: number, ...values: number[]) => ({
  date: new Date(Date.UTC(2027, 0, day)),
  values,
});

it('centers a single point', () => {
  expect(computeChartLayout([createPoint(1, 12)], WIDTH, createNumberAxis).lines).toEqual([
    [{ x: WIDTH / 2, y: PLOT_HEIGHT / 2 }],
  ]);
});

it('spaces points by time', () => {
  const { lines } = computeChartLayout(
    [1, 4, 31].map((day) => createPoint(day, 5)),
    WIDTH,
    createNumberAxis,
  );
  expect(lines[0].map(({ x }) => Math.round(x))).toEqual([8, 38, 308]);
});

it('draws the high note of a range above its low note', () => {
  const [[low], [high]] = computeChartLayout([createPoint(1, 45, 64)], WIDTH, createNoteAxis).lines;
  expect(high.y).toBeLessThan(low.y);
});

it('finds the point nearest to a touch', () => {
  const layout = computeChartLayout(
    [1, 2, 3, 31].map((day) => createPoint(day, 5)),
    WIDTH,
    createNumberAxis,
  );
  expect(findNearestIndex(layout, 100)).toBe(2);
});

it('keeps any values inside the plot, with two to seven integer ticks', () => {
  const values = fc.array(fc.integer({ min: 0, max: 1200 }), { minLength: 1, maxLength: 4 });
  const property = fc.property(values, (tenths) => {
    const points = tenths.map((value, index) => createPoint(index, value / 10));
    const { ticks, lines } = computeChartLayout(points, WIDTH, createNumberAxis);
    expect(lines[0].filter(({ y }) => !(y > 0 && y < PLOT_HEIGHT))).toEqual([]);
    expect(ticks.length).toBeGreaterThanOrEqual(2);
    expect(ticks.length).toBeLessThanOrEqual(7);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it.each([
  [45, 64, [43, 48, 55, 60, 67]],
  [36, 84, [36, 48, 60, 72, 84]],
  [63, 63, [60]],
])('labels the notes from MIDI %i to %i at %j', (minMidi, maxMidi, expectedTicks) => {
  expect(createNoteAxis(minMidi, maxMidi).tickValues).toEqual(expectedTicks);
});
