import type { Playback } from './playback';

/** Calls `listener` now, after each jump, and on every animation frame while playing. */
export function subscribeToPosition(
  playback: Playback,
  listener: (positionSec: number) => void,
): () => void {
  let frameId: number | null = null;

  function cancelFrame(): void {
    if (frameId !== null) cancelAnimationFrame(frameId);
    frameId = null;
  }

  function emitPosition(): void {
    cancelFrame();
    if (playback.store.getState().status === 'playing') {
      frameId = requestAnimationFrame(emitPosition);
    }
    listener(playback.getPositionSec());
  }

  const unsubscribe = playback.subscribeToJumps(emitPosition);
  emitPosition();
  return () => {
    unsubscribe();
    cancelFrame();
  };
}
