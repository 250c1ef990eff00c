import { getMean } from '../math/statistics';
import { FRAME_INTERVAL_SEC, type Vibrato } from './pitch-frame';

/** One cycle of a typical vibrato, 5.4 Hz: the averaging time until a rate has been measured. */
const DEFAULT_CYCLE_FRAME_COUNT = 18.5;

/** Regularizes the sinusoid fit, which would amplify the jitter of the first few frames. */
const FIT_REGULARIZATION = 0.15;

/** Halfway between a whole tone and a minor third. No vibrato deviates this far from its center. */
const LEAP_SEMITONES = 2.5;

/** A sung leap is a glide of up to this many frames, which the old center must not include. */
const GLIDE_FRAME_COUNT = 8;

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

/**
 * Returns the center of a sinusoid from less than one cycle of it. About the middle of `values`,
 * its sine part cancels in both their mean and the mean of their endpoints. Each of these is
 * therefore the center plus a known multiple of the cosine part's amplitude.
 */
function fitSinusoidCenter(values: readonly number[], cycleFrameCount: number): number {
  const { length } = values;
  const halfStepRadians = Math.PI / cycleFrameCount;
  const meanGain = Math.sin(halfStepRadians * length) / (length * Math.sin(halfStepRadians));
  const endpointGain = Math.cos(halfStepRadians * (length - 1));
  const mean = getMean(values);
  const endpointMean = (values[0] + values[length - 1]) / 2;
  const amplitude = (mean - endpointMean) / (meanGain - endpointGain + FIT_REGULARIZATION);
  return mean - meanGain * amplitude;
}

/** `history` holds the note's recent MIDI values. A mean over one cycle cancels the vibrato. */
export function measureCenter(history: readonly number[], vibrato: Vibrato | null): number {
  const cycleFrameCount = vibrato
    ? 1 / (vibrato.rateHz * FRAME_INTERVAL_SEC)
    : DEFAULT_CYCLE_FRAME_COUNT;
  if (history.length >= cycleFrameCount) return getTrailingMean(history, cycleFrameCount);
  if (history.length === 1) return history[0];
  // The first frame's window still contains the sound before the note.
  return fitSinusoidCenter(history.slice(1), cycleFrameCount);
}

/** Whether the newest pitch is too far from the center to be a vibrato or a step. */
export function endsInLeap(history: readonly number[]): boolean {
  const lastIndex = history.length - 1;
  // In a note's first cycle, every earlier frame is needed to cancel the vibrato.
  const end = lastIndex < DEFAULT_CYCLE_FRAME_COUNT ? lastIndex : lastIndex - GLIDE_FRAME_COUNT;
  const oldCenter = getTrailingMean(history, DEFAULT_CYCLE_FRAME_COUNT, end);
  return Math.abs(history[lastIndex] - oldCenter) > LEAP_SEMITONES;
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
