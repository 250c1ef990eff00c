import { createRealFft } from '../dsp/real-fft';
import { CANCELLER_RATE_HZ, MAX_LEAK_HZ, MIN_LEAK_HZ, POWER_FLOOR } from './leak-constants';
import { createSpectrum, type Spectrum } from './spectrum';

/** About a second of the track is searched at once. */
export const CORRELATION_LENGTH = 4096;

const FIRST_BIN = Math.round((MIN_LEAK_HZ * CORRELATION_LENGTH) / CANCELLER_RATE_HZ);
const END_BIN = Math.round((MAX_LEAK_HZ * CORRELATION_LENGTH) / CANCELLER_RATE_HZ);

/** Samples faded at each end. Abrupt ends would correlate with each other. */
const TAPER_LENGTH = 128;

/**
 * Element `n` of the result is large if `microphone` holds `reference` from index `n` on, filtered
 * by `impulseResponse` where one is given. The next call overwrites the result.
 */
type Correlator = (
  reference: Float32Array,
  microphone: Float32Array,
  impulseResponse: Float32Array | null,
) => Float32Array;

function taperEnds(samples: Float32Array, length: number): void {
  for (let index = 0; index < TAPER_LENGTH; index++) {
    const factor = Math.sin((Math.PI * index) / (2 * TAPER_LENGTH)) ** 2;
    samples[index] *= factor;
    samples[length - 1 - index] *= factor;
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

/** Gives each bin of the leak's band a magnitude of 1, and the others 0. */
function whitenSpectrum({ real, imaginary }: Spectrum): void {
  const { sqrt } = Math;
  for (let bin = FIRST_BIN; bin < END_BIN; bin++) {
    const re = real[bin];
    const im = imaginary[bin];
    const magnitude = sqrt(re * re + im * im) + POWER_FLOOR;
    real[bin] = re / magnitude;
    imaginary[bin] = im / magnitude;
  }
  real.fill(0, 0, FIRST_BIN).fill(0, END_BIN);
  imaginary.fill(0, 0, FIRST_BIN).fill(0, END_BIN);
}

/**
 * Cross-correlation with the phase transform (GCC-PHAT). Every frequency counts equally, so the few
 * that hold the singer's harmonics neither hide the peak nor imitate one.
 */
export function createCorrelator(): Correlator {
  const fft = createRealFft(CORRELATION_LENGTH);
  const window = new Float32Array(CORRELATION_LENGTH);
  const product = createSpectrum(CORRELATION_LENGTH);
  const factor = createSpectrum(CORRELATION_LENGTH);

  function transformTapered(samples: Float32Array, { real, imaginary }: Spectrum): void {
    window.fill(0, samples.length).set(samples);
    taperEnds(window, samples.length);
    fft.transformForward(window, real, imaginary);
  }

  return (reference, microphone, impulseResponse) => {
    transformTapered(reference, product);
    transformTapered(microphone, factor);
    multiplySpectrum(product, factor, -1);
    if (impulseResponse) {
      window.fill(0).set(impulseResponse);
      fft.transformForward(window, factor.real, factor.imaginary);
      multiplySpectrum(product, factor, 1);
    }
    whitenSpectrum(product);
    fft.transformInverse(product.real, product.imaginary, window);
    return window;
  };
}
