import { BLOCK_SEC } from './leak-constants';
import { type LeakStatus, SCHEDULES } from './leak-status';

/** The `advance` functions count one block, and return true when their event is due. */
interface LockState {
  getStatus: () => LeakStatus;
  /** The echo model has worked for so long that it must describe a loudspeaker. */
  isProven: () => boolean;
  /** The current offset has worked recently. */
  isLocked: () => boolean;
  /** The second half of the proof, in which the filter must predict without adapting. */
  isValidating: () => boolean;
  /** A known leak was not found again in the usual time, so the voice is likely the louder. */
  isEchoMasked: () => boolean;
  advanceSearchTimer: () => boolean;
  advanceTimeout: () => boolean;
  recordNewOffset: () => void;
  recordLockedBlock: () => void;
  /** Call after a jump in the track, or when the current offset stops working. */
  releaseLock: () => void;
}

/**
 * A singer in unison with the track, or an offset that is one period of a held note off, can match
 * briefly. Only the right offset of a real echo does for this long.
 */
const PROOF_SEC = 0.8;

/** An unmasked track is found again within this time. */
const RELOCK_SEC = 0.3;

/** A loud voice can hide the echo for this long without the offset being doubted. */
const LOCK_HOLD_SEC = 0.5;

/**
 * Intervals at which a working offset is compared with its neighbors. Before the shorter one has
 * passed, the sound that is compared still holds the previous offset.
 */
const NEW_LOCK_CHECK_SEC = 0.6;
const OLD_LOCK_CHECK_SEC = 3;

/** An offset from that comparison gets this long to lock before a quick search may replace it. */
const CONVERGENCE_SEC = 0.2;

/** A leak that the proven model cannot find may come from another loudspeaker. */
const NEW_MODEL_TRIAL_SEC = 0.5;

/** Playback often stutters as it starts, so an early mismatch does not disprove a leak. */
const EXPECTATION_SEC = 3;

/** The canceller's state machine. */
export function createLockState(): LockState {
  let status: LeakStatus = 'detecting';
  let playedSec = 0;
  let sinceSearchSec = 0;
  let unlockedSec = 0;
  let modelLockedSec = 0;
  let offsetLockedSec = 0;

  const isProven = (): boolean => modelLockedSec >= PROOF_SEC;
  const isLocked = (): boolean => offsetLockedSec > 0 && unlockedSec < LOCK_HOLD_SEC;

  function getSearchIntervalSec(): number {
    if (!isLocked()) return SCHEDULES[status].searchIntervalSec;
    return offsetLockedSec < 2 * PROOF_SEC ? NEW_LOCK_CHECK_SEC : OLD_LOCK_CHECK_SEC;
  }

  function enterStatus(nextStatus: LeakStatus): void {
    status = nextStatus;
    unlockedSec = 0;
  }

  function releaseLock(): void {
    offsetLockedSec = 0;
    if (!isProven()) modelLockedSec = 0;
    if (status !== 'cancelling') return;
    if (isProven()) enterStatus('locking');
    else enterStatus(playedSec < EXPECTATION_SEC ? 'detecting' : 'no-leak');
  }

  return {
    getStatus: () => status,
    isProven,
    isLocked,
    isValidating: () => modelLockedSec >= PROOF_SEC / 2 && !isProven() && isLocked(),
    isEchoMasked: () => status === 'locking' && unlockedSec >= RELOCK_SEC,
    advanceSearchTimer() {
      sinceSearchSec += BLOCK_SEC;
      if (sinceSearchSec < getSearchIntervalSec()) return false;
      sinceSearchSec = 0;
      return true;
    },
    advanceTimeout() {
      playedSec += BLOCK_SEC;
      unlockedSec += BLOCK_SEC;
      if (unlockedSec < SCHEDULES[status].timeoutSec) return false;
      if (status === 'locking' && isProven()) unlockedSec -= NEW_MODEL_TRIAL_SEC;
      else enterStatus('no-leak');
      modelLockedSec = 0;
      offsetLockedSec = 0;
      return true;
    },
    recordNewOffset() {
      if (isLocked()) sinceSearchSec = -CONVERGENCE_SEC;
      releaseLock();
      if (status === 'no-leak') unlockedSec = 0;
    },
    recordLockedBlock() {
      modelLockedSec += BLOCK_SEC;
      offsetLockedSec += BLOCK_SEC;
      enterStatus(status === 'no-leak' && !isProven() ? 'no-leak' : 'cancelling');
    },
    releaseLock,
  };
}
