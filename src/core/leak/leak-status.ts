/**
 * - `detecting`: it is not yet known whether the microphone hears the track.
 * - `cancelling`: it does, and the track is being subtracted.
 * - `locking`: it does, but the alignment is lost, so the singer cannot be told from the track.
 * - `no-leak`: it does not, and the sound passes unchanged.
 */
export type LeakStatus = 'detecting' | 'cancelling' | 'locking' | 'no-leak';

interface Schedule {
  searchIntervalSec: number;
  /** After this much of the track, the echo model is discarded. */
  timeoutSec: number;
}

/**
 * Both times run only while subtraction has no clear effect. A search costs as much as ten blocks,
 * so it is frequent only while the singer is waiting. The longest delay, a search's input and the
 * filter's first convergence add up to 1 s.
 */
export const SCHEDULES: Record<LeakStatus, Schedule> = {
  detecting: { searchIntervalSec: 0.09, timeoutSec: 1 },
  cancelling: { searchIntervalSec: 0.5, timeoutSec: 10 },
  locking: { searchIntervalSec: 0.09, timeoutSec: 1 },
  'no-leak': { searchIntervalSec: 0.4, timeoutSec: 1 },
};
