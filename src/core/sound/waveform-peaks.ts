/** Peak count of a whole file: more than the bar count of the widest seek bar. */
export const WAVEFORM_PEAK_COUNT = 400;

/** Bounds the cost of a long file. Short buckets are read in full. */
const MAX_SAMPLES_PER_PEAK = 1000;

/**
 * Returns the RMS level of each of `peakCount` equal parts of `samples`. RMS shows the phrases of
 * a mastered song, whose sample maxima are all at full scale.
 */
export function computePeaks(samples: Float32Array, peakCount = WAVEFORM_PEAK_COUNT): number[] {
  return Array.from({ length: peakCount }, (_, peakIndex) => {
    const [start, end] = getBucketBounds(peakIndex, peakCount, samples.length);
    const stride = Math.max(1, (end - start) / MAX_SAMPLES_PER_PEAK);
    let sumOfSquares = 0;
    let sampleCount = 0;
    for (let index = start; index < end; index += stride) {
      sumOfSquares += samples[Math.floor(index)] ** 2;
      sampleCount += 1;
    }
    return sampleCount === 0 ? 0 : Math.sqrt(sumOfSquares / sampleCount);
  });
}

/** Resamples peaks of any scale to `barCount` values from 0 to 1; the loudest is 1. */
export function fitPeaks(peaks: ArrayLike<number>, barCount: number): number[] {
  const bars = Array.from({ length: barCount }, (_, barIndex) => {
    const [start, end] = getBucketBounds(barIndex, barCount, peaks.length);
    let maxPeak = 0;
    for (let index = start; index < end; index++) maxPeak = Math.max(maxPeak, peaks[index]);
    return maxPeak;
  });
  const maxBar = Math.max(...bars);
  return maxBar > 0 ? bars.map((bar) => bar / maxBar) : bars;
}

/** A bucket is empty only if `length` is 0. */
function getBucketBounds(index: number, bucketCount: number, length: number): [number, number] {
  const start = Math.floor((index * length) / bucketCount);
  const end = Math.floor(((index + 1) * length) / bucketCount);
  return [start, Math.min(length, Math.max(end, start + 1))];
}
