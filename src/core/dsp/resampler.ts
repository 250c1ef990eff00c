import { ensureCapacity } from './ensure-capacity';
import { applyKernel, createSincKernel, UNROLL_FACTOR } from './sinc-kernel';

export interface ResamplerOptions {
  inputRateHz: number;
  outputRateHz: number;
}

export interface Resampler {
  /** Returns the output that `samples` completes, as a view that the next call overwrites. */
  resampleChunk: (samples: Float32Array) => Float32Array;
}

/** Kernel half-width, in periods of the lower rate. */
const ZERO_CROSSING_COUNT = 4;

/** Bounds the kernel table for unusual rate pairs; common pairs need fewer phases and are exact. */
const MAX_PHASE_COUNT = 512;

function getGreatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : getGreatestCommonDivisor(b, a % b);
}

/**
 * Streaming polyphase resampler. Output sample `n` describes the time `n / outputRateHz`, with no
 * phase shift, however the input is divided into chunks. Equal rates pass through unchanged.
 */
export function createResampler({ inputRateHz, outputRateHz }: ResamplerOptions): Resampler {
  if (inputRateHz === outputRateHz) return { resampleChunk: (samples) => samples };

  const zeroSpacing = Math.max(1, inputRateHz / outputRateHz);
  const tapCount =
    UNROLL_FACTOR * Math.round((2 * ZERO_CROSSING_COUNT * zeroSpacing) / UNROLL_FACTOR);
  const exactPhaseCount = outputRateHz / getGreatestCommonDivisor(inputRateHz, outputRateHz);
  const phaseCount = Math.min(exactPhaseCount, MAX_PHASE_COUNT);
  const kernels = Array.from({ length: phaseCount }, (_, phase) =>
    createSincKernel(tapCount, zeroSpacing, phase / phaseCount),
  );

  let input: Float32Array = new Float32Array(tapCount);
  let output: Float32Array = new Float32Array(0);
  // Leading zeros center the first kernel on the first sample.
  let inputLength = tapCount / 2 - 1;
  // Start of the next kernel within `input`, in units of 1 / outputRateHz samples: never rounded.
  let position = 0;

  function resampleChunk(samples: Float32Array): Float32Array {
    input = ensureCapacity(input, inputLength + samples.length);
    output = ensureCapacity(output, Math.ceil((input.length * outputRateHz) / inputRateHz));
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

  return { resampleChunk };
}
