import { createEchoModel } from './echo-model';
import { BLOCK_SEC } from './leak-constants';
import { type LeakStatus, SCHEDULES } from './leak-status';
import { createLockDetector } from './lock-detector';
import { createPlayerMonitor } from './player-monitor';
import type { TrackReference } from './track-reference';

interface CancelledBlock {
  status: LeakStatus;
  /** The block without the leak, or null if nothing was removed. */
  samples: Float32Array | null;
  /** Sound up to this level may be what is left of the track. */
  leakRms: number;
}

/** `timeSec` is the end of `block` on the microphone's clock. */
type LeakCanceller = (block: Float32Array, timeSec: number) => CancelledBlock;

/** A singer in unison with the track can match it briefly; only a loudspeaker does for this long. */
const PROOF_SEC = 0.7;

/** An echo below this share of the silence gate, as from open headphones, is harmless. */
const AUDIBLE_ECHO_RATIO = 0.5;

/** A block that fits this badly is the wrong music, and the filter must not learn from it. */
const MIN_ADAPTATION_BENEFIT = -0.1;

/** Share of the echo's level that distortion and late reflections leave behind. */
const RESIDUAL_RATIO = 0.15;

/** The state machine that decides when to search, when to learn, and what to trust. */
export function createLeakCanceller(track: TrackReference, silenceRms: number): LeakCanceller {
  const model = createEchoModel(track);
  const detector = createLockDetector();
  const observePlayer = createPlayerMonitor(track);
  let status: LeakStatus = 'detecting';
  let untilSearchSec = SCHEDULES.detecting.searchIntervalSec;
  let untilTimeoutSec = SCHEDULES.detecting.timeoutSec;
  let lockedSec = 0;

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

  function discardModel(): void {
    model.resetModel();
    lockedSec = 0;
  }

  function searchWhenDue(timeSec: number, positionSec: number): void {
    untilSearchSec -= BLOCK_SEC;
    if (untilSearchSec > 0) return;
    untilSearchSec = SCHEDULES[status].searchIntervalSec;
    if (!model.searchEcho(timeSec, positionSec)) return;
    detector.resetEvidence();
    if (status === 'no-leak') enterStatus('no-leak');
    if (lockedSec < PROOF_SEC) lockedSec = 0;
  }

  function discardWhenDue(): void {
    untilTimeoutSec -= BLOCK_SEC;
    if (untilTimeoutSec > 0) return;
    // The track may now come from another loudspeaker, which only a new model can match.
    enterStatus(status === 'locking' && lockedSec >= PROOF_SEC ? 'detecting' : 'no-leak');
    discardModel();
  }

  function updateLock(benefit: number, echoRms: number): void {
    const verdict = detector.judgeBenefit(benefit);
    const isProven = lockedSec >= PROOF_SEC;
    if (verdict === 'locked' && (isProven || echoRms > AUDIBLE_ECHO_RATIO * silenceRms)) {
      lockedSec += BLOCK_SEC;
      model.confirmModel();
      enterStatus(isProven || status !== 'no-leak' ? 'cancelling' : 'no-leak');
    } else if (verdict === 'lost' && isProven) {
      releaseLock();
    } else if (verdict === 'lost') {
      discardModel();
      if (status !== 'detecting') enterStatus('no-leak');
    }
  }

  return (block, timeSec) => {
    const alignment = status === 'cancelling' ? model.getConfirmedAlignment() : null;
    const player = observePlayer(timeSec, alignment?.offsetSec ?? null);
    model.pushMicrophone(block);
    if (player.hasJumpArrived) releaseLock();
    if (player.isSounding) discardWhenDue();
    if (!player.canLeak) return { status, samples: null, leakRms: 0 };

    if (player.positionSec !== null) searchWhenDue(timeSec, player.positionSec);
    const result = model.subtractEcho(timeSec, block);
    if (result) {
      const { residualSamples, echoRms, benefit } = result;
      updateLock(benefit, echoRms);
      const isAligned = status !== 'locking' && benefit > MIN_ADAPTATION_BENEFIT;
      if (isAligned || lockedSec === 0) model.adaptFilter();
      if (status === 'cancelling') {
        return { status, samples: residualSamples, leakRms: RESIDUAL_RATIO * echoRms };
      }
    }
    return { status, samples: null, leakRms: status === 'locking' ? Infinity : 0 };
  };
}
