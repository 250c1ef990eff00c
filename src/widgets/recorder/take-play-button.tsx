import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Recording } from '../../core/model/recording';
import type { Playback } from '../../live/playback/playback';
import { IconButton } from '../../ui/icon-button';
import { Notice } from '../../ui/notice';

interface TakePlayButtonProps {
  take: Recording;
  /** May be shared by many buttons: playing one take stops the other. */
  playback: Playback;
  onPlay?: () => void;
}

export function TakePlayButton({ take, playback, onPlay }: TakePlayButtonProps): ReactNode {
  const status = useStore(playback.store, (state) =>
    state.path === take.fileUri ? state.status : 'idle',
  );

  async function playTake(): Promise<void> {
    onPlay?.();
    if (status === 'paused' || (await playback.load(take.fileUri))) playback.play();
  }

  const isPlaying = status === 'playing';
  return (
    <IconButton
      label={`${isPlaying ? 'Pause' : 'Play'} ${take.name}`}
      icon={isPlaying ? CirclePause : CirclePlay}
      color="accent"
      onPress={isPlaying ? playback.pause : () => void playTake()}
    />
  );
}

export function TakePlaybackError({ playback }: { playback: Playback }): ReactNode {
  const hasFailed = useStore(playback.store, ({ status }) => status === 'failed');
  if (!hasFailed) return null;
  return (
    <Notice
      severity="error"
      message="This take can’t be played right now. Finish any call, then open it again."
    />
  );
}
