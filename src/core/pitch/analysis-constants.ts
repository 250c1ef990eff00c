import { FRAME_INTERVAL_SEC } from './pitch-frame';

export const MIN_PITCH_HZ = 60;
export const MAX_PITCH_HZ = 1500;

/** Keeps the harmonics that carry a voice's pitch, at a sixth of a microphone's sample count. */
export const ANALYSIS_RATE_HZ = 8000;

export const HOP_LENGTH = Math.round(ANALYSIS_RATE_HZ * FRAME_INTERVAL_SEC);

/** 46 ms: almost three periods of the lowest pitch. */
export const WINDOW_LENGTH = 368;

/** Fits the window plus the longest lag, so the autocorrelation does not wrap around. */
export const FFT_SIZE = 512;
