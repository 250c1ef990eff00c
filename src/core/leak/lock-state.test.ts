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

test.each<[LeakStatus, number, LeakStatus]>([
  ['locking', 0.3, 'locking'],
  ['detecting', 0.3, 'no-leak'],
  ['detecting', 2, 'locking'],
])(
  'from %s, a mismatch after %f s of cancelling gives %s',
  (initialStatus, lockedSec, expected) => {
    const state = createLockState(initialStatus);
    playTrack(state, lockedSec, { isLocked: true });
    state.recordMismatch();
    expect(state.getStatus()).toBe(expected);
  },
);

test('once no leak was found, only a lasting match starts cancelling', () => {
  const state = createLockState('locking');
  playTrack(state, 2, { isLocked: false });
  playTrack(state, 0.5, { isLocked: true });
  expect(state.getStatus()).toBe('no-leak');
  playTrack(state, 0.5, { isLocked: true });
  expect(state.getStatus()).toBe('cancelling');
});

test('a stream of false matches cannot hide the singer for long', () => {
  const state = createLockState('locking');
  playTrack(state, 2, { isLocked: true });
  for (let matchIndex = 0; matchIndex < 8; matchIndex++) {
    state.recordNewOffset();
    playTrack(state, 0.2, { isLocked: false });
  }
  expect(state.getStatus()).toBe('no-leak');
});
