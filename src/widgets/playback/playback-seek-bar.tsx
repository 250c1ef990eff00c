import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Playback } from '../../live/playback/playback';
import { subscribeToPosition } from '../../live/playback/subscribe-to-position';
import { SeekBar } from '../../ui/seek-bar/seek-bar';

interface PlaybackSeekBarProps {
  playback: Playback;
  peaks?: ArrayLike<number>;
  /** The start of a loop that has no end yet. */
  markSec?: number | null;
  /** By default, about one display frame. */
  refreshIntervalSec?: number;
  onSeek?: (positionSec: number) => void;
}

export function PlaybackSeekBar({
  playback,
  peaks,
  markSec = null,
  refreshIntervalSec = 1 / 60,
  onSeek = playback.seek,
}: PlaybackSeekBarProps): ReactNode {
  const { durationSec, loop } = useStore(playback.store);
  const subscribe = useCallback(
    (listener: (positionSec: number) => void) =>
      subscribeToPosition(playback, refreshIntervalSec, listener),
    [playback, refreshIntervalSec],
  );
  return (
    <SeekBar
      durationSec={durationSec}
      peaks={peaks}
      loop={markSec === null ? loop : { startSec: markSec, endSec: markSec }}
      subscribeToPosition={subscribe}
      onSeek={onSeek}
    />
  );
}
