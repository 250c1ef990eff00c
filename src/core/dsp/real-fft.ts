import { createComplexFft, type FloatArray } from './complex-fft';

/** `samples` has `size` elements; `real` and `imaginary` hold bins 0 to `size / 2` inclusive. */
export interface RealFft {
  /** Unscaled forward transform. Leaves `samples` unchanged. */
  transformForward: (samples: FloatArray, real: FloatArray, imaginary: FloatArray) => void;
  /** Exact inverse of `transformForward`. Leaves `real` and `imaginary` unchanged. */
  transformInverse: (real: FloatArray, imaginary: FloatArray, samples: FloatArray) => void;
}

const MIN_SIZE = 8;

/** Packs even and odd samples into one complex FFT of half the size. Transforms do not allocate. */
export function createRealFft(size: number): RealFft {
  if (size < MIN_SIZE || (size & (size - 1)) !== 0) {
    throw new RangeError(`size must be a power of two of at least ${MIN_SIZE}, got ${size}`);
  }
  const angles = Float64Array.from(
    { length: size / 4 + 1 },
    (_, bin) => (2 * Math.PI * bin) / size,
  );
  // Each transform copies these to locals, which Hermes reads faster than closure variables.
  const plan = {
    halfSize: size / 2,
    packedRe: new Float64Array(size / 2),
    packedIm: new Float64Array(size / 2),
    swapped: new Float64Array(size),
    cosines: angles.map(Math.cos),
    sines: angles.map(Math.sin),
  };
  const transformComplex = createComplexFft(size / 2);

  function transformForward(samples: FloatArray, real: FloatArray, imaginary: FloatArray): void {
    const { halfSize, packedRe, packedIm, cosines, sines } = plan;
    transformComplex(samples, packedRe, packedIm);
    real[0] = packedRe[0] + packedIm[0];
    real[halfSize] = packedRe[0] - packedIm[0];
    imaginary[0] = imaginary[halfSize] = 0;
    for (let bin = 1, mirror = halfSize - 1; bin <= mirror; bin++, mirror--) {
      const binRe = packedRe[bin];
      const binIm = packedIm[bin];
      const evenRe = 0.5 * (binRe + packedRe[mirror]);
      const evenIm = 0.5 * (binIm - packedIm[mirror]);
      const oddRe = binIm - evenIm;
      const oddIm = evenRe - binRe;
      const cos = cosines[bin];
      const sin = sines[bin];
      const rotatedRe = oddRe * cos + oddIm * sin;
      const rotatedIm = oddIm * cos - oddRe * sin;
      real[bin] = evenRe + rotatedRe;
      imaginary[bin] = evenIm + rotatedIm;
      real[mirror] = evenRe - rotatedRe;
      imaginary[mirror] = rotatedIm - evenIm;
    }
  }

  function transformInverse(real: FloatArray, imaginary: FloatArray, samples: FloatArray): void {
    const { halfSize, packedRe, packedIm, swapped, cosines, sines } = plan;
    // A forward transform with real and imaginary parts swapped is an inverse transform.
    swapped[1] = 0.5 * (real[0] + real[halfSize]);
    swapped[0] = 0.5 * (real[0] - real[halfSize]);
    for (let bin = 1, mirror = halfSize - 1; bin <= mirror; bin++, mirror--) {
      const binRe = real[bin];
      const binIm = imaginary[bin];
      const evenRe = 0.5 * (binRe + real[mirror]);
      const evenIm = 0.5 * (binIm - imaginary[mirror]);
      const rotatedRe = binRe - evenRe;
      const rotatedIm = binIm - evenIm;
      const cos = cosines[bin];
      const sin = sines[bin];
      const oddRe = rotatedRe * cos - rotatedIm * sin;
      const oddIm = rotatedIm * cos + rotatedRe * sin;
      swapped[2 * bin] = evenIm + oddRe;
      swapped[2 * bin + 1] = evenRe - oddIm;
      swapped[2 * mirror] = oddRe - evenIm;
      swapped[2 * mirror + 1] = evenRe + oddIm;
    }
    transformComplex(swapped, packedIm, packedRe);
    const scale = 1 / halfSize;
    for (let index = 0; index < halfSize; index++) {
      samples[2 * index] = scale * packedRe[index];
      samples[2 * index + 1] = scale * packedIm[index];
    }
  }

  return { transformForward, transformInverse };
}
