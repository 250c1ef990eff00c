/** Bins 0 to `fftSize / 2`, inclusive, of a real signal's Fourier transform. */
export interface Spectrum {
  real: Float64Array;
  imaginary: Float64Array;
}

export function createSpectrum(fftSize: number): Spectrum {
  const binCount = fftSize / 2 + 1;
  return { real: new Float64Array(binCount), imaginary: new Float64Array(binCount) };
}

export function clearSpectrum({ real, imaginary }: Spectrum): void {
  real.fill(0);
  imaginary.fill(0);
}
