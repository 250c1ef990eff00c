import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useRuntime } from '../runtime-context';
import { createPlayback, type Playback } from './playback';

/** A playback for one screen: paused when the screen loses focus, unloaded when it unmounts. */
export function usePlayback(): Playback {
  const { services } = useRuntime();
  const [playback] = useState(() => createPlayback(services));
  useFocusEffect(useCallback(() => playback.pause, [playback]));
  useEffect(() => playback.unload, [playback]);
  return playback;
}
