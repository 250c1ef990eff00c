/** Transforms `real` and `imaginary` in place. The input must be in bit-reversed order. */
type ComplexFft = (real: Float64Array, imaginary: Float64Array) => void;

/** Element `n` is `n` with its log2(size) bits reversed. */
export function createBitReversalTable(size: number): Int32Array {
  const table = new Int32Array(size);
  for (let index = 1; index < size; index++) {
    table[index] = (table[index >> 1] >> 1) + (index & 1) * (size >> 1);
  }
  return table;
}

function applyRadix2Pass(values: Float64Array): void {
  for (let index = 0, size = values.length; index < size; index += 2) {
    const even = values[index];
    const odd = values[index + 1];
    values[index] = even + odd;
    values[index + 1] = even - odd;
  }
}

/** Merges each four adjacent transforms of length `span` into one of length `4 * span`. */
function applyRadix4Pass(
  real: Float64Array,
  imaginary: Float64Array,
  span: number,
  sines: Float64Array,
): void {
  const size = real.length;
  const cosineOffset = size / 4;
  const stride = 4 * span;
  for (let offset = 0; offset < span; offset++) {
    const angle = (offset * size) / stride;
    const sin1 = sines[angle];
    const sin2 = sines[2 * angle];
    const sin3 = sines[3 * angle];
    const cos1 = sines[angle + cosineOffset];
    const cos2 = sines[2 * angle + cosineOffset];
    const cos3 = sines[3 * angle + cosineOffset];
    for (let a = offset; a < size; a += stride) {
      const b = a + span;
      const c = b + span;
      const d = c + span;
      const aRe = real[a];
      const aIm = imaginary[a];
      let bRe = real[b];
      let bIm = imaginary[b];
      let cRe = real[c];
      let cIm = imaginary[c];
      let dRe = real[d];
      let dIm = imaginary[d];
      // At offset 0 every twiddle factor is 1.
      if (offset > 0) {
        const rotatedBRe = bRe * cos2 + bIm * sin2;
        const rotatedCRe = cRe * cos1 + cIm * sin1;
        const rotatedDRe = dRe * cos3 + dIm * sin3;
        bIm = bIm * cos2 - bRe * sin2;
        cIm = cIm * cos1 - cRe * sin1;
        dIm = dIm * cos3 - dRe * sin3;
        bRe = rotatedBRe;
        cRe = rotatedCRe;
        dRe = rotatedDRe;
      }
      const evenSumRe = aRe + bRe;
      const evenSumIm = aIm + bIm;
      const evenDiffRe = aRe - bRe;
      const evenDiffIm = aIm - bIm;
      const oddSumRe = cRe + dRe;
      const oddSumIm = cIm + dIm;
      const oddDiffRe = cRe - dRe;
      const oddDiffIm = cIm - dIm;
      real[a] = evenSumRe + oddSumRe;
      imaginary[a] = evenSumIm + oddSumIm;
      real[b] = evenDiffRe + oddDiffIm;
      imaginary[b] = evenDiffIm - oddDiffRe;
      real[c] = evenSumRe - oddSumRe;
      imaginary[c] = evenSumIm - oddSumIm;
      real[d] = evenDiffRe - oddDiffIm;
      imaginary[d] = evenDiffIm + oddDiffRe;
    }
  }
}

/** Radix-4 decimation-in-time FFT. `size` is a power of two, 4 or more. */
export function createComplexFft(size: number): ComplexFft {
  const sines = Float64Array.from({ length: size }, (_, index) =>
    Math.sin((2 * Math.PI * index) / size),
  );
  const isPowerOfFour = Math.round(Math.log2(size)) % 2 === 0;
  return (real, imaginary) => {
    if (!isPowerOfFour) {
      applyRadix2Pass(real);
      applyRadix2Pass(imaginary);
    }
    for (let span = isPowerOfFour ? 1 : 2; span < size; span *= 4) {
      applyRadix4Pass(real, imaginary, span, sines);
    }
  };
}
