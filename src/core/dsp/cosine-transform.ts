import { createRealFft } from './real-fft';

/** Fills `output`, which has at most `size` elements. `input` has `size / 2` elements. */
type CosineTransform = (input: Float64Array, output: Float64Array) => void;

/**
 * Computes `output[n] = sum(input[k] * cos(PI * k * n / size))`: a type-I discrete cosine
 * transform whose upper half is zero. It takes one real FFT of `size`, half of what the equivalent
 * inverse FFT would take.
 */
export function createCosineTransform(size: number): CosineTransform {
  const fft = createRealFft(size);
  const buffers = {
    sines: Float64Array.from({ length: size / 2 }, (_, k) => Math.sin((Math.PI * k) / size)),
    folded: new Float64Array(size),
    real: new Float64Array(size / 2 + 1),
    imaginary: new Float64Array(size / 2 + 1),
  };

  return (input, output) => {
    const { sines, folded, real, imaginary } = buffers;
    folded[0] = input[0];
    for (let k = 1, mirror = size - 1; k < mirror; k++, mirror--) {
      const value = input[k];
      const upper = value * (0.5 + sines[k]);
      folded[k] = value - upper;
      folded[mirror] = upper;
    }
    fft.transformForward(folded, real, imaginary);
    // The real parts are the even outputs; the imaginary parts are the steps between odd outputs.
    let odd = input[0];
    for (let k = 1, complement = sines.length - 1; complement > 0; k++, complement--) {
      odd += input[k] * sines[complement];
    }
    for (let bin = 0, n = 0, { length } = output; n < length; bin++, n += 2) {
      odd -= imaginary[bin];
      output[n] = real[bin];
      if (n + 1 < length) output[n + 1] = odd;
    }
  };
}
