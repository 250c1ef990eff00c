/** Returns the RMS level, because the sample maxima of a mastered song are all at full scale. */
export function computePeak(samples: Float32Array): number {
  const sampleCount = samples.length;
  let sumOfSquares = 0;
  for (let index = 0; index < sampleCount; index++) sumOfSquares += samples[index] * samples[index];
  return Math.sqrt(sumOfSquares / sampleCount);
}

/** Resamples peaks of any scale to `barCount` values from 0 to 1; the loudest is 1. */
export function fitPeaks(peaks: ArrayLike<number>, barCount: number): number[] {
  const bars = Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * peaks.length) / barCount);
    const endIndex = Math.floor(((barIndex + 1) * peaks.length) / barCount);
    let maxPeak = peaks[startIndex] ?? 0;
    for (let index = startIndex; index < endIndex; index++) {
      maxPeak = Math.max(maxPeak, peaks[index]);
    }
    return maxPeak;
  });
  const maxBar = Math.max(...bars);
  return maxBar > 0 ? bars.map((bar) => bar / maxBar) : bars;
}
