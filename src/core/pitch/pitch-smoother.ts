import { clamp } from '../math/numbers';
import {
  ANALYSIS_RATE_HZ,
  BIN_COUNT,
  LOOKAHEAD_FRAME_COUNT,
  MAX_PITCH_HZ,
  MIN_PITCH_HZ,
} from './analysis-constants';
import type { Candidate } from './candidates';
import type { PitchPath } from './path-search';
import { refineLag } from './refine-lag';

export interface PitchEstimate {
  /** Null when no note is detected. */
  hz: number | null;
  rms: number;
}

interface PitchSmoother {
  /** Takes the newest frame. Returns the estimate of the path's oldest frame, once there is one. */
  pushFrame: (path: PitchPath, power: Float64Array, rms: number) => PitchEstimate | null;
}

interface PendingFrame {
  power: Float64Array;
  rms: number;
  /** Caches the refinement, which the medians of two consecutive frames need. */
  refined?: { candidate: Candidate; hz: number };
}

/** A tone exactly at a limit of the range must not drop out through measurement error. */
const RANGE_TOLERANCE_RATIO = 1.005;

function getRefinedHz(frame: PendingFrame, candidate: Candidate | null): number | null {
  if (candidate === null) return null;
  if (frame.refined?.candidate !== candidate) {
    frame.refined = { candidate, hz: ANALYSIS_RATE_HZ / refineLag(frame.power, candidate.lag) };
  }
  return frame.refined.hz;
}

function getMedianHz(previous: number | null, hz: number, next: number | null): number {
  if (previous === null || next === null) return hz;
  return clamp(hz, Math.min(previous, next), Math.max(previous, next));
}

function isInRange(hz: number): boolean {
  return hz * RANGE_TOLERANCE_RATIO >= MIN_PITCH_HZ && hz <= MAX_PITCH_HZ * RANGE_TOLERANCE_RATIO;
}

/** Refines the decided pitch, takes the median of 3 frames, and applies the gate and the range. */
export function createPitchSmoother(silenceRms: number): PitchSmoother {
  const ring: PendingFrame[] = Array.from({ length: LOOKAHEAD_FRAME_COUNT + 1 }, () => ({
    power: new Float64Array(BIN_COUNT),
    rms: 0,
  }));
  let frameCount = 0;
  let previousHz: number | null = null;

  return {
    pushFrame(path, power, rms) {
      const newest = ring[frameCount++ % ring.length];
      newest.power.set(power);
      newest.rms = rms;
      if (frameCount < ring.length) return null;

      const oldest = ring[frameCount % ring.length];
      const hz = getRefinedHz(oldest, path[0]);
      const nextHz = getRefinedHz(ring[(frameCount + 1) % ring.length], path[1]);
      const medianHz = hz === null ? null : getMedianHz(previousHz, hz, nextHz);
      previousHz = hz;
      const isNote = medianHz !== null && isInRange(medianHz) && oldest.rms >= silenceRms;
      return { hz: isNote ? medianHz : null, rms: oldest.rms };
    },
  };
}
