import { ANALYSIS_RATE_HZ } from '../pitch/analysis-constants';

export const DECIMATION_FACTOR = 2;

/** 4 kHz covers every accepted pitch (up to 1500 Hz) at half the cost of the tracker's rate. */
export const CANCELLER_RATE_HZ = ANALYSIS_RATE_HZ / DECIMATION_FACTOR;

/** Samples processed at once: 32 ms, the longest power of two within the 40 ms latency budget. */
export const BLOCK_LENGTH = 128;

export const BLOCK_SEC = BLOCK_LENGTH / CANCELLER_RATE_HZ;

/** Overlap-save convolution transforms two blocks at a time. */
export const BLOCK_FFT_SIZE = 2 * BLOCK_LENGTH;

export const BIN_COUNT = BLOCK_FFT_SIZE / 2 + 1;
export const BIN_HZ = CANCELLER_RATE_HZ / BLOCK_FFT_SIZE;

/** Spectral power that is added to denominators, so that digital silence never gives 0 / 0. */
export const POWER_FLOOR = 1e-7;

/** The band in which the leak is looked for: above a small loudspeaker's bass, below aliasing. */
export const MIN_LEAK_HZ = 200;
export const MAX_LEAK_HZ = 1800;

/** Below this level (-54 dBFS) the track counts as silent. */
export const MIN_TRACK_RMS = 0.002;
