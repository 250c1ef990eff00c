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

/** Expected change of the gain per block, relative. Follows a volume step in about 10 blocks. */
const GAIN_DEVIATION = 0.04;

/** Expected error of `offsetSec` per block; 100 ppm of drift is 3.2 µs. */
const OFFSET_DEVIATION_SEC = 6e-6;

/** Share of each offset correction that is attributed to drift: a time constant of 50 blocks. */
const DRIFT_STEP = 0.02;

const STEP_SCORE = 3;
const MIN_GAIN_STEP = 0.8;
const MAX_GAIN_STEP = 1.25;

/** The part of a measured error to believe, given the deviation that is expected. */
function weighMeasurement({ value, variance }: Measurement, deviation: number): number {
  const priorVariance = Math.max(deviation ** 2, value ** 2 - STEP_SCORE ** 2 * variance);
  return (value * priorVariance) / (priorVariance + variance);
}

/** One step of a phase-locked loop and a gain control, which spare the filter from relearning. */
export function correctAlignment(alignment: Alignment, fit: EchoFit): Alignment {
  const correctionSec = weighMeasurement(fit.timeError, OFFSET_DEVIATION_SEC);
  return {
    offsetSec: alignment.offsetSec + correctionSec + alignment.drift * BLOCK_SEC,
    drift: alignment.drift + (DRIFT_STEP * correctionSec) / BLOCK_SEC,
    gain:
      alignment.gain *
      clamp(1 + weighMeasurement(fit.gainError, GAIN_DEVIATION), MIN_GAIN_STEP, MAX_GAIN_STEP),
  };
}
