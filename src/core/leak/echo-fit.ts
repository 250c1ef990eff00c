import type { FilteredBlock } from './echo-filter';
import { BIN_HZ, MAX_LEAK_HZ, MIN_LEAK_HZ, POWER_FLOOR } from './leak-constants';

/** A weighted least-squares estimate. */
export interface Measurement {
  value: number;
  variance: number;
}

/** How the predicted echo differs from the one that the microphone heard. */
export interface EchoFit {
  /** From 1 (subtracting it emptied every bin) through 0 (no effect) to -1 (it only added sound). */
  benefit: number;
  /** Relative; positive if the real echo is louder. */
  gainError: Measurement;
  /** In seconds; positive if the real echo is further into the track. */
  timeError: Measurement;
}

/** The spectra are zero-padded to twice their length, so every second bin is redundant. */
const BIN_STRIDE = 2;
const FIRST_BIN = Math.round(MIN_LEAK_HZ / BIN_HZ);
const END_BIN = Math.round(MAX_LEAK_HZ / BIN_HZ);

/** Power, relative to the echo's, that is assumed to remain in a bin however well it cancels. */
const MODEL_ERROR = 0.1;

/** Applies a Hann window, so that one loud partial does not decide every bin. */
function readWindowed(values: Float64Array, bin: number): number {
  return values[bin] - (values[bin - BIN_STRIDE] + values[bin + BIN_STRIDE]) / 2;
}

/** Regresses the residual on the echo and its derivative, discounting bins that hold the voice. */
export function measureEchoFit({ echo, residual }: FilteredBlock): EchoFit {
  let benefitSum = 0;
  let gainSum = 0;
  let gainWeight = POWER_FLOOR;
  let timeSum = 0;
  let timeWeight = POWER_FLOOR;
  let voicePower = 0;
  for (let bin = FIRST_BIN; bin < END_BIN; bin += BIN_STRIDE) {
    const re = readWindowed(echo.real, bin);
    const im = readWindowed(echo.imaginary, bin);
    const errorRe = readWindowed(residual.real, bin);
    const errorIm = readWindowed(residual.imaginary, bin);
    const echoPower = re * re + im * im;
    const residualPower = errorRe * errorRe + errorIm * errorIm + POWER_FLOOR;
    const inPhase = re * errorRe + im * errorIm;
    const quadrature = re * errorIm - im * errorRe;
    const microphonePower = residualPower + 2 * inPhase + echoPower;
    // Averaged with the lower bins, since one bin's power is a noisy estimate.
    voicePower = (voicePower + residualPower) / 2;
    const precision = 1 / (voicePower + MODEL_ERROR * echoPower);
    const radiansPerSec = 2 * Math.PI * BIN_HZ * bin;
    benefitSum += (microphonePower - residualPower) / (microphonePower + residualPower);
    gainSum += precision * inPhase;
    gainWeight += precision * echoPower;
    timeSum += precision * radiansPerSec * quadrature;
    timeWeight += precision * radiansPerSec * radiansPerSec * echoPower;
  }
  return {
    benefit: (BIN_STRIDE * benefitSum) / (END_BIN - FIRST_BIN),
    gainError: { value: gainSum / gainWeight, variance: 1 / gainWeight },
    timeError: { value: timeSum / timeWeight, variance: 1 / timeWeight },
  };
}
