export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `values` must not be empty. */
export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

/** `values` must not be empty. */
export function getMedian(values: readonly number[]): number {
  const sorted = [...values].sort((left, right) => left - right);
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
}

/** Population standard deviation. `values` must not be empty. */
export function getStandardDeviation(values: readonly number[]): number {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map((value) => (value - mean) ** 2)));
}

/**
 * Estimates the mode as the median of the narrowest interval that holds half of `values` (the
 * "shorth"). Unlike the median, it is not moved by outliers on one side. `values` must not be empty.
 */
export function estimateMode(values: readonly number[]): number {
  const sorted = [...values].sort((left, right) => left - right);
  const halfCount = Math.ceil(sorted.length / 2);
  const widths = sorted.slice(halfCount - 1).map((value, index) => value - sorted[index]);
  const startIndex = widths.indexOf(Math.min(...widths));
  return getMedian(sorted.slice(startIndex, startIndex + halfCount));
}
