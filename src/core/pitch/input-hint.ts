import { FRAME_INTERVAL_SEC, type PitchFrame } from './pitch-frame';

export type InputHint = 'too-quiet' | 'clipping';

/** A quiet voice is at least this fraction of the silence gate. */
const MIN_GATE_FRACTION = 0.25;
/** A quiet voice is at least this multiple of the noise floor, which steady noise never is. */
const MIN_FLOOR_MULTIPLE = 2;

const QUIET_TRIGGER_FRAMES = Math.round(1.5 / FRAME_INTERVAL_SEC);
const CLIPPING_TRIGGER_FRAMES = Math.round(0.15 / FRAME_INTERVAL_SEC);

/** A hint outlasts its cause by this much, so that it can be read. */
const HOLD_FRAMES = Math.round(2 / FRAME_INTERVAL_SEC);

/** The noise floor is the lowest mean level of any 0.2 s block in the last 15 s. */
const FLOOR_BLOCK_FRAMES = Math.round(0.2 / FRAME_INTERVAL_SEC);
const FLOOR_BLOCK_COUNT = 75;
/** These are ignored, because many devices deliver zeros while they start. */
const STARTUP_FRAMES = 2 * FLOOR_BLOCK_FRAMES;

interface InputHintDetector {
  pushFrame: (frame: PitchFrame, silenceRms: number) => void;
  getHint: () => InputHint | null;
}

/** The returned function takes each frame's level and returns the floor: Infinity until known. */
function createNoiseFloorEstimator(): (rms: number) => number {
  const blockLevels: number[] = [];
  let blockSum = 0;
  let frameCount = 0;
  let floorRms = Infinity;
  return (rms) => {
    if (++frameCount <= STARTUP_FRAMES) return floorRms;
    blockSum += rms;
    if (frameCount % FLOOR_BLOCK_FRAMES === 0) {
      blockLevels.push(blockSum / FLOOR_BLOCK_FRAMES);
      if (blockLevels.length > FLOOR_BLOCK_COUNT) blockLevels.shift();
      floorRms = Math.min(...blockLevels);
      blockSum = 0;
    }
    return floorRms;
  };
}

/** Counts up while a condition holds and down while it does not, within 0 to `limit`. */
function updateCount(count: number, isConditionMet: boolean, limit: number): number {
  return isConditionMet ? Math.min(count + 1, limit) : Math.max(count - 1, 0);
}

export function createInputHintDetector(): InputHintDetector {
  const estimateNoiseFloor = createNoiseFloorEstimator();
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
      const minVoiceRms = Math.max(
        silenceRms * MIN_GATE_FRACTION,
        estimateNoiseFloor(rms) * MIN_FLOOR_MULTIPLE,
      );
      const isQuietVoice = rms >= minVoiceRms && rms < silenceRms;
      quietCount = updateCount(quietCount, isQuietVoice, QUIET_TRIGGER_FRAMES);
      clippingCount = updateCount(clippingCount, isClipping, CLIPPING_TRIGGER_FRAMES);
      remainingHoldFrames--;
      if (clippingCount === CLIPPING_TRIGGER_FRAMES) showHint('clipping');
      else if (quietCount === QUIET_TRIGGER_FRAMES) showHint('too-quiet');
    },
    getHint: () => (remainingHoldFrames > 0 ? hint : null),
  };
}
