import { CLICK_INTERVAL_SEC, estimateOutputDelayMs } from './output-delay';

test.each([
  ['uneven taps with one outlier', [190, 230, 200, 220, 600, 180, 210, 210], 210],
  ['taps just ahead of the clicks', [-20, -30, -10, 0, -40, -20, -30, -10], 0],
  ['too few taps', [200, 200, 200], null],
  ['taps that ignore the clicks', [0, 300, 100, 500, 200, 600, 400, -100], null],
])('estimates the delay from %s', (_, lagsMs, expectedMs) => {
  const tapTimesSec = lagsMs.map((lagMs, index) => (index + 3) * CLICK_INTERVAL_SEC + lagMs / 1000);

  expect(estimateOutputDelayMs(tapTimesSec)).toBe(expectedMs);
});
