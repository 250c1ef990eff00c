import type { PitchFrame } from '../pitch/pitch-frame';
import type { TimedNote } from '../sound/timed-notes';
import type { OwnSoundPhase } from './own-sound';

export interface FrameEvent {
  type: 'frame';
  /** Its `pitch` is null unless `ownSoundPhase` is `silent`, so the app's sound is never scored. */
  frame: PitchFrame;
  ownSoundPhase: OwnSoundPhase;
  /** Capture time at which the latest `play-cue` begins to be heard; null until it has started. */
  cueStartSec: number | null;
}

/** The events of every exercise. `stop` means that frames have ceased, for whatever reason. */
export type ExerciseEvent = FrameEvent | { type: 'stop' };

export type ExerciseEffect<Result> =
  | { type: 'play-tone'; midi: number; durationSec: number }
  | { type: 'play-cue'; notes: readonly TimedNote[] }
  | { type: 'signal-success' }
  | { type: 'save-result'; result: Result }
  | { type: 'stop-listening' };

export interface ExerciseStep<State, Result> {
  state: State;
  effects?: readonly ExerciseEffect<Result>[];
}

/** `Command` is the union of the user's actions in the exercise. */
export interface Exercise<State, Command, Result> {
  initialState: State;
  step: (state: State, event: ExerciseEvent | Command) => ExerciseStep<State, Result>;
}

/** The effects that end an exercise with `result`. */
export function createFinishEffects<Result>(result: Result): ExerciseEffect<Result>[] {
  return [{ type: 'save-result', result }, { type: 'stop-listening' }];
}
