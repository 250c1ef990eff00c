/** `interrupted`: the system paused playback, for a call or a change of output device. */
export type PlayerStopReason = 'ended' | 'interrupted' | 'failed';

/** Streams one audio file. It starts only when `play` is called. */
export interface Player {
  durationSec: number;
  play(): void;
  pause(): void;
  /** Seeks with zero tolerance, and keeps playing if it was playing. */
  seek(positionSec: number): Promise<void>;
  /** Changes the speed and preserves the pitch. 1 is the recorded speed. */
  setRate(rate: number): void;
  /** A linear gain, 0 to 1. Browsers on iOS ignore it. */
  setVolume(volume: number): void;
  /** Blocks on the main thread on Android, so it is too slow to call on every frame. */
  getPositionSec(): number;
  release(): void;
}

export interface PlayerFactory {
  /**
   * Resolves with a paused player, or rejects if the file is unplayable.
   * `onStop` reports each stop that `pause` did not cause.
   */
  openPlayer(uri: string, onStop: (reason: PlayerStopReason) => void): Promise<Player>;
}
