import { createRealFft } from '../dsp/real-fft';
import { getRms } from '../dsp/level';
import { createDirectPath } from './direct-path';
import { addPartitionOutput, createFilterPartition, updatePartition } from './filter-partition';
import { BIN_COUNT, BLOCK_FFT_SIZE, BLOCK_LENGTH } from './leak-constants';
import { createPrecisionEstimator } from './precision-estimator';
import { clearSpectrum, createSpectrum, type Spectrum } from './spectrum';

/** One microphone block, split in two. The next block overwrites it. */
export interface FilteredBlock {
  /** The microphone's samples minus the predicted echo: the singer. */
  residualSamples: Float32Array;
  residual: Spectrum;
  echo: Spectrum;
  echoRms: number;
  /** The error that the filter expects of its own prediction. */
  uncertaintyRms: number;
}

interface EchoFilter {
  /** Appends the next block of the track to the filter's input. */
  pushReference: (samples: Float32Array) => void;
  subtractEcho: (microphone: Float32Array) => FilteredBlock;
  /** Learns from the block that `subtractEcho` last returned. */
  adaptWeights: () => void;
  resetWeights: () => void;
  /** The next call overwrites the result. */
  getImpulseResponse: () => Float32Array;
}

/** The filter spans 192 ms; what a room reflects later is below the loudspeaker's distortion. */
export const PARTITION_COUNT = 6;

/** Expected power of the first partition, and of each later one relative to the one before. */
const FIRST_PARTITION_VARIANCE = 0.1;
const PARTITION_DECAY = 0.35;

/**
 * Models the path from loudspeaker to microphone with a partitioned frequency-domain Kalman filter.
 * The singer is its observation noise, so bins that the voice occupies adapt slowly.
 */
export function createEchoFilter(): EchoFilter {
  const fft = createRealFft(BLOCK_FFT_SIZE);
  const directPath = createDirectPath();
  const estimatePrecisions = createPrecisionEstimator();
  const partitions = Array.from({ length: PARTITION_COUNT }, (_, index) =>
    createFilterPartition(FIRST_PARTITION_VARIANCE * PARTITION_DECAY ** index),
  );
  // Newest first: element n is the input of partition n.
  const references = partitions.map(() => createSpectrum(BLOCK_FFT_SIZE));
  const referenceWindow = new Float32Array(BLOCK_FFT_SIZE);
  const window = new Float32Array(BLOCK_FFT_SIZE);
  const firstHalf = window.subarray(0, BLOCK_LENGTH);
  const secondHalf = window.subarray(BLOCK_LENGTH);
  const impulseResponse = new Float32Array(PARTITION_COUNT * BLOCK_LENGTH);
  const echoVariances = new Float64Array(BIN_COUNT);
  const block: FilteredBlock = {
    residualSamples: new Float32Array(BLOCK_LENGTH),
    residual: createSpectrum(BLOCK_FFT_SIZE),
    echo: createSpectrum(BLOCK_FFT_SIZE),
    echoRms: 0,
    uncertaintyRms: 0,
  };
  let updateCount = 0;

  function pushReference(samples: Float32Array): void {
    referenceWindow.copyWithin(0, BLOCK_LENGTH).set(samples, BLOCK_LENGTH);
    const recycled = references[PARTITION_COUNT - 1];
    references.copyWithin(1, 0)[0] = recycled;
    fft.transformForward(referenceWindow, recycled.real, recycled.imaginary);
  }

  function subtractEcho(microphone: Float32Array): FilteredBlock {
    const { echo, residual, residualSamples } = block;
    clearSpectrum(echo);
    echoVariances.fill(0);
    for (let index = 0; index < PARTITION_COUNT; index++) {
      addPartitionOutput(partitions[index], references[index], echo, echoVariances);
    }
    // Parseval's theorem, over the positive frequencies.
    block.uncertaintyRms = Math.sqrt(2 * echoVariances.reduce((a, b) => a + b)) / BLOCK_FFT_SIZE;
    fft.transformInverse(echo.real, echo.imaginary, window);
    // Overlap-save: only the second half is free of circular wrap-around.
    firstHalf.fill(0);
    block.echoRms = getRms(secondHalf);
    fft.transformForward(window, echo.real, echo.imaginary);
    for (let index = 0; index < BLOCK_LENGTH; index++) {
      residualSamples[index] = microphone[index] - secondHalf[index];
    }
    secondHalf.set(residualSamples);
    fft.transformForward(window, residual.real, residual.imaginary);
    return block;
  }

  /** Removes the taps beyond one block, which would wrap around. */
  function constrainWeights({ real, imaginary }: Spectrum): void {
    fft.transformInverse(real, imaginary, window);
    secondHalf.fill(0);
    fft.transformForward(window, real, imaginary);
  }

  function adaptWeights(): void {
    const precisions = estimatePrecisions(block.residual, echoVariances);
    directPath.updateWeights(partitions[0].weights, references[0], block.residual, precisions);
    for (let index = 0; index < PARTITION_COUNT; index++) {
      updatePartition(partitions[index], references[index], block.residual, precisions);
    }
    // One partition per block is as accurate as all of them, at a fraction of the cost.
    constrainWeights(partitions[updateCount++ % PARTITION_COUNT].weights);
  }

  function resetWeights(): void {
    directPath.resetVariances();
    for (const { weights, variances, priorVariance } of partitions) {
      clearSpectrum(weights);
      variances.fill(priorVariance);
    }
  }

  function getImpulseResponse(): Float32Array {
    partitions.forEach(({ weights }, index) => {
      fft.transformInverse(weights.real, weights.imaginary, window);
      impulseResponse.set(firstHalf, index * BLOCK_LENGTH);
    });
    return impulseResponse;
  }

  return { pushReference, subtractEcho, adaptWeights, resetWeights, getImpulseResponse };
}
