import { FRAME_INTERVAL_SEC } from './pitch-frame';

export const MIN_PITCH_HZ = 60;
export const MAX_PITCH_HZ = 1500;

/** Keeps the harmonics that carry a voice's pitch, at a sixth of a microphone's sample count. */
export const ANALYSIS_RATE_HZ = 8000;

export const HOP_LENGTH = Math.round(ANALYSIS_RATE_HZ * FRAME_INTERVAL_SEC);

/** A Hann window of 56 ms, which has 99.9% of its energy in the central 46 ms. */
export const WINDOW_LENGTH = 448;

export const FFT_SIZE = 512;
export const BIN_WIDTH_HZ = ANALYSIS_RATE_HZ / FFT_SIZE;

/** Bins up to 2 kHz are analyzed. Higher ones add more noise than evidence. */
export const BIN_COUNT = FFT_SIZE / 4;

/** A frame's pitch is decided this many frames later. Each adds 10 ms of latency. */
export const LOOKAHEAD_FRAME_COUNT = 3;
