import { getMedian } from '../math/statistics';
import { getCentsOffset } from '../music/tuning';
import type { PitchFrame, Vibrato } from '../pitch/pitch-frame';
import { convertSecToFrames } from './frame-count';
import { RELEASE_FRAMES } from './offset-statistics';

const MAX_ENDING_FRAMES = convertSecToFrames(1.5);
const MAX_ENDING_SHARE = 0.25;

/** Vibrato is reported when at least this share of the sung frames has it. */
const MIN_VIBRATO_SHARE = 0.3;

/** Returns how far the ending of a run lies from the part before it; negative is a sag. */
export function getEndDriftCents(frames: readonly PitchFrame[]): number {
  const centerMidis = frames
    .slice(0, -RELEASE_FRAMES)
    .flatMap(({ pitch }) => pitch?.centerMidi ?? []);
  const endingLength = Math.min(
    MAX_ENDING_FRAMES,
    Math.ceil(MAX_ENDING_SHARE * centerMidis.length),
  );
  return getCentsOffset(
    getMedian(centerMidis.slice(-endingLength)),
    getMedian(centerMidis.slice(0, -endingLength)),
  );
}

export function getTypicalVibrato(frames: readonly PitchFrame[]): Vibrato | null {
  const vibratos = frames.flatMap(({ pitch }) => pitch?.vibrato ?? []);
  if (vibratos.length < MIN_VIBRATO_SHARE * frames.length) return null;
  return {
    rateHz: getMedian(vibratos.map(({ rateHz }) => rateHz)),
    widthCents: getMedian(vibratos.map(({ widthCents }) => widthCents)),
  };
}
