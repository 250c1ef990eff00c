import { convertSensitivityToRms } from './sensitivity';

test.each([
  [0, 0.05],
  [0.5, 0.01],
  [1, 0.002],
])('sensitivity %d gates at %d RMS', (sensitivity, expectedRms) => {
  expect(convertSensitivityToRms(sensitivity)).toBeCloseTo(expectedRms, 6);
});
