/** A power of two, and far longer than the tracker's latency. */
const HISTORY_LENGTH = 8192;
const INDEX_MASK = HISTORY_LENGTH - 1;

/** Short, so that vibrato and slides barely lower the result. */
const MIN_WINDOW_LENGTH = 120;
const MIN_WINDOW_PERIODS = 1.5;

interface PeriodicityMeter {
  pushSamples(samples: Float32Array): void;
  /**
   * Normalized correlation of the sound around `centerIndex` with itself one `period` later, both
   * in samples. One voice alone is near 1, and every other sound lowers it.
   */
  measurePeriodicity(centerIndex: number, period: number): number;
}

export function createPeriodicityMeter(): PeriodicityMeter {
  const history = new Float32Array(HISTORY_LENGTH);
  let sampleCount = 0;
  return {
    pushSamples(samples) {
      for (let index = 0; index < samples.length; index++) {
        history[sampleCount++ & INDEX_MASK] = samples[index];
      }
    },
    measurePeriodicity(centerIndex, period) {
      const windowLength = Math.max(MIN_WINDOW_LENGTH, MIN_WINDOW_PERIODS * period);
      const startIndex = Math.round(centerIndex - (windowLength + period) / 2);
      const lag = Math.floor(period);
      const fraction = period - lag;
      let product = 0;
      let energy = 0;
      for (let index = startIndex; index < startIndex + windowLength; index++) {
        const sample = history[index & INDEX_MASK];
        const delayedSample =
          (1 - fraction) * history[(index + lag) & INDEX_MASK] +
          fraction * history[(index + lag + 1) & INDEX_MASK];
        product += sample * delayedSample;
        energy += sample * sample + delayedSample * delayedSample;
      }
      return energy > 0 ? (2 * product) / energy : 0;
    },
  };
}
