import { clamp } from '../math/numbers';
import type { EchoFit, Measurement } from './echo-fit';
import { BLOCK_SEC } from './leak-constants';

/** Which moment of the track the microphone is hearing, and how loudly. */
export interface Alignment {
  /** Time in the track minus time on the microphone's clock. */
  offsetSec: number;
  /** Change of `offsetSec` per second: the two clocks' difference in speed. */
  drift: number;
  /** Scales the track to the level at the microphone, so the filter's weights stay near 1. */
  gain: number;
}

/** Expected change of the gain per block, relative: a loudspeaker compresses loud passages. */
const GAIN_DEVIATION = 0.02;

/** Largest factor by which the gain changes per block: 60 dB per second. */
const MAX_GAIN_STEP = 1.25;

/** Expected error of `offsetSec` per block; 100 ppm of drift is 3.2 µs. */
const OFFSET_DEVIATION_SEC = 6e-6;

/** Clocks stay within these limits. Without them the loop could follow a singer in unison. */
const MAX_OFFSET_STEP_SEC = 2e-5;
const MAX_DRIFT = 4e-4;

/** Share of each offset correction that is attributed to drift: a time constant of about 1 s. */
const DRIFT_STEP = 0.03;

/** An error of more standard deviations than this is a real step, such as a volume button's. */
const STEP_SCORE = 4;

/** Returns the part of a measured error to believe, given the deviation that is expected. */
function weighMeasurement({ value, variance }: Measurement, deviation: number): number {
  const priorVariance = Math.max(deviation ** 2, value ** 2 - STEP_SCORE ** 2 * variance);
  return (value * priorVariance) / (priorVariance + variance);
}

/** One step of a phase-locked loop and a gain control, which spare the filter from relearning. */
export function correctAlignment({ offsetSec, drift, gain }: Alignment, fit: EchoFit): Alignment {
  const errorSec = weighMeasurement(fit.timeError, OFFSET_DEVIATION_SEC);
  const stepSec = clamp(errorSec, -MAX_OFFSET_STEP_SEC, MAX_OFFSET_STEP_SEC);
  const gainFactor = 1 + weighMeasurement(fit.gainError, GAIN_DEVIATION);
  return {
    offsetSec: offsetSec + stepSec + drift * BLOCK_SEC,
    drift: clamp(drift + (DRIFT_STEP * stepSec) / BLOCK_SEC, -MAX_DRIFT, MAX_DRIFT),
    gain: gain * clamp(gainFactor, 1 / MAX_GAIN_STEP, MAX_GAIN_STEP),
  };
}
