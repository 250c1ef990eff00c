import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Playback } from '../../live/playback/playback';
import { subscribeToPosition } from '../../live/playback/subscribe-to-position';
import { SeekBar } from '../../ui/seek-bar/seek-bar';

interface PlaybackSeekBarProps {
  playback: Playback;
  peaks?: ArrayLike<number>;
}

export function PlaybackSeekBar({ playback, peaks }: PlaybackSeekBarProps): ReactNode {
  const { durationSec, loop } = useStore(playback.store);
  const subscribe = useCallback(
    (listener: (positionSec: number) => void) => subscribeToPosition(playback, listener),
    [playback],
  );
  return (
    <SeekBar
      durationSec={durationSec}
      peaks={peaks}
      loop={loop}
      subscribeToPosition={subscribe}
      onSeek={playback.seek}
    />
  );
}
