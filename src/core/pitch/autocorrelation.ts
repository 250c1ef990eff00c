import { createCosineTransform } from '../dsp/cosine-transform';
import { convertHzToMidi, STANDARD_A4_HZ } from '../music/tuning';
import { ANALYSIS_RATE_HZ, FFT_SIZE, MIN_PITCH_HZ, WINDOW_LENGTH } from './analysis-constants';

export interface CorrelationPeak {
  /** Period in samples at the analysis rate; fractional. */
  lag: number;
  /** Normalized height: near 0 for noise, near 1 for a clean, steady note. */
  periodicity: number;
}

/** Returns the peaks by ascending lag. Their heights are divided by `normalizer`. */
type PeakFinder = (spectrum: Float64Array, normalizer: number) => CorrelationPeak[];

/**
 * The search starts above the pitch range. A tone that is too high then has its own peak and is
 * rejected, where otherwise it would be read an octave lower.
 */
const MIN_LAG = 3;
const MAX_LAG = Math.ceil(ANALYSIS_RATE_HZ / MIN_PITCH_HZ) + 3;

const MIN_PERIODICITY = 0.02;

/** Undoing only part of the window's taper favors a period over its multiples. */
const TAPER_COMPENSATION_EXPONENT = 0.51;

/** The transform of a magnitude spectrum tapers with lag as the window does from its center. */
const TAPER = Float64Array.from(
  { length: MAX_LAG + 2 },
  (_, lag) => Math.cos((Math.PI * lag) / WINDOW_LENGTH) ** 2,
);
const TAPER_COMPENSATION = TAPER.map((taper) => taper ** -TAPER_COMPENSATION_EXPONENT);

/** At standard tuning, so that the A4 setting cannot change what is detected. */
export function convertLagToMidi(lag: number): number {
  return convertHzToMidi(ANALYSIS_RATE_HZ / lag, STANDARD_A4_HZ);
}

/** Periodicity as a share of a perfect tone's at the same lag, which is only 0.6 at 60 Hz. */
export function computeClarity({ lag, periodicity }: CorrelationPeak): number {
  const index = Math.round(lag);
  return periodicity / (TAPER[index] * TAPER_COMPENSATION[index]);
}

/** The height comes from a cosine fit, because a parabola underestimates peaks at short lags. */
function interpolatePeak(lag: number, left: number, peak: number, right: number): CorrelationPeak {
  const slope = (right - left) / 2;
  const cosine = Math.max(0, (left + right) / (2 * peak));
  return {
    lag: lag + slope / (2 * peak - left - right),
    periodicity: Math.min(1, Math.sqrt(peak * peak + (slope * slope) / (1 - cosine * cosine))),
  };
}

/**
 * Generalized autocorrelation: the cosine transform of magnitudes instead of powers. One strong
 * harmonic then cannot outweigh the others, which is the usual cause of octave errors.
 */
export function createPeakFinder(): PeakFinder {
  const transformCosine = createCosineTransform(FFT_SIZE / 2);
  const correlation = new Float64Array(MAX_LAG + 2);

  return (spectrum, normalizer) => {
    transformCosine(spectrum, correlation);
    const peaks: CorrelationPeak[] = [];
    let left = Infinity;
    let center = Infinity;
    for (let lag = MIN_LAG - 1; lag <= MAX_LAG + 1; lag++) {
      const right = (correlation[lag] * TAPER_COMPENSATION[lag]) / normalizer;
      if (center > left && center >= right && center > MIN_PERIODICITY) {
        peaks.push(interpolatePeak(lag - 1, left, center, right));
      }
      left = center;
      center = right;
    }
    return peaks;
  };
}
