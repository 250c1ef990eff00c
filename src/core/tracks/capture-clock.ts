/** Length of capture over which the smallest lag is kept. Drift and lost samples show after it. */
const WINDOW_SEC = 2;

interface CaptureClock {
  /** Records that the capture was `captureSec` long at the system time `systemSec`. */
  pushObservation(captureSec: number, systemSec: number): void;
  /** Null before the first observation. */
  getCaptureSec(systemSec: number): number | null;
}

/**
 * Converts system time to the microphone's clock. A chunk can arrive late but never early, so the
 * smallest recent lag is the true one, and a stalled JavaScript thread does not disturb it.
 */
export function createCaptureClock(): CaptureClock {
  // A monotonic queue: lags ascend, so the first is the minimum of the window.
  let candidates: { captureSec: number; lagSec: number }[] = [];
  return {
    pushObservation(captureSec, systemSec) {
      const lagSec = systemSec - captureSec;
      candidates = candidates.filter(
        (older) => older.lagSec < lagSec && captureSec - older.captureSec < WINDOW_SEC,
      );
      candidates.push({ captureSec, lagSec });
    },
    getCaptureSec: (systemSec) => (candidates.length > 0 ? systemSec - candidates[0].lagSec : null),
  };
}
