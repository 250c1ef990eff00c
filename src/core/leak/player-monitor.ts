import { getRms } from '../dsp/level';
import { clamp } from '../math/numbers';
import { ANALYSIS_RATE_HZ } from '../pitch/analysis-constants';
import { MAX_DELAY_SEC } from './delay-finder';
import { BLOCK_LENGTH, BLOCK_SEC, MIN_TRACK_RMS } from './leak-constants';
import type { TrackReference } from './track-reference';

interface PlayerObservation {
  /** Null while paused. */
  positionSec: number | null;
  /** The player is emitting sound now. */
  isSounding: boolean;
  /** Sound that the player emitted may still be reaching the microphone. */
  canLeak: boolean;
  /** A seek, loop jump or pause reaches the microphone in this block. */
  hasJumpArrived: boolean;
}

/** Call once per block. `offsetSec` is that of the alignment, or null unless it is cancelling. */
type PlayerMonitor = (timeSec: number, offsetSec: number | null) => PlayerObservation;

/** A smaller step may be jitter of the position; if it is a jump, the sound itself reveals it. */
const MIN_JUMP_SEC = 0.25;

/** Added to the delay: reverberation, and the error of the position. */
const DECAY_SEC = 0.25;

/** Predicts from the player's rough position what the microphone is about to hear. */
export function createPlayerMonitor(track: TrackReference): PlayerMonitor {
  const excerpt = new Float32Array(BLOCK_LENGTH);
  let previousSec: number | null = null;
  let delaySec = MAX_DELAY_SEC;
  let lastSoundSec = -Infinity;
  let jumpArrivalSec: number | null = null;

  function isSoundingAt(positionSec: number): boolean {
    track.readMidSamples(Math.round(positionSec * ANALYSIS_RATE_HZ), excerpt);
    return getRms(excerpt) >= MIN_TRACK_RMS;
  }

  return (timeSec, offsetSec) => {
    const positionSec = track.getPositionSec(timeSec);
    if (previousSec !== null && offsetSec !== null && jumpArrivalSec === null) {
      const expectedSec = previousSec + BLOCK_SEC;
      delaySec = clamp(expectedSec - (timeSec + offsetSec), 0, MAX_DELAY_SEC);
      const hasJumped = positionSec === null || Math.abs(positionSec - expectedSec) > MIN_JUMP_SEC;
      if (hasJumped) jumpArrivalSec = timeSec + delaySec;
    }
    previousSec = positionSec;

    const hasJumpArrived = jumpArrivalSec !== null && timeSec >= jumpArrivalSec;
    if (hasJumpArrived) jumpArrivalSec = null;
    const isSounding = positionSec !== null && isSoundingAt(positionSec);
    if (isSounding) lastSoundSec = timeSec;
    const canLeak = timeSec < lastSoundSec + delaySec + DECAY_SEC;
    return { positionSec, isSounding, canLeak, hasJumpArrived };
  };
}
