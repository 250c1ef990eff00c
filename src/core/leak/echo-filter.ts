import { getRms } from '../dsp/level';
import { createRealFft } from '../dsp/real-fft';
import { createChannelFilter } from './channel-filter';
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
  pushReference: (midSamples: Float32Array, sideSamples: Float32Array) => void;
  subtractEcho: (microphone: Float32Array) => FilteredBlock;
  /** Learns from the block that `subtractEcho` last returned. */
  adaptWeights: () => void;
  resetWeights: () => void;
  /** Of the mid channel. The next call overwrites the result. */
  getImpulseResponse: () => Float32Array;
}

/**
 * Predicts the echo with a filter for each channel, since a phone's microphone is nearer to one of
 * its loudspeakers. The singer is the observation noise, so bins that hold the voice adapt slowly.
 */
export function createEchoFilter(): EchoFilter {
  const fft = createRealFft(BLOCK_FFT_SIZE);
  const midFilter = createChannelFilter();
  const sideFilter = createChannelFilter();
  const filters = [midFilter, sideFilter];
  const estimatePrecisions = createPrecisionEstimator();
  const window = new Float32Array(BLOCK_FFT_SIZE);
  const firstHalf = window.subarray(0, BLOCK_LENGTH);
  const secondHalf = window.subarray(BLOCK_LENGTH);
  const echoVariances = new Float64Array(BIN_COUNT);
  const block: FilteredBlock = {
    residualSamples: new Float32Array(BLOCK_LENGTH),
    residual: createSpectrum(BLOCK_FFT_SIZE),
    echo: createSpectrum(BLOCK_FFT_SIZE),
    echoRms: 0,
    uncertaintyRms: 0,
  };

  function subtractEcho(microphone: Float32Array): FilteredBlock {
    const { echo, residual, residualSamples } = block;
    clearSpectrum(echo);
    echoVariances.fill(0);
    for (const filter of filters) filter.addOutput(echo, echoVariances);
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

  return {
    pushReference(midSamples, sideSamples) {
      midFilter.pushReference(midSamples);
      sideFilter.pushReference(sideSamples);
    },
    subtractEcho,
    adaptWeights() {
      const precisions = estimatePrecisions(block.residual, echoVariances);
      for (const filter of filters) filter.adaptWeights(block.residual, precisions);
    },
    resetWeights() {
      for (const filter of filters) filter.resetWeights();
    },
    getImpulseResponse: midFilter.getImpulseResponse,
  };
}
