import type { WakeLock } from '../../ports/wake-lock';

export function createWakeLock(): WakeLock {
  return {};
}
