import { useState } from 'react';

import { createLoop } from '../../../core/tracks/loop';
import type { Playback } from '../../../live/playback/playback';
import { useSettings } from '../../../live/storage/use-settings';
import type { TrackProps } from './track-props';

/** A second mark this close to the first, as from a double tap, cancels it. */
const MIN_MARK_DISTANCE_SEC = 0.4;

export interface LoopControls {
  /** The first mark of a new loop, until the second is added. */
  markSec: number | null;
  addMark: () => void;
  /** Turns the loop off for a position past its end, which would otherwise wrap at once. */
  seekTo: (positionSec: number) => void;
}

export function useLoopControls(
  { track, onUpdateTrack }: TrackProps,
  playback: Playback,
): LoopControls {
  const { outputDelayMs } = useSettings();
  const [markSec, setMarkSec] = useState<number | null>(null);

  function getHeardPositionSec(): number {
    const { status, rate } = playback.store.getState();
    const delaySec = status === 'playing' ? (rate * outputDelayMs) / 1000 : 0;
    return Math.max(0, playback.getPositionSec() - delaySec);
  }

  return {
    markSec,
    addMark() {
      const positionSec = getHeardPositionSec();
      setMarkSec(markSec === null ? positionSec : null);
      if (markSec === null || Math.abs(positionSec - markSec) < MIN_MARK_DISTANCE_SEC) return;
      onUpdateTrack({ loop: createLoop(markSec, positionSec, track.durationSec), isLoopOn: true });
    },
    seekTo(positionSec) {
      const { loop } = playback.store.getState();
      if (loop && positionSec > loop.endSec) {
        // The row reaches the playback only with the next render, which is after the seek.
        playback.setLoop(null);
        onUpdateTrack({ isLoopOn: false });
      }
      playback.seek(positionSec);
    },
  };
}
