export interface ResamplerOptions {
  inputRateHz: number;
  outputRateHz: number;
  /** Kernel half-width in periods of the lower rate. Larger is sharper and slower. Default 4. */
  zeroCrossingCount?: number;
}

export interface Resampler {
  /** Returns the output that `samples` completes, as a view that the next call overwrites. */
  resampleChunk: (samples: Float32Array) => Float32Array;
  /** An output sample is available once the input is this far past its time. */
  latencySec: number;
}

/** Bounds the kernel table for unusual rate pairs; common pairs need fewer phases and are exact. */
const MAX_PHASE_COUNT = 512;

/** The inner loop is unrolled by this factor, which saves interpreter time on Hermes. */
const UNROLL_FACTOR = 4;

function getGreatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : getGreatestCommonDivisor(b, a % b);
}

/** Hann-windowed sinc with unity gain at DC, centered `fraction` after tap `tapCount / 2 - 1`. */
function createKernel(tapCount: number, zeroSpacing: number, fraction: number): Float64Array {
  const kernel = Float64Array.from({ length: tapCount }, (_, index) => {
    const offset = index - (tapCount / 2 - 1) - fraction;
    const angle = (Math.PI * offset) / zeroSpacing;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * Math.cos((Math.PI * offset) / tapCount) ** 2;
  });
  const gain = kernel.reduce((sum, tap) => sum + tap);
  return kernel.map((tap) => tap / gain);
}

function applyKernel(kernel: Float64Array, input: Float32Array, startIndex: number): number {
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

/**
 * Streaming polyphase resampler. Output sample `n` describes the time `n / outputRateHz`, with no
 * phase shift, however the input is divided into chunks. Equal rates pass through unchanged.
 */
export function createResampler(options: ResamplerOptions): Resampler {
  const { inputRateHz, outputRateHz, zeroCrossingCount = 4 } = options;
  if (inputRateHz === outputRateHz) return { resampleChunk: (samples) => samples, latencySec: 0 };

  const zeroSpacing = Math.max(1, inputRateHz / outputRateHz);
  const tapCount =
    UNROLL_FACTOR * Math.round((2 * zeroCrossingCount * zeroSpacing) / UNROLL_FACTOR);
  const exactPhaseCount = outputRateHz / getGreatestCommonDivisor(inputRateHz, outputRateHz);
  const phaseCount = Math.min(exactPhaseCount, MAX_PHASE_COUNT);
  const kernels = Array.from({ length: phaseCount }, (_, phase) =>
    createKernel(tapCount, zeroSpacing, phase / phaseCount),
  );

  let input = new Float32Array(tapCount);
  let output = new Float32Array(0);
  // Leading zeros center the first kernel on the first sample.
  let inputLength = tapCount / 2 - 1;
  // Start of the next kernel within `input`, in units of 1 / outputRateHz samples: never rounded.
  let position = 0;

  function growBuffers(capacity: number): void {
    const grownInput = new Float32Array(capacity);
    grownInput.set(input);
    input = grownInput;
    output = new Float32Array(Math.ceil((capacity * outputRateHz) / inputRateHz));
  }

  function resampleChunk(samples: Float32Array): Float32Array {
    if (tapCount + samples.length > input.length) growBuffers(tapCount + samples.length);
    input.set(samples, inputLength);
    inputLength += samples.length;

    const endPosition = (inputLength - tapCount + 1) * outputRateHz;
    let outputLength = 0;
    for (; position < endPosition; position += inputRateHz) {
      const remainder = position % outputRateHz;
      const kernel = kernels[((remainder * phaseCount) / outputRateHz) | 0];
      output[outputLength++] = applyKernel(kernel, input, (position - remainder) / outputRateHz);
    }

    const consumedCount = Math.floor(position / outputRateHz);
    input.copyWithin(0, consumedCount, inputLength);
    inputLength -= consumedCount;
    position -= consumedCount * outputRateHz;
    return output.subarray(0, outputLength);
  }

  return { resampleChunk, latencySec: tapCount / 2 / inputRateHz };
}
