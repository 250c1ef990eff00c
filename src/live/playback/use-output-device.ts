import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { OutputDevice } from '../../ports/audio-route';
import { useRuntime } from '../runtime-context';

/** Follows the audio output while the screen has focus. Null until the system has reported it. */
export function useOutputDevice(onDisconnect: () => void): OutputDevice | null {
  const { audioRoute } = useRuntime().services;
  const [device, setDevice] = useState<OutputDevice | null>(null);
  useFocusEffect(
    useCallback(
      () => audioRoute.subscribeToOutput({ onOutput: setDevice, onDisconnect }),
      [audioRoute, onDisconnect],
    ),
  );
  return device;
}
