import { FRAME_INTERVAL_SEC, type PitchFrame } from './pitch-frame';

export type InputHint = 'too-quiet' | 'clipping';

/** Sound between this fraction of the silence gate and the gate itself is probably a voice. */
const QUIET_VOICE_RATIO = 0.4;
const QUIET_TRIGGER_FRAMES = Math.round(1.5 / FRAME_INTERVAL_SEC);
const CLIPPING_TRIGGER_FRAMES = Math.round(0.15 / FRAME_INTERVAL_SEC);

/** A hint outlasts its cause by this much, so that it can be read. */
const HOLD_FRAMES = Math.round(2 / FRAME_INTERVAL_SEC);

export interface InputHintDetector {
  pushFrame: (frame: PitchFrame, silenceRms: number) => void;
  getHint: () => InputHint | null;
}

/** Counts up while a condition holds and down while it does not, within 0 to `limit`. */
function updateCount(count: number, isConditionMet: boolean, limit: number): number {
  return isConditionMet ? Math.min(count + 1, limit) : Math.max(count - 1, 0);
}

export function createInputHintDetector(): InputHintDetector {
  let quietCount = 0;
  let clippingCount = 0;
  let hint: InputHint | null = null;
  let remainingHoldFrames = 0;

  function showHint(newHint: InputHint): void {
    hint = newHint;
    remainingHoldFrames = HOLD_FRAMES;
  }

  return {
    pushFrame({ rms, isClipping }, silenceRms) {
      const isQuietVoice = rms < silenceRms && rms >= silenceRms * QUIET_VOICE_RATIO;
      quietCount = updateCount(quietCount, isQuietVoice, QUIET_TRIGGER_FRAMES);
      clippingCount = updateCount(clippingCount, isClipping, CLIPPING_TRIGGER_FRAMES);
      remainingHoldFrames--;
      if (clippingCount === CLIPPING_TRIGGER_FRAMES) showHint('clipping');
      else if (quietCount === QUIET_TRIGGER_FRAMES) showHint('too-quiet');
    },
    getHint: () => (remainingHoldFrames > 0 ? hint : null),
  };
}
