import type { LongToneResult, ResultDraft } from '../model/exercise-results';
import { DEFAULT_TOLERANCE_CENTS } from '../model/exercise-setups';
import type { PitchFrame } from '../pitch/pitch-frame';
import {
  createFinishEffects,
  type Exercise,
  type ExerciseEvent,
  type ExerciseStep,
  type FrameEvent,
} from './exercise';
import {
  advanceRun,
  EMPTY_RUN,
  getDurationSec,
  listFrames,
  type LongToneRun,
} from './long-tone-run';
import { getMeanAbsCents, getStdCents } from './offset-statistics';
import type { OwnSoundPhase } from './own-sound';

const TONE_SEC = 1;
const MIN_DURATION_SEC = 1;

export type LongToneDraft = ResultDraft<LongToneResult>;

type DropReason = 'too-short' | 'unsteady';

export interface ActiveLongTone {
  phase: 'active';
  /** Null for auto-lock. */
  chosenMidi: number | null;
  ownSoundPhase: OwnSoundPhase;
  run: LongToneRun;
  /** Why the latest sung run was not kept. */
  dropReason: DropReason | null;
}

export type LongToneState =
  | { phase: 'idle' }
  | ActiveLongTone
  | { phase: 'finished'; result: LongToneDraft; frames: readonly PitchFrame[] };

export type LongToneCommand = { type: 'start'; chosenMidi: number | null } | { type: 'reset' };

type Step = ExerciseStep<LongToneState, LongToneDraft>;

const INITIAL_STATE: LongToneState = { phase: 'idle' };

/** Null while auto-lock is still waiting for a steady note. */
export function getTargetMidi({ run, chosenMidi }: ActiveLongTone): number | null {
  return run.lock?.targetMidi ?? chosenMidi;
}

function startWaiting(chosenMidi: number | null): Step {
  const ownSoundPhase = chosenMidi === null ? 'silent' : 'playing';
  return {
    state: { phase: 'active', chosenMidi, ownSoundPhase, run: EMPTY_RUN, dropReason: null },
    effects:
      chosenMidi === null ? [] : [{ type: 'play-tone', midi: chosenMidi, durationSec: TONE_SEC }],
  };
}

/** Returns null when the run is not worth keeping. */
function finishRun({ run, chosenMidi }: ActiveLongTone): Step | null {
  const durationSec = getDurationSec(run);
  if (run.lock === null || durationSec < MIN_DURATION_SEC) return null;
  const { targetMidi, settledCents, statistics } = run.lock;
  const meanAbsCents = getMeanAbsCents(statistics);
  const isHit = meanAbsCents <= DEFAULT_TOLERANCE_CENTS;
  const result = {
    targetMidi,
    isAutoLocked: chosenMidi === null,
    durationSec,
    meanAbsCents,
    stdCents: getStdCents(statistics),
    notes: [{ targetMidi, settledCents: Math.round(settledCents), isHit }],
  };
  return {
    state: { phase: 'finished', result, frames: listFrames(run) },
    effects: createFinishEffects(result),
  };
}

/** Returns null for a sound that was both short and unsteady, such as a spoken word. */
function getDropReason(run: LongToneRun): DropReason | null {
  if (run.lock !== null) return 'too-short';
  return getDurationSec(run) >= MIN_DURATION_SEC ? 'unsteady' : null;
}

function advanceLongTone(state: ActiveLongTone, { frame, ownSoundPhase }: FrameEvent): Step {
  const run = advanceRun(state.run, frame, state.chosenMidi);
  if (run.voicedHold.heldFrames > 0) return { state: { ...state, ownSoundPhase, run } };
  const dropReason = getDropReason(state.run) ?? state.dropReason;
  return finishRun(state) ?? { state: { ...state, ownSoundPhase, run: EMPTY_RUN, dropReason } };
}

function stepLongTone(state: LongToneState, event: ExerciseEvent | LongToneCommand): Step {
  if (event.type === 'start') return startWaiting(event.chosenMidi);
  if (event.type === 'reset') return { state: INITIAL_STATE };
  if (state.phase !== 'active') return { state };
  if (event.type === 'frame') return advanceLongTone(state, event);
  return finishRun(state) ?? { state: INITIAL_STATE };
}

export const longToneExercise: Exercise<LongToneState, LongToneCommand, LongToneDraft> = {
  initialState: INITIAL_STATE,
  step: stepLongTone,
};
