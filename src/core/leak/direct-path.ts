import { PROCESS_NOISE, RESIDUAL_SCALE, VARIANCE_STEP } from './filter-partition';
import { BIN_COUNT, BIN_HZ } from './leak-constants';
import type { Spectrum } from './spectrum';

interface DirectPath {
  /** Updates `weights`, and scales `residual` down to the part that is still unexplained. */
  updateWeights: (
    weights: Spectrum,
    reference: Spectrum,
    residual: Spectrum,
    precisions: Float64Array,
  ) => void;
  resetVariances: () => void;
}

/** A triangular band of bins, with one Kalman state. */
interface Band {
  variance: number;
  /** Kalman gain of the current block. */
  gain: number;
  /** The track's power relative to the noise, summed over the band. */
  information: number;
  gradientRe: number;
  gradientIm: number;
}

/** The filter starts this long before the direct sound, to fit the ringing that precedes it. */
export const PRECURSOR_SEC = 0.002;

/** Bins from one band's center to the next: 250 Hz. */
const BAND_SPACING = 16;
const BAND_COUNT = (BIN_COUNT - 1) / BAND_SPACING + 1;

/** Expected power of the response, given that the track is already scaled to the microphone's level. */
const PRIOR_VARIANCE = 0.5;

const angles = Float64Array.from(
  { length: BIN_COUNT },
  (_, bin) => 2 * Math.PI * BIN_HZ * bin * PRECURSOR_SEC,
);
const cosines = angles.map(Math.cos);
const sines = angles.map(Math.sin);

/** Sums each band's gradient and information, with the precursor's delay taken out. */
function measureBands(
  bands: Band[],
  { real: referenceRe, imaginary: referenceIm }: Spectrum,
  { real: residualRe, imaginary: residualIm }: Spectrum,
  precisions: Float64Array,
): void {
  for (const band of bands) band.information = band.gradientRe = band.gradientIm = 0;
  for (let bin = 0; bin < BIN_COUNT - 1; bin++) {
    const re = referenceRe[bin] * cosines[bin] + referenceIm[bin] * sines[bin];
    const im = referenceIm[bin] * cosines[bin] - referenceRe[bin] * sines[bin];
    const gradientRe = re * residualRe[bin] + im * residualIm[bin];
    const gradientIm = re * residualIm[bin] - im * residualRe[bin];
    const power = re * re + im * im;
    const lowerIndex = (bin / BAND_SPACING) | 0;
    const upperWeight = precisions[bin] * (bin / BAND_SPACING - lowerIndex);
    const lowerWeight = precisions[bin] - upperWeight;
    const lower = bands[lowerIndex];
    const upper = bands[lowerIndex + 1];
    lower.information += lowerWeight * power;
    lower.gradientRe += lowerWeight * gradientRe;
    lower.gradientIm += lowerWeight * gradientIm;
    upper.information += upperWeight * power;
    upper.gradientRe += upperWeight * gradientRe;
    upper.gradientIm += upperWeight * gradientIm;
  }
}

/** Interpolates the bands' steps to each bin, and puts the precursor's delay back. */
function applyBands(bands: Band[], weights: Spectrum, residual: Spectrum): void {
  for (let bin = 0; bin < BIN_COUNT - 1; bin++) {
    const lowerIndex = (bin / BAND_SPACING) | 0;
    const fraction = bin / BAND_SPACING - lowerIndex;
    const lower = bands[lowerIndex];
    const upper = bands[lowerIndex + 1];
    const lowerGain = (1 - fraction) * lower.gain;
    const upperGain = fraction * upper.gain;
    const re = lowerGain * lower.gradientRe + upperGain * upper.gradientRe;
    const im = lowerGain * lower.gradientIm + upperGain * upper.gradientIm;
    const unexplained = 1 - lowerGain * lower.information - upperGain * upper.information;
    weights.real[bin] += RESIDUAL_SCALE * (re * cosines[bin] + im * sines[bin]);
    weights.imaginary[bin] += RESIDUAL_SCALE * (im * cosines[bin] - re * sines[bin]);
    residual.real[bin] *= unexplained;
    residual.imaginary[bin] *= unexplained;
  }
}

/**
 * Learns the sound that goes straight from loudspeaker to microphone. Its response is smooth, so it
 * is learned in wide bands, and a note that the track has not played before is mostly cancelled too.
 */
export function createDirectPath(): DirectPath {
  const bands = Array.from({ length: BAND_COUNT }, () => ({
    variance: PRIOR_VARIANCE,
    gain: 0,
    information: 0,
    gradientRe: 0,
    gradientIm: 0,
  }));
  return {
    updateWeights(weights, reference, residual, precisions) {
      measureBands(bands, reference, residual, precisions);
      for (const band of bands) {
        band.gain = band.variance / (1 + band.variance * band.information);
        band.variance *= 1 - VARIANCE_STEP * band.gain * band.information;
        band.variance += PROCESS_NOISE * (PRIOR_VARIANCE - band.variance);
      }
      applyBands(bands, weights, residual);
    },
    resetVariances() {
      for (const band of bands) band.variance = PRIOR_VARIANCE;
    },
  };
}
