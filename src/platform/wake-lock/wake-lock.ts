import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../../ports/wake-lock';

export function createWakeLock(): WakeLock {
  let lockCount = 0;
  return {
    acquireLock() {
      const tag = `wake-lock-${++lockCount}`;
      // Android rejects both calls once its activity is destroyed, when no screen is left to lock.
      const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    },
  };
}
