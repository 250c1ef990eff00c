import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Track } from '../../../core/tracks/track';
import type { Playback } from '../../../live/playback/playback';
import { usePlayback } from '../../../live/playback/use-playback';

/** Loads the track and applies its stored loop. */
export function useTrackPlayback({ fileUri, loop, isLoopOn }: Track): Playback {
  const playback = usePlayback();
  const isLoaded = useStore(playback.store, ({ durationSec }) => durationSec > 0);
  const { startSec, endSec } = (isLoopOn && loop) || {};

  useEffect(() => void playback.load(fileUri), [playback, fileUri]);

  useEffect(() => {
    if (!isLoaded || startSec === undefined || endSec === undefined) return undefined;
    playback.setLoop({ startSec, endSec });
    return () => playback.setLoop(null);
  }, [playback, isLoaded, startSec, endSec]);

  // The singer hears each new start at once, and a reopened track waits at its loop.
  useEffect(() => {
    if (isLoaded && startSec !== undefined) playback.seek(startSec);
  }, [playback, isLoaded, startSec]);

  return playback;
}
