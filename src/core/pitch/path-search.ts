import { LOOKAHEAD_FRAME_COUNT } from './analysis-constants';
import type { Candidate } from './candidates';

/** One entry per frame, from the frame being decided to the newest. Null is unvoiced. */
export type PitchPath = (Candidate | null)[];

interface PathSearch {
  /** Takes the newest frame's candidates and returns the best path so far. */
  extendPaths: (candidates: readonly Candidate[]) => PitchPath;
}

interface Survivor {
  path: PitchPath;
  score: number;
}

// Costs are in the unit of candidate scores: a clear frame scores about 0.6.

/** Starting or ending a note. Outweighs a click, and bridges a brief masking by noise. */
const VOICING_CHANGE_COST = 0.74;

/** Vibrato and slides move less than this between frames, and cost nothing. */
const FREE_STEP_SEMITONES = 0.96;
const STEP_COST_PER_SEMITONE = 0.21;

/** Bounds the cost of a leap, so that a real one wins within a few frames. */
const MAX_STEP_COST = 1.1;

function getTransitionCost(from: Candidate | null, to: Candidate | null): number {
  if (from === null || to === null) return from === to ? 0 : VOICING_CHANGE_COST;
  // Comparisons replace Math.abs, min and max here: this runs 36 times a frame, interpreted.
  const step = to.midi > from.midi ? to.midi - from.midi : from.midi - to.midi;
  if (step < FREE_STEP_SEMITONES) return 0;
  const cost = STEP_COST_PER_SEMITONE * (step - FREE_STEP_SEMITONES);
  return cost < MAX_STEP_COST ? cost : MAX_STEP_COST;
}

function extendBestSurvivor(survivors: readonly Survivor[], to: Candidate | null): Survivor {
  let bestPath = survivors[0].path;
  let bestScore = -Infinity;
  for (const { path, score } of survivors) {
    const extendedScore = score - getTransitionCost(path[LOOKAHEAD_FRAME_COUNT], to);
    if (extendedScore > bestScore) {
      bestPath = path;
      bestScore = extendedScore;
    }
  }
  const path = bestPath.slice(1);
  path.push(to);
  return { path, score: bestScore + (to?.score ?? 0) };
}

/** Viterbi search: keeps the best path into each candidate and into the unvoiced state. */
export function createPathSearch(): PathSearch {
  let survivors: Survivor[] = [{ path: Array(LOOKAHEAD_FRAME_COUNT + 1).fill(null), score: 0 }];

  return {
    extendPaths(candidates) {
      const previous = survivors;
      survivors = candidates.map((candidate) => extendBestSurvivor(previous, candidate));
      survivors.push(extendBestSurvivor(previous, null));
      return survivors.reduce((best, next) => (next.score > best.score ? next : best)).path;
    },
  };
}
