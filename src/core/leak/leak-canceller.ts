import { createEchoModel } from './echo-model';
import { BLOCK_SEC } from './leak-constants';
import { createLockDetector } from './lock-detector';
import { createPlayerMonitor } from './player-monitor';
import type { TrackReference } from './track-reference';

/**
 * `detecting`: it is not yet known whether the microphone hears the track.
 * `locking`: it does, but the track is not yet aligned, so the singer cannot be told from it.
 */
export type LeakStatus = 'detecting' | 'locking' | 'cancelling' | 'no-leak';

interface CancelledBlock {
  status: LeakStatus;
  /** The block without the leak, or null if nothing was removed. */
  samples: Float32Array | null;
  /** Sound up to this level may be what is left of the track. */
  leakRms: number;
}

/** `timeSec` is the end of `block` on the microphone's clock. */
type LeakCanceller = (block: Float32Array, timeSec: number) => CancelledBlock;

/**
 * How often to search, and after how much of the track to give up, while cancelling has no effect.
 * A search costs as much as ten blocks, and the longest delay plus a search's input is under 1 s.
 */
const SCHEDULES: Record<LeakStatus, { searchIntervalSec: number; timeoutSec: number }> = {
  detecting: { searchIntervalSec: 0.06, timeoutSec: 1 },
  locking: { searchIntervalSec: 0.06, timeoutSec: 1 },
  cancelling: { searchIntervalSec: 0.5, timeoutSec: 10 },
  'no-leak': { searchIntervalSec: 0.5, timeoutSec: 1 },
};

/** A new offset or a new model gets at least this long to prove itself. */
const TRIAL_SEC = 0.4;

/** A block that fits this badly is the wrong music, and the filter must not learn from it. */
const MIN_ADAPTATION_BENEFIT = -0.1;

/** Share of the echo's level that distortion and late reflections leave behind. */
const RESIDUAL_RATIO = 0.15;

/** The state machine that decides when to search, when to learn, and what to trust. */
export function createLeakCanceller(track: TrackReference): LeakCanceller {
  const model = createEchoModel(track);
  const detector = createLockDetector();
  const observePlayer = createPlayerMonitor(track);
  let status: LeakStatus = 'detecting';
  let untilSearchSec = SCHEDULES.detecting.searchIntervalSec;
  let untilTimeoutSec = SCHEDULES.detecting.timeoutSec;

  function enterStatus(nextStatus: LeakStatus): void {
    status = nextStatus;
    untilSearchSec = SCHEDULES[status].searchIntervalSec;
    untilTimeoutSec = SCHEDULES[status].timeoutSec;
  }

  function releaseLock(): void {
    if (status !== 'cancelling') return;
    enterStatus('locking');
    detector.resetEvidence();
  }

  function searchWhenDue(timeSec: number, positionSec: number): void {
    untilSearchSec -= BLOCK_SEC;
    if (untilSearchSec > 0) return;
    untilSearchSec = SCHEDULES[status].searchIntervalSec;
    if (!model.searchEcho(timeSec, positionSec)) return;
    if (status === 'detecting') status = 'locking';
    untilTimeoutSec = Math.max(untilTimeoutSec, TRIAL_SEC);
    detector.resetEvidence();
  }

  function resetWhenDue(): void {
    untilTimeoutSec -= BLOCK_SEC;
    if (untilTimeoutSec > 0) return;
    // The track may now come from another loudspeaker, which only a new model can match.
    if (status === 'locking' && model.getConfirmedAlignment()) untilTimeoutSec = TRIAL_SEC;
    else enterStatus('no-leak');
    model.resetModel();
  }

  function updateModel(benefit: number): void {
    const verdict = detector.judgeBenefit(benefit);
    if (verdict === 'lost') releaseLock();
    if (verdict === 'locked') {
      enterStatus('cancelling');
      model.confirmModel();
    }
    const isAligned = status === 'cancelling' && benefit > MIN_ADAPTATION_BENEFIT;
    if (isAligned || !model.getConfirmedAlignment()) model.adaptFilter();
  }

  return (block, timeSec) => {
    const alignment = status === 'cancelling' ? model.getConfirmedAlignment() : null;
    const player = observePlayer(timeSec, alignment?.offsetSec ?? null);
    model.pushMicrophone(block);
    if (player.hasJumpArrived) releaseLock();
    if (player.isSounding) resetWhenDue();
    if (!player.canLeak) return { status, samples: null, leakRms: 0 };

    if (player.positionSec !== null) searchWhenDue(timeSec, player.positionSec);
    const result = model.subtractEcho(timeSec, block);
    if (result) updateModel(result.benefit);
    if (result && status === 'cancelling') {
      const { residualSamples, echoRms } = result.filtered;
      return { status, samples: residualSamples, leakRms: RESIDUAL_RATIO * echoRms };
    }
    return { status, samples: null, leakRms: status === 'locking' ? Infinity : 0 };
  };
}
