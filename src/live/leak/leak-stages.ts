import { MAX_DELAY_SEC } from '../../core/leak/delay-finder';
import { createLeakCancellingTracker } from '../../core/leak/leak-cancelling-tracker';
import type { LeakStatus } from '../../core/leak/leak-status';
import { createPitchTracker } from '../../core/pitch/pitch-tracker';
import { locateInTrack, type TimelinePoint } from '../../core/tracks/timeline';
import type { Dependencies } from '../dependencies';
import type { FrameStageFactory } from '../listening/listening';
import { readSampleCopy } from '../tracks/sample-copy';
import type { TrackFollower } from '../tracks/track-follower';
import { createSampleCache } from './sample-cache';

interface StageDependencies extends Dependencies {
  follower: TrackFollower;
}

interface CancellingOptions {
  trackId: string;
  onStatusChange: (status: LeakStatus) => void;
  onReadError: () => void;
}

/** The player's position and rate at `timeSec` of the microphone's clock. */
function locatePlayer(
  { follower, storage }: StageDependencies,
  timeSec: number,
): TimelinePoint | null {
  // The timeline includes the output delay, which may have been set for another output device.
  const delaySec = storage.settings.get().outputDelayMs / 1000;
  return locateInTrack(follower.store.getState().timeline, timeSec + delaySec);
}

/** Stages that subtract the track, read from its stored copy, before tracking pitch. */
export function createCancellingStageFactory(
  dependencies: StageDependencies,
  { trackId, onStatusChange, onReadError }: CancellingOptions,
): FrameStageFactory {
  const [midCache, sideCache] = (['mid', 'side'] as const).map((channel) =>
    createSampleCache({
      loadSamples: (startIndex, sampleCount) =>
        readSampleCopy(dependencies.services.files, trackId, startIndex, sampleCount, channel),
      onError: onReadError,
    }),
  );
  return (options) => {
    const getPositionSec = (timeSec: number): number | null => {
      const point = locatePlayer(dependencies, options.startTimeSec + timeSec);
      if (point === null) return null;
      midCache.prefetchSamples(point.trackSec);
      sideCache.prefetchSamples(point.trackSec);
      return point.rate > 0 ? point.trackSec : null;
    };
    const track = {
      getPositionSec,
      readMidSamples: midCache.readSamples,
      readSideSamples: sideCache.readSamples,
    };
    return createLeakCancellingTracker({ ...options, track, onStatusChange });
  };
}

/** Stages for a leak that cannot be cancelled: they report no pitch while the track is audible. */
export function createMutingStageFactory(dependencies: StageDependencies): FrameStageFactory {
  return (options) => {
    const wasPlaying = (timeSec: number): boolean =>
      (locatePlayer(dependencies, options.startTimeSec + timeSec)?.rate ?? 0) > 0;
    return createPitchTracker({
      ...options,
      onFrame(frame) {
        const canLeak = wasPlaying(frame.timeSec) || wasPlaying(frame.timeSec - MAX_DELAY_SEC);
        options.onFrame(canLeak ? { ...frame, pitch: null } : frame);
      },
    });
  };
}
