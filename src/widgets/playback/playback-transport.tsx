import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Playback } from '../../live/playback/playback';
import { SKIP_BACK_SEC, TransportRow } from '../../ui/transport-row';

interface PlaybackTransportProps {
  playback: Playback;
  trailing?: ReactNode;
}

export function PlaybackTransport({ playback, trailing }: PlaybackTransportProps): ReactNode {
  const status = useStore(playback.store, (state) => state.status);
  const isPlaying = status === 'playing';
  return (
    <TransportRow
      isPlaying={isPlaying}
      isDisabled={!isPlaying && status !== 'paused'}
      onTogglePlay={isPlaying ? playback.pause : playback.play}
      onSkipBack={() => playback.seek(playback.getPositionSec() - SKIP_BACK_SEC)}
      trailing={trailing}
    />
  );
}
