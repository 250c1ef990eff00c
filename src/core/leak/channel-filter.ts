import { createRealFft } from '../dsp/real-fft';
import { createDirectPath } from './direct-path';
import { addPartitionOutput, createFilterPartition, updatePartition } from './filter-partition';
import { BLOCK_FFT_SIZE, BLOCK_LENGTH } from './leak-constants';
import { clearSpectrum, createSpectrum, type Spectrum } from './spectrum';

interface ChannelFilter {
  /** Appends the channel's next block to the filter's input. */
  pushReference: (samples: Float32Array) => void;
  /** Adds the filter's output to `echo`, and that output's error variance to `echoVariances`. */
  addOutput: (echo: Spectrum, echoVariances: Float64Array) => void;
  adaptWeights: (residual: Spectrum, precisions: Float64Array) => void;
  resetWeights: () => void;
  /** The next call overwrites the result. */
  getImpulseResponse: () => Float32Array;
}

/** The filter spans 192 ms; what a room reflects later is below the loudspeaker's distortion. */
export const PARTITION_COUNT = 6;

/** Expected power of the first partition, and of each later one relative to the one before. */
const FIRST_PARTITION_VARIANCE = 0.1;
const PARTITION_DECAY = 0.35;

/** The path from one channel of the track to the microphone: a partitioned Kalman filter. */
export function createChannelFilter(): ChannelFilter {
  const fft = createRealFft(BLOCK_FFT_SIZE);
  const directPath = createDirectPath();
  const partitions = Array.from({ length: PARTITION_COUNT }, (_, index) =>
    createFilterPartition(FIRST_PARTITION_VARIANCE * PARTITION_DECAY ** index),
  );
  // Newest first: element n is the input of partition n.
  const references = partitions.map(() => createSpectrum(BLOCK_FFT_SIZE));
  const referenceWindow = new Float32Array(BLOCK_FFT_SIZE);
  const window = new Float32Array(BLOCK_FFT_SIZE);
  const impulseResponse = new Float32Array(PARTITION_COUNT * BLOCK_LENGTH);
  let updateCount = 0;

  /** Removes the taps beyond one block, which would wrap around. */
  function constrainWeights({ real, imaginary }: Spectrum): void {
    fft.transformInverse(real, imaginary, window);
    fft.transformForward(window.fill(0, BLOCK_LENGTH), real, imaginary);
  }

  return {
    pushReference(samples) {
      referenceWindow.copyWithin(0, BLOCK_LENGTH).set(samples, BLOCK_LENGTH);
      const recycled = references[PARTITION_COUNT - 1];
      references.copyWithin(1, 0)[0] = recycled;
      fft.transformForward(referenceWindow, recycled.real, recycled.imaginary);
    },
    addOutput(echo, echoVariances) {
      for (let index = 0; index < PARTITION_COUNT; index++) {
        addPartitionOutput(partitions[index], references[index], echo, echoVariances);
      }
    },
    adaptWeights(residual, precisions) {
      directPath.updateWeights(partitions[0].weights, references[0], residual, precisions);
      for (let index = 0; index < PARTITION_COUNT; index++) {
        updatePartition(partitions[index], references[index], residual, precisions);
      }
      // One partition per block is as accurate as all of them, at a fraction of the cost.
      constrainWeights(partitions[updateCount++ % PARTITION_COUNT].weights);
    },
    resetWeights() {
      directPath.resetVariances();
      for (const { weights, variances, priorVariance } of partitions) {
        clearSpectrum(weights);
        variances.fill(priorVariance);
      }
    },
    getImpulseResponse() {
      partitions.forEach(({ weights }, index) => {
        fft.transformInverse(weights.real, weights.imaginary, window);
        impulseResponse.set(window.subarray(0, BLOCK_LENGTH), index * BLOCK_LENGTH);
      });
      return impulseResponse;
    },
  };
}
