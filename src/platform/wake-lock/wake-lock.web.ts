import type { WakeLock } from '../../ports/wake-lock';

/** Returns null if the browser refuses, as it does for a hidden tab or in battery-saving mode. */
async function requestSentinel(): Promise<WakeLockSentinel | null> {
  try {
    return await navigator.wakeLock.request('screen');
  } catch {
    return null;
  }
}

export function createWakeLock(): WakeLock {
  return {
    acquireLock() {
      let request = requestSentinel();
      // The browser releases the lock whenever the tab is hidden.
      const renewLock = (): void => {
        if (!document.hidden) request = requestSentinel();
      };
      document.addEventListener('visibilitychange', renewLock);
      return () => {
        document.removeEventListener('visibilitychange', renewLock);
        void request.then((sentinel) => sentinel?.release());
      };
    },
  };
}
