import { BLOCK_SEC } from './leak-constants';
import type { LeakStatus } from './leak-status';
import { createLockState } from './lock-state';

type LockState = ReturnType<typeof createLockState>;

function playTrack(state: LockState, durationSec: number, { isLocked }: { isLocked: boolean }) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += BLOCK_SEC) {
    state.advanceTimeout();
    if (isLocked) state.recordLockedBlock();
  }
}

test.each<[number, LeakStatus]>([
  [0.3, 'detecting'],
  [2, 'locking'],
])('a mismatch after %f s of cancelling gives %s', (lockedSec, expected) => {
  const state = createLockState();
  playTrack(state, lockedSec, { isLocked: true });
  state.releaseLock();
  expect(state.getStatus()).toBe(expected);
});

test.each([
  [0.2, false],
  [0.4, true],
])('%f s after a jump with no new offset, isEchoMasked is %s', (unlockedSec, expected) => {
  const state = createLockState();
  playTrack(state, 2, { isLocked: true });
  state.releaseLock();
  playTrack(state, unlockedSec, { isLocked: false });
  expect(state.isEchoMasked()).toBe(expected);
});

test('once no leak was found, only a lasting match starts cancelling', () => {
  const state = createLockState();
  playTrack(state, 2, { isLocked: false });
  playTrack(state, 0.5, { isLocked: true });
  expect(state.getStatus()).toBe('no-leak');
  playTrack(state, 0.5, { isLocked: true });
  expect(state.getStatus()).toBe('cancelling');
});

test('a stream of false matches cannot hide the singer for long', () => {
  const state = createLockState();
  playTrack(state, 2, { isLocked: true });
  for (let matchIndex = 0; matchIndex < 8; matchIndex++) {
    state.recordNewOffset();
    playTrack(state, 0.2, { isLocked: false });
  }
  expect(state.getStatus()).toBe('no-leak');
});
