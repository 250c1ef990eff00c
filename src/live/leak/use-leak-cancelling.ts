import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { hasSampleCopy, isTooLongToAnalyze, type Track } from '../../core/tracks/track';
import type { OutputDevice } from '../../ports/audio-route';
import type { Playback } from '../playback/playback';
import { useRuntime } from '../runtime-context';
import type { TrackFollower } from '../tracks/track-follower';
import { createCancellingStageFactory, createMutingStageFactory } from './leak-stages';

export interface LeakCancellingOptions {
  track: Track;
  playback: Playback;
  follower: TrackFollower;
  output: OutputDevice;
}

export type UnavailableReason = 'too-long' | 'no-copy' | 'read-failed' | 'changed-speed';

/** The last result for the current output. It stays while the canceller locks on after a seek. */
type LeakResult = 'cancelling' | 'no-leak';

export interface LeakCancelling {
  status: 'idle' | 'detecting' | LeakResult;
  /** Null if the track can be cancelled. */
  unavailableReason: UnavailableReason | null;
  /** The track may leak and cannot be cancelled, so frames have no pitch while it plays. */
  isMuted: boolean;
  /** Call when the singer has put on headphones that the system does not report. */
  confirmHeadphones: () => void;
}

function getUnavailableReason(
  track: Track,
  rate: number,
  hasReadFailed: boolean,
): UnavailableReason | null {
  if (isTooLongToAnalyze(track)) return 'too-long';
  if (!hasSampleCopy(track)) return 'no-copy';
  if (hasReadFailed) return 'read-failed';
  // The player's time stretching changes the waveform, so the stored copy no longer matches it.
  return rate === 1 ? null : 'changed-speed';
}

/** While the screen has focus, `listening` produces frames of the singer without the track. */
export function useLeakCancelling({
  track,
  playback,
  follower,
  output,
}: LeakCancellingOptions): LeakCancelling {
  const { listening, services, storage } = useRuntime();
  const rate = useStore(playback.store, (state) => state.rate);
  const isPlaying = useStore(playback.store, (state) => state.status === 'playing');
  const [hasReadFailed, setHasReadFailed] = useState(false);
  const [latest, setLatest] = useState<{ output: OutputDevice; result: LeakResult } | null>(null);
  const result = latest?.output === output ? latest.result : null;
  const unavailableReason = getUnavailableReason(track, rate, hasReadFailed);
  const canCancel = unavailableReason === null;
  const mayLeak = result === null ? output.kind !== 'headphones' : result === 'cancelling';
  const isMuted = !canCancel && mayLeak;
  const trackId = track.id;

  useFocusEffect(
    useCallback(() => {
      const dependencies = { services, storage, follower };
      if (isMuted) return listening.overrideFrameStage(createMutingStageFactory(dependencies));
      if (!canCancel) return undefined;
      return listening.overrideFrameStage(
        createCancellingStageFactory(dependencies, {
          trackId,
          onReadError: () => setHasReadFailed(true),
          onStatusChange(status) {
            if (status === 'cancelling' || status === 'no-leak') {
              setLatest({ output, result: status });
            }
          },
        }),
      );
    }, [listening, services, storage, follower, trackId, output, canCancel, isMuted]),
  );

  const status = result ?? (isPlaying ? 'detecting' : 'idle');
  return {
    status,
    unavailableReason,
    isMuted,
    confirmHeadphones: () => setLatest({ output, result: 'no-leak' }),
  };
}
