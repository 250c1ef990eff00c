import { applyKernel, createSincKernel } from '../dsp/sinc-kernel';
import { DECIMATION_LEAD_LENGTH, decimateSamples, getDecimationInputLength } from './decimation';
import { BLOCK_LENGTH, DECIMATION_FACTOR } from './leak-constants';

interface BlockStreamOptions {
  /** Returns a replacement for `block`, or null to pass `original` on with its full bandwidth. */
  processBlock: (block: Float32Array, original: Float32Array) => Float32Array | null;
  onSamples: (samples: Float32Array) => void;
}

interface BlockStream {
  pushSamples: (samples: Float32Array) => void;
  /** Emits the last, incomplete block, and ends the stream. */
  flushSamples: () => void;
}

const STRIDE = DECIMATION_FACTOR * BLOCK_LENGTH;

/** With this many taps, interpolation lags by exactly `DECIMATION_LEAD_LENGTH` output samples. */
const midpointKernel = createSincKernel(DECIMATION_LEAD_LENGTH + 1, 1, 0.5);

function interpolateSamples(input: Float32Array, output: Float32Array): void {
  const centerIndex = midpointKernel.length / 2;
  for (let index = 0; index < BLOCK_LENGTH; index++) {
    output[2 * index] = applyKernel(midpointKernel, input, index);
    output[2 * index + 1] = input[index + centerIndex];
  }
}

/**
 * Divides a stream at the tracker's rate into blocks at the canceller's rate, and joins the results.
 * Output sample `n` describes the same time as input sample `n`, and follows it within 35 ms.
 */
export function createBlockStream({ processBlock, onSamples }: BlockStreamOptions): BlockStream {
  const input = new Float32Array(getDecimationInputLength(BLOCK_LENGTH));
  const original = input.subarray(0, STRIDE);
  const block = new Float32Array(BLOCK_LENGTH);
  const processed = new Float32Array(DECIMATION_LEAD_LENGTH + BLOCK_LENGTH);
  const interpolated = new Float32Array(STRIDE);
  // The first block starts with zeros, which center the kernel and are not part of the stream.
  let paddingLength = DECIMATION_LEAD_LENGTH;
  let inputLength = paddingLength;

  function emitBlock(outputLength = STRIDE): void {
    decimateSamples(input, 0, block);
    const replacement = processBlock(block, original);
    processed.copyWithin(0, BLOCK_LENGTH).set(replacement ?? block, DECIMATION_LEAD_LENGTH);
    if (replacement) interpolateSamples(processed, interpolated);
    onSamples((replacement ? interpolated : original).subarray(paddingLength, outputLength));
    paddingLength = 0;
    input.copyWithin(0, STRIDE);
    inputLength -= STRIDE;
  }

  return {
    pushSamples(samples) {
      for (let startIndex = 0; startIndex < samples.length;) {
        const part = samples.subarray(startIndex, startIndex + input.length - inputLength);
        input.set(part, inputLength);
        inputLength += part.length;
        startIndex += part.length;
        if (inputLength === input.length) emitBlock();
      }
    },
    flushSamples() {
      while (inputLength > paddingLength) {
        input.fill(0, inputLength);
        emitBlock(inputLength);
      }
    },
  };
}
