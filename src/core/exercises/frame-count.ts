import { FRAME_INTERVAL_SEC } from '../pitch/pitch-frame';

const FRAMES_PER_SEC = Math.round(1 / FRAME_INTERVAL_SEC);

/** Exercises measure time in whole frames, which the tracker counts in samples. */
export function convertSecToFrames(durationSec: number): number {
  return Math.round(durationSec * FRAMES_PER_SEC);
}

export function convertFramesToSec(frameCount: number): number {
  return frameCount / FRAMES_PER_SEC;
}
