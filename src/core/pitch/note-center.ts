import { FRAME_INTERVAL_SEC, type Vibrato } from './pitch-frame';

/** One cycle of a typical vibrato, 5.4 Hz: the averaging time until a rate has been measured. */
const DEFAULT_CYCLE_FRAME_COUNT = 18.5;

/** The windows of this many frames after a leap still contain the previous note. */
const LEAP_TRANSITION_FRAME_COUNT = 2;

/** A step of this size is a new note once the pitch has been flat for `PLATEAU_FRAME_COUNT`. */
const MIN_STEP_SEMITONES = 0.6;
export const PLATEAU_FRAME_COUNT = 7;

/** Range of a plateau over its distance from the old center. A vibrato's crest exceeds 0.35. */
const MAX_PLATEAU_RANGE_RATIO = 0.25;

/** Mean of the `count` values before `end`; a fractional `count` weights the oldest partially. */
function getTrailingMean(values: readonly number[], count: number, end = values.length): number {
  const totalWeight = Math.min(count, end);
  let sum = 0;
  for (let index = end - 1, weight = totalWeight; weight > 0; index--, weight--) {
    sum += weight < 1 ? weight * values[index] : values[index];
  }
  return sum / totalWeight;
}

/** `history` holds the note's recent MIDI values. A mean over whole cycles cancels the vibrato. */
export function measureCenter(history: readonly number[], vibrato: Vibrato | null): number {
  if (vibrato === null) return getTrailingMean(history, DEFAULT_CYCLE_FRAME_COUNT);
  const cycleFrameCount = 1 / (vibrato.rateHz * FRAME_INTERVAL_SEC);
  if (history.length >= cycleFrameCount) return getTrailingMean(history, cycleFrameCount);
  // In the first cycle after a leap, the midrange is less biased than the mean.
  const settled = history.slice(Math.min(LEAP_TRANSITION_FRAME_COUNT, history.length - 1));
  return (Math.min(...settled) + Math.max(...settled)) / 2;
}

/** Whether the pitch has settled away from the center, in a way that no vibrato does. */
export function endsInPlateau(history: readonly number[]): boolean {
  const plateauStart = history.length - PLATEAU_FRAME_COUNT;
  if (plateauStart <= 0) return false;
  const oldCenter = getTrailingMean(history, DEFAULT_CYCLE_FRAME_COUNT, plateauStart);
  const distance = Math.abs(getTrailingMean(history, PLATEAU_FRAME_COUNT) - oldCenter);
  if (distance < MIN_STEP_SEMITONES) return false;
  const plateau = history.slice(plateauStart);
  return Math.max(...plateau) - Math.min(...plateau) < MAX_PLATEAU_RANGE_RATIO * distance;
}
