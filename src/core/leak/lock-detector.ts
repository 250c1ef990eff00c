type LockVerdict = 'locked' | 'lost' | 'undecided';

interface LockDetector {
  /** Call once per block with the `benefit` of its `EchoFit`. */
  judgeBenefit: (benefit: number, isEchoMasked: boolean) => LockVerdict;
  resetEvidence: () => void;
}

/** Weight of the past, per block: about 80 ms of evidence. */
const BENEFIT_SMOOTHING = 0.6;

/** Mean benefit that proves a leak. An unrelated track gives 0 or less. */
const LOCK_BENEFIT = 0.22;

/** Enough for a proven filter's new offset. A solo instrument under a voice rarely gives more. */
const MASKED_LOCK_BENEFIT = 0.1;

/** Summed negative benefit that disproves the alignment: one or two blocks of the wrong music. */
const MAX_HARM = 0.35;

/** Decides from the effect of subtracting the predicted echo whether the prediction is right. */
export function createLockDetector(): LockDetector {
  let meanBenefit = 0;
  let harm = 0;
  return {
    judgeBenefit(benefit, isEchoMasked) {
      meanBenefit = BENEFIT_SMOOTHING * meanBenefit + (1 - BENEFIT_SMOOTHING) * benefit;
      const minBenefit = isEchoMasked ? MASKED_LOCK_BENEFIT : LOCK_BENEFIT;
      const isLocked = benefit > 0 && meanBenefit > minBenefit;
      harm = isLocked ? 0 : Math.max(0, harm - benefit);
      if (isLocked) return 'locked';
      return harm > MAX_HARM ? 'lost' : 'undecided';
    },
    resetEvidence() {
      meanBenefit = 0;
      harm = 0;
    },
  };
}
