import { BIN_COUNT, FFT_SIZE } from './analysis-constants';

/** Half the width of a harmonic's spectral lobe, in bins. */
const HARMONIC_HALF_WIDTH = 2.4;

/** Machines hum below this bin, 250 Hz. */
const MAX_HUM_BIN = 16;

/** A lobe centered this many bins away from the fundamental belongs to another sound. */
const MAX_FUNDAMENTAL_OFFSET = 0.45;

/** Returns the power-weighted center of the five bins around `bin`. */
function measureLobeCenter(magnitudes: Float64Array, bin: number): number {
  let moment = 0;
  let power = 0;
  for (let neighbor = bin - 2; neighbor <= bin + 2; neighbor++) {
    moment += neighbor * magnitudes[neighbor] ** 2;
    power += magnitudes[neighbor] ** 2;
  }
  return moment / power;
}

/**
 * A hum near a subharmonic of the voice is mistaken for its fundamental. Unless the hum is then
 * left unmasked, it is never learned as noise, and the note stays an octave too low.
 */
function isFundamentalHum(magnitudes: Float64Array, fundamentalBin: number): boolean {
  if (fundamentalBin >= MAX_HUM_BIN) return false;
  const offset = measureLobeCenter(magnitudes, Math.round(fundamentalBin)) - fundamentalBin;
  return Math.abs(offset) > MAX_FUNDAMENTAL_OFFSET;
}

/** Sets `mask` to 1 in the bins that the harmonics of a note with period `lag` occupy. */
export function maskHarmonics(mask: Uint8Array, magnitudes: Float64Array, lag: number): void {
  const fundamentalBin = FFT_SIZE / lag;
  const firstHarmonic = isFundamentalHum(magnitudes, fundamentalBin) ? 2 : 1;
  const endBin = BIN_COUNT + HARMONIC_HALF_WIDTH;
  for (let bin = firstHarmonic * fundamentalBin; bin < endBin; bin += fundamentalBin) {
    mask.fill(1, Math.ceil(bin - HARMONIC_HALF_WIDTH), Math.ceil(bin + HARMONIC_HALF_WIDTH));
  }
}
