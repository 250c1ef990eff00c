import { convertSecToFrames } from './frame-count';

/** Running statistics of a held note's offset from its target, in cents. */
export interface OffsetStatistics {
  count: number;
  sum: number;
  absoluteSum: number;
  squaredSum: number;
  /** The newest offsets. They are not in the sums yet, because they may be the note's release. */
  pendingCents: readonly number[];
  /** Frames still to be ignored after a gap. */
  recoveryFrames: number;
  /** How many more frames may be ignored. Each counted frame adds one. */
  ignorableFrames: number;
}

/** Even trained singers leave the pitch as they release a note. */
export const RELEASE_FRAMES = convertSecToFrames(0.3);

/** A longer gap removes part of a vibrato cycle, which biases the center for one cycle after it. */
const MAX_UNBIASED_GAP_FRAMES = 2;
const RECOVERY_FRAMES = convertSecToFrames(0.25);

export function createOffsetStatistics(firstCents: number): OffsetStatistics {
  return {
    count: 1,
    sum: firstCents,
    absoluteSum: Math.abs(firstCents),
    squaredSum: firstCents ** 2,
    pendingCents: [],
    recoveryFrames: 0,
    ignorableFrames: RECOVERY_FRAMES,
  };
}

function countOffset(statistics: OffsetStatistics, cents: number): OffsetStatistics {
  const pendingCents = statistics.pendingCents.concat(cents);
  if (pendingCents.length <= RELEASE_FRAMES) return { ...statistics, pendingCents };
  const oldestCents = pendingCents[0];
  return {
    ...statistics,
    count: statistics.count + 1,
    sum: statistics.sum + oldestCents,
    absoluteSum: statistics.absoluteSum + Math.abs(oldestCents),
    squaredSum: statistics.squaredSum + oldestCents ** 2,
    pendingCents: pendingCents.slice(1),
  };
}

/**
 * Advances by one frame. `gapFrames` is the length of the gap or slip in progress, if any. Only
 * about half of all frames may be ignored, or a note full of gaps would read as perfectly stable.
 */
export function addOffset(
  statistics: OffsetStatistics,
  cents: number,
  gapFrames: number,
): OffsetStatistics {
  const { ignorableFrames } = statistics;
  const recoveryFrames =
    gapFrames > MAX_UNBIASED_GAP_FRAMES
      ? RECOVERY_FRAMES
      : Math.max(0, statistics.recoveryFrames - 1);
  if (recoveryFrames > 0 && ignorableFrames > 0) {
    return { ...statistics, recoveryFrames, ignorableFrames: ignorableFrames - 1 };
  }
  return {
    ...countOffset(statistics, cents),
    recoveryFrames,
    ignorableFrames: ignorableFrames + 1,
  };
}

export function getStdCents({ count, sum, squaredSum }: OffsetStatistics): number {
  return Math.sqrt(Math.max(0, squaredSum / count - (sum / count) ** 2));
}

export function getMeanAbsCents({ count, absoluteSum }: OffsetStatistics): number {
  return absoluteSum / count;
}
