import { getRms } from '../dsp/level';

/** In standard deviations. The highest of a few thousand unrelated values is about 4. */
const MIN_PEAK_SCORE = 5;

/** In samples: a loudspeaker's phase response moves the peak by up to this much. */
const PEAK_HALF_WIDTH = 3;

function findHighestIndex(values: Float32Array, endIndex: number, canBeNegative: boolean): number {
  let peakIndex = 1;
  let peakPower = 0;
  for (let index = 1; index < endIndex; index++) {
    const value = values[index];
    if (value * value > peakPower && (canBeNegative || value > 0)) {
      peakPower = value * value;
      peakIndex = index;
    }
  }
  return peakIndex;
}

/** Returns the fractional index of the highest peak before `lagCount`, if it stands out. */
export function findClearPeak(
  correlation: Float32Array,
  lagCount: number,
  canBeNegative: boolean,
): number | null {
  const index = findHighestIndex(correlation, lagCount, canBeNegative);
  const [left, peak, right] = correlation.subarray(index - 1, index + 2);
  const minHeight = Math.max(MIN_PEAK_SCORE * getRms(correlation), Math.abs(left), Math.abs(right));
  if (Math.abs(peak) <= minHeight) return null;
  // The vertex of the parabola through the three values.
  return index + (left - right) / (2 * (left - 2 * peak + right));
}

export function getPeakHeight(correlation: Float32Array, index: number): number {
  const startIndex = Math.max(0, Math.round(index) - PEAK_HALF_WIDTH);
  const values = correlation.subarray(startIndex, startIndex + 2 * PEAK_HALF_WIDTH + 1);
  return Math.max(...values, -Math.min(...values));
}
