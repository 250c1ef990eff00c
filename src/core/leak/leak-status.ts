/**
 * - `detecting`: it is not yet known whether the track leaks, so nothing is judged.
 * - `locking`: a known leak has lost its alignment, so the singer cannot be told from the track.
 * - `cancelling`: the track is being subtracted.
 * - `no-leak`: the microphone does not hear the track, and the sound passes unchanged.
 */
export type LeakStatus = 'detecting' | 'locking' | 'cancelling' | 'no-leak';

interface Schedule {
  searchIntervalSec: number;
  /** After this much of the track, the echo model is discarded. */
  timeoutSec: number;
}

/**
 * Both times apply while no offset works. A search costs as much as ten blocks,
 * so it is frequent only while the singer is waiting. The longest delay, a search's input and the
 * filter's first convergence add up to 1 s.
 */
export const SCHEDULES: Record<LeakStatus, Schedule> = {
  detecting: { searchIntervalSec: 0.09, timeoutSec: 1 },
  cancelling: { searchIntervalSec: 0.4, timeoutSec: 10 },
  locking: { searchIntervalSec: 0.09, timeoutSec: 1 },
  'no-leak': { searchIntervalSec: 0.4, timeoutSec: 1 },
};
