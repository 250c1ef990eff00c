import type { FilteredBlock } from './echo-filter';
import { createEchoModel } from './echo-model';
import type { LeakStatus } from './leak-status';
import { createLockDetector } from './lock-detector';
import { createLockState } from './lock-state';
import { createPlayerMonitor } from './player-monitor';
import type { TrackReference } from './track-reference';

export interface LeakCancellerOptions {
  track: TrackReference;
  silenceRms: number;
}

interface CancelledBlock {
  status: LeakStatus;
  /** The block without the leak, or null if nothing was removed. */
  samples: Float32Array | null;
  /** Sound up to this level may be what is left of the track. */
  leakRms: number;
  /** False while that leak is only suspected: the sound may equally be a singer with headphones. */
  isLeakKnown: boolean;
}

/** `timeSec` is the end of `block` on the microphone's clock. */
type LeakCanceller = (block: Float32Array, timeSec: number) => CancelledBlock;

/** An echo below this share of the silence gate, as from open headphones, is harmless. */
const AUDIBLE_ECHO_RATIO = 0.5;

/** A singer in unison with the track rarely cancels this well, even for one block. */
const CONCLUSIVE_BENEFIT = 0.5;

/** A block that fits this badly is the wrong music, and the filter must not learn from it. */
const MIN_ADAPTATION_BENEFIT = -0.1;

/** Share of the echo's level that distortion and late reflections leave behind. */
const RESIDUAL_RATIO = 0.07;

/** Under a voice the uncertainty stays high, so this share of the echo's level limits it. */
const MAX_UNCERTAIN_RATIO = 0.3;

/** The filter's uncertainty covers the first hearing of a note, before it has been learned. */
function estimateLeakRms({ echoRms, uncertaintyRms }: FilteredBlock): number {
  const errorRms = Math.min(uncertaintyRms, MAX_UNCERTAIN_RATIO * echoRms);
  return Math.hypot(RESIDUAL_RATIO * echoRms, errorRms);
}

/** Decides for each block whether to search, whether to learn, and what to trust. */
export function createLeakCanceller(options: LeakCancellerOptions): LeakCanceller {
  const { track, silenceRms } = options;
  const model = createEchoModel(track);
  const detector = createLockDetector();
  const state = createLockState();
  const observePlayer = createPlayerMonitor(track);

  function searchEcho(timeSec: number, positionSec: number): void {
    const hasNewOffset = state.isLocked()
      ? model.improveOffset(timeSec)
      : model.searchEcho(timeSec, positionSec, state.isProven());
    if (!hasNewOffset) return;
    state.recordNewOffset();
    detector.resetEvidence();
  }

  function learnFromBlock(benefit: number, echoRms: number): void {
    const verdict = detector.judgeBenefit(benefit, state.isProven() && state.isEchoMasked());
    if (verdict === 'locked' && (state.isProven() || echoRms > AUDIBLE_ECHO_RATIO * silenceRms)) {
      state.recordLockedBlock();
      model.confirmModel();
    } else if (verdict === 'lost') {
      state.releaseLock();
      if (!state.isProven()) model.resetModel();
    }
    // A filter that keeps adapting can follow even a singer, if the note is steady.
    if (state.isValidating()) return;
    const isAligned = state.getStatus() === 'cancelling' && benefit > MIN_ADAPTATION_BENEFIT;
    if (isAligned || !state.isProven() || !model.getConfirmedAlignment()) model.adaptFilter();
  }

  function createUnchangedBlock(leakRms: number): CancelledBlock {
    const status = state.getStatus();
    const isLeakKnown = status === 'locking' && !state.isEchoMasked();
    return { status, samples: null, leakRms, isLeakKnown };
  }

  return (block, timeSec) => {
    const alignment = state.getStatus() === 'cancelling' ? model.getConfirmedAlignment() : null;
    const player = observePlayer(timeSec, alignment?.offsetSec ?? null);
    model.pushMicrophone(block);
    if (player.hasJumpArrived) {
      state.releaseLock();
      detector.resetEvidence();
    }
    if (player.isSounding && state.advanceTimeout()) model.resetModel();
    if (!player.canLeak) return createUnchangedBlock(0);

    const { positionSec } = player;
    if (positionSec !== null && state.advanceSearchTimer()) searchEcho(timeSec, positionSec);
    const result = model.subtractEcho(timeSec, block);
    if (result) learnFromBlock(result.benefit, result.echoRms);
    const status = state.getStatus();
    if (result && status === 'cancelling') {
      return {
        status,
        samples: result.residualSamples,
        leakRms: estimateLeakRms(result),
        isLeakKnown: state.isProven() || result.benefit > CONCLUSIVE_BENEFIT,
      };
    }
    return createUnchangedBlock(status === 'no-leak' ? 0 : Infinity);
  };
}
