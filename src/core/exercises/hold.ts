import { convertSecToFrames } from './frame-count';

/** How long a condition has held, forgiving short gaps. */
export interface Hold {
  /** From the first to the latest frame that met the condition, forgiven gaps included. */
  heldFrames: number;
  /** Frames since the condition was last met. */
  gapFrames: number;
}

const MAX_GAP_FRAMES = convertSecToFrames(0.15);

export const NO_HOLD: Hold = { heldFrames: 0, gapFrames: 0 };

/** Advances by one frame. */
export function advanceHold({ heldFrames, gapFrames }: Hold, isConditionMet: boolean): Hold {
  if (isConditionMet) return { heldFrames: heldFrames + gapFrames + 1, gapFrames: 0 };
  if (heldFrames === 0 || gapFrames === MAX_GAP_FRAMES) return NO_HOLD;
  return { heldFrames, gapFrames: gapFrames + 1 };
}

/** Rounds down to 0.1 s, so that an incomplete hold never shows its goal. */
export function getDisplayedHoldSec(heldFrames: number): number {
  return Math.floor(heldFrames / convertSecToFrames(0.1)) / 10;
}
