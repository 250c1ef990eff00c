/** More than the bar count of the widest seek bar. The overview holds up to twice as many. */
const MIN_PEAK_COUNT = 400;

export const PEAK_SCALE = 10_000;

interface LevelOverview {
  pushLevel(rms: number): void;
  /** Whole numbers, in units of 0.0001 RMS, each the maximum over an equal share of the levels. */
  getPeaks(): number[];
}

/** A waveform overview of a stream of unknown length, in constant memory. */
export function createLevelOverview(): LevelOverview {
  let peaks: number[] = [];
  let levelsPerPeak = 1;
  let levelCount = 0;

  function halveResolution(): void {
    peaks = Array.from({ length: MIN_PEAK_COUNT }, (_, index) =>
      Math.max(peaks[2 * index], peaks[2 * index + 1]),
    );
    levelsPerPeak *= 2;
  }

  return {
    pushLevel(rms) {
      if (levelCount === 2 * MIN_PEAK_COUNT * levelsPerPeak) halveResolution();
      if (levelCount % levelsPerPeak === 0) peaks.push(rms);
      else if (rms > peaks[peaks.length - 1]) peaks[peaks.length - 1] = rms;
      levelCount += 1;
    },
    getPeaks: () => peaks.map((peak) => Math.round(peak * PEAK_SCALE)),
  };
}
