import type { WakeLock } from '../../src/ports/wake-lock';
import { flushPromises } from '../support/flush-promises';

export function describeWakeLockContract(
  createWakeLock: () => WakeLock,
  isScreenKeptOn: () => boolean,
) {
  describe('wake lock contract', () => {
    it('keeps the screen on while any lock is held', async () => {
      const wakeLock = createWakeLock();
      const releaseFirstLock = wakeLock.acquireLock();
      wakeLock.acquireLock();
      await flushPromises();
      releaseFirstLock();
      await flushPromises();
      expect(isScreenKeptOn()).toBe(true);
    });

    it('releases a lock that the system has not granted yet', async () => {
      const releaseLock = createWakeLock().acquireLock();
      releaseLock();
      await flushPromises();
      expect(isScreenKeptOn()).toBe(false);
    });
  });
}
