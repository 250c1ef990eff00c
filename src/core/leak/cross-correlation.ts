import { getRms } from '../dsp/level';
import { createRealFft } from '../dsp/real-fft';
import {
  BLOCK_LENGTH,
  CANCELLER_RATE_HZ,
  MAX_LEAK_HZ,
  MIN_LEAK_HZ,
  POWER_FLOOR,
} from './leak-constants';
import { createSpectrum, type Spectrum } from './spectrum';

/** About a second of the track is searched at once. */
export const CORRELATION_LENGTH = 4096;

const FIRST_BIN = Math.round((MIN_LEAK_HZ * CORRELATION_LENGTH) / CANCELLER_RATE_HZ);
const END_BIN = Math.round((MAX_LEAK_HZ * CORRELATION_LENGTH) / CANCELLER_RATE_HZ);

/** RMS level below which sound is noise, and is not amplified further. */
const LEVEL_FLOOR = 0.003;

/** Smooths over about 10 Hz to each side. Whitening each bin alone blurs the onsets of held notes. */
const POWER_DECAY_PER_BIN = 0.9;

/** The microphone holds a quarter of the reference's duration, and the voice besides. */
const REFERENCE_WEIGHT = 0.1;

/**
 * Element `n` of the result is large if `microphone` holds `reference` from index `n` on, filtered
 * by `impulseResponse` where one is given. The next call overwrites the result.
 */
type Correlator = (
  reference: Float32Array,
  microphone: Float32Array,
  impulseResponse: Float32Array | null,
) => Float32Array;

/**
 * Evens out the level, so that a drum hit or a loud sung note does not outweigh the rest. Also
 * fades both ends, which would otherwise correlate with each other.
 */
function writeLeveled(samples: Float32Array, output: Float32Array): void {
  const { length } = samples;
  let gain = 0;
  for (let end = BLOCK_LENGTH; end <= length; end += BLOCK_LENGTH) {
    const level = getRms(samples.subarray(end - BLOCK_LENGTH / 2, end + BLOCK_LENGTH / 2));
    const endGain = end === length ? 0 : 1 / (level + LEVEL_FLOOR);
    const gainStep = (endGain - gain) / BLOCK_LENGTH;
    for (let index = end - BLOCK_LENGTH; index < end; index++) {
      output[index] = gain * samples[index];
      gain += gainStep;
    }
  }
}

/** Multiplies the first spectrum by the second, or by its conjugate if `sign` is -1. */
function multiplySpectrum(
  { real, imaginary }: Spectrum,
  { real: factorsRe, imaginary: factorsIm }: Spectrum,
  sign: 1 | -1,
): void {
  for (let bin = FIRST_BIN; bin < END_BIN; bin++) {
    const re = real[bin];
    const im = imaginary[bin];
    const factorRe = factorsRe[bin];
    const factorIm = sign * factorsIm[bin];
    real[bin] = re * factorRe - im * factorIm;
    imaginary[bin] = re * factorIm + im * factorRe;
  }
}

/** Divides `reference` by the smoothed power of both spectra, and clears it outside the leak's band. */
function whitenReference(
  { real, imaginary }: Spectrum,
  { real: microphoneRe, imaginary: microphoneIm }: Spectrum,
  powers: Float64Array,
): void {
  let power = 0;
  for (let bin = FIRST_BIN; bin < END_BIN; bin++) {
    const re = real[bin];
    const im = imaginary[bin];
    const heardRe = microphoneRe[bin];
    const heardIm = microphoneIm[bin];
    const binPower = heardRe * heardRe + heardIm * heardIm + REFERENCE_WEIGHT * (re * re + im * im);
    power = POWER_DECAY_PER_BIN * power + binPower;
    powers[bin] = power;
  }
  for (let bin = END_BIN - 1; bin >= FIRST_BIN; bin--) {
    power = POWER_DECAY_PER_BIN * power + powers[bin] + POWER_FLOOR;
    real[bin] /= power;
    imaginary[bin] /= power;
  }
  real.fill(0, 0, FIRST_BIN).fill(0, END_BIN);
  imaginary.fill(0, 0, FIRST_BIN).fill(0, END_BIN);
}

/**
 * Whitened cross-correlation. Every frequency counts about equally, so the few that hold the
 * singer's harmonics neither hide the peak nor imitate one.
 */
export function createCorrelator(): Correlator {
  const fft = createRealFft(CORRELATION_LENGTH);
  const window = new Float32Array(CORRELATION_LENGTH);
  const product = createSpectrum(CORRELATION_LENGTH);
  const factor = createSpectrum(CORRELATION_LENGTH);
  const powers = new Float64Array(END_BIN);

  function transformLeveled(samples: Float32Array, { real, imaginary }: Spectrum): void {
    writeLeveled(samples, window.fill(0, samples.length));
    fft.transformForward(window, real, imaginary);
  }

  return (reference, microphone, impulseResponse) => {
    transformLeveled(reference, product);
    transformLeveled(microphone, factor);
    whitenReference(product, factor, powers);
    multiplySpectrum(product, factor, -1);
    if (impulseResponse) {
      window.fill(0).set(impulseResponse);
      fft.transformForward(window, factor.real, factor.imaginary);
      multiplySpectrum(product, factor, 1);
    }
    fft.transformInverse(product.real, product.imaginary, window);
    return window;
  };
}
