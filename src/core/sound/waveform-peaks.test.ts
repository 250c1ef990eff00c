import { fitPeaks } from './waveform-peaks';

test.each([
  [
    [1, 2, 8, 4],
    [0.25, 1],
  ],
  [
    [1, 2],
    [0.5, 0.5, 1, 1],
  ],
  [
    [0, 0],
    [0, 0],
  ],
  [[], [0, 0]],
])('fits the peaks %j to the bars %j', (peaks, expected) => {
  expect(fitPeaks(peaks, expected.length)).toEqual(expected);
});
