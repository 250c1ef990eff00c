import { createRealFft } from '../dsp/real-fft';
import { BIN_COUNT, FFT_SIZE, HOP_LENGTH, WINDOW_LENGTH } from './analysis-constants';

export interface Spectrum {
  /** `BIN_COUNT` positive values whose squares sum to the band's power. Reused by each frame. */
  magnitudes: Float64Array;
  rms: number;
}

interface SpectrumAnalyzer {
  /** Takes samples at the analysis rate. */
  pushSamples: (samples: Float32Array) => void;
}

/** Pole of the DC-blocking filter: a cutoff of 13 Hz, far below the lowest pitch. */
const DC_BLOCKER_POLE = 0.99;

/** Samples beyond this, like NaN, come from a fault and are replaced by zero. */
const MAX_VALID_SAMPLE = 16;

/** Keeps later ratios and logarithms finite in digital silence. */
const MIN_POWER = 1e-20;

/** Hann window, scaled so that the squares of a windowed frame sum to its mean power. */
const WINDOW = Float64Array.from(
  { length: WINDOW_LENGTH },
  (_, index) =>
    Math.sin((Math.PI * (index + 0.5)) / WINDOW_LENGTH) ** 2 / Math.sqrt((3 / 8) * WINDOW_LENGTH),
);

/** Returns the power of the windowed frame. */
function applyWindow(samples: Float32Array, window: Float64Array, output: Float64Array): number {
  let power = 0;
  for (let index = 0, { length } = window; index < length; index++) {
    const value = samples[index] * window[index];
    output[index] = value;
    power += value * value;
  }
  return power;
}

function computeMagnitudes(
  real: Float64Array,
  imaginary: Float64Array,
  output: Float64Array,
): void {
  const { sqrt } = Math;
  const scale = 2 / FFT_SIZE;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const re = real[bin];
    const im = imaginary[bin];
    output[bin] = sqrt(scale * (re * re + im * im) + MIN_POWER);
  }
}

/** Calls `onSpectrum` once per hop. The first window is centered on the first sample. */
export function createSpectrumAnalyzer(onSpectrum: (spectrum: Spectrum) => void): SpectrumAnalyzer {
  const fft = createRealFft(FFT_SIZE);
  const frame = new Float32Array(WINDOW_LENGTH);
  const windowed = new Float64Array(FFT_SIZE);
  const real = new Float64Array(FFT_SIZE / 2 + 1);
  const imaginary = new Float64Array(FFT_SIZE / 2 + 1);
  const magnitudes = new Float64Array(BIN_COUNT);
  let frameLength = WINDOW_LENGTH / 2;
  let dcOffset = 0;

  function analyzeFrame(): void {
    const power = applyWindow(frame, WINDOW, windowed);
    fft.transformForward(windowed, real, imaginary);
    computeMagnitudes(real, imaginary, magnitudes);
    frame.copyWithin(0, HOP_LENGTH);
    frameLength -= HOP_LENGTH;
    onSpectrum({ magnitudes, rms: Math.sqrt(power) });
  }

  return {
    pushSamples(samples) {
      for (let index = 0, { length } = samples; index < length; index++) {
        const sample = samples[index];
        const isValid = sample < MAX_VALID_SAMPLE && sample > -MAX_VALID_SAMPLE;
        const filtered = isValid ? sample - dcOffset : 0;
        dcOffset += (1 - DC_BLOCKER_POLE) * filtered;
        frame[frameLength++] = filtered;
        if (frameLength === WINDOW_LENGTH) analyzeFrame();
      }
    },
  };
}
