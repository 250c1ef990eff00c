export type FloatArray = Float32Array | Float64Array;

/** `input` interleaves real and imaginary parts. The result goes to `real` and `imaginary`. */
type ComplexFft = (input: FloatArray, real: Float64Array, imaginary: Float64Array) => void;

/** Element `n` is the offset in `input` of the value whose index is `n` with its bits reversed. */
function createInputOffsets(size: number): Int32Array {
  const offsets = new Int32Array(size);
  for (let index = 1; index < size; index++) {
    offsets[index] = (offsets[index >> 1] >> 1) + (index & 1) * size;
  }
  return offsets;
}

// The first pass needs no twiddle factors, and also reorders the input. Array access dominates
// the cost on Hermes, so a separate reordering pass would add a fifth.

function applyFirstRadix2Pass(
  input: FloatArray,
  offsets: Int32Array,
  real: Float64Array,
  imaginary: Float64Array,
): void {
  for (let index = 0, size = real.length; index < size; index += 2) {
    const a = offsets[index];
    const b = a + size;
    const aRe = input[a];
    const aIm = input[a + 1];
    const bRe = input[b];
    const bIm = input[b + 1];
    real[index] = aRe + bRe;
    imaginary[index] = aIm + bIm;
    real[index + 1] = aRe - bRe;
    imaginary[index + 1] = aIm - bIm;
  }
}

function applyFirstRadix4Pass(
  input: FloatArray,
  offsets: Int32Array,
  real: Float64Array,
  imaginary: Float64Array,
): void {
  for (let index = 0, size = real.length, halfSize = size / 2; index < size; index += 4) {
    const a = offsets[index];
    const b = a + size;
    const c = a + halfSize;
    const d = c + size;
    const aRe = input[a];
    const aIm = input[a + 1];
    const bRe = input[b];
    const bIm = input[b + 1];
    const cRe = input[c];
    const cIm = input[c + 1];
    const dRe = input[d];
    const dIm = input[d + 1];
    real[index] = aRe + bRe + cRe + dRe;
    imaginary[index] = aIm + bIm + cIm + dIm;
    real[index + 1] = aRe - bRe + cIm - dIm;
    imaginary[index + 1] = aIm - bIm - cRe + dRe;
    real[index + 2] = aRe + bRe - cRe - dRe;
    imaginary[index + 2] = aIm + bIm - cIm - dIm;
    real[index + 3] = aRe - bRe - cIm + dIm;
    imaginary[index + 3] = aIm - bIm + cRe - dRe;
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
      const bRe = real[b];
      const bIm = imaginary[b];
      const cRe = real[c];
      const cIm = imaginary[c];
      const dRe = real[d];
      const dIm = imaginary[d];
      const rotatedBRe = bRe * cos2 + bIm * sin2;
      const rotatedBIm = bIm * cos2 - bRe * sin2;
      const rotatedCRe = cRe * cos1 + cIm * sin1;
      const rotatedCIm = cIm * cos1 - cRe * sin1;
      const rotatedDRe = dRe * cos3 + dIm * sin3;
      const rotatedDIm = dIm * cos3 - dRe * sin3;
      const evenSumRe = aRe + rotatedBRe;
      const evenSumIm = aIm + rotatedBIm;
      const evenDiffRe = aRe - rotatedBRe;
      const evenDiffIm = aIm - rotatedBIm;
      const oddSumRe = rotatedCRe + rotatedDRe;
      const oddSumIm = rotatedCIm + rotatedDIm;
      const oddDiffRe = rotatedCRe - rotatedDRe;
      const oddDiffIm = rotatedCIm - rotatedDIm;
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
  const applyFirstPass = isPowerOfFour ? applyFirstRadix4Pass : applyFirstRadix2Pass;
  const offsets = createInputOffsets(size);
  return (input, real, imaginary) => {
    applyFirstPass(input, offsets, real, imaginary);
    for (let span = isPowerOfFour ? 4 : 2; span < size; span *= 4) {
      applyRadix4Pass(real, imaginary, span, sines);
    }
  };
}
