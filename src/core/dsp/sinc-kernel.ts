/** Tap counts must be a multiple of this: `applyKernel` is unrolled to save time on Hermes. */
export const UNROLL_FACTOR = 4;

/** Hann-windowed sinc with unity gain at DC, centered `fraction` after tap `tapCount / 2 - 1`. */
export function createSincKernel(
  tapCount: number,
  zeroSpacing: number,
  fraction: number,
): Float64Array {
  const kernel = Float64Array.from({ length: tapCount }, (_, index) => {
    const offset = index - (tapCount / 2 - 1) - fraction;
    const angle = (Math.PI * offset) / zeroSpacing;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * Math.cos((Math.PI * offset) / tapCount) ** 2;
  });
  const gain = kernel.reduce((sum, tap) => sum + tap);
  return kernel.map((tap) => tap / gain);
}

/** Dot product of `kernel` with `input` from `startIndex` on. */
export function applyKernel(kernel: Float64Array, input: Float32Array, startIndex: number): number {
  const tapCount = kernel.length;
  let sum = 0;
  for (let tap = 0, index = startIndex; tap < tapCount; tap += 4, index += 4) {
    sum +=
      kernel[tap] * input[index] +
      kernel[tap + 1] * input[index + 1] +
      kernel[tap + 2] * input[index + 2] +
      kernel[tap + 3] * input[index + 3];
  }
  return sum;
}
