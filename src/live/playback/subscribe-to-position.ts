import type { Playback } from './playback';

/** Calls `listener` now, after each jump, and every `intervalSec` while playing. */
export function subscribeToPosition(
  playback: Playback,
  intervalSec: number,
  listener: (positionSec: number) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function emitPosition(): void {
    clearTimeout(timer);
    if (playback.store.getState().status === 'playing') {
      timer = setTimeout(emitPosition, 1000 * intervalSec);
    }
    listener(playback.getPositionSec());
  }

  const unsubscribe = playback.subscribeToJumps(emitPosition);
  emitPosition();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
