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
