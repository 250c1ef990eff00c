import type { StoreApi } from 'zustand';

import { clamp } from '../../core/math/numbers';
import { createPositionEstimator } from '../../core/playback/position-estimator';
import type { TimeRange } from '../../core/playback/time-range';
import type { Player, PlayerStopReason } from '../../ports/player-factory';
import type { PlaybackState } from './playback-state';

const POLL_INTERVAL_MS = 100;
const START_UP_POLL_INTERVAL_MS = 20;

/** A position this close to the end of the file or the loop has reached it. */
const END_TOLERANCE_SEC = 0.005;

export interface TransportControls {
  /** At the end of the file or past the loop, this restarts it. */
  play(): void;
  pause(): void;
  seek(positionSec: number): void;
  /** Playback that starts before the loop runs into it. */
  setLoop(loop: TimeRange | null): void;
  setRate(rate: number): void;
  setVolume(volume: number): void;
  /** Extrapolated to this instant, and cheap enough to call on every frame. */
  getPositionSec(): number;
}

export interface Transport extends TransportControls {
  handleStop(reason: PlayerStopReason): void;
  release(): void;
}

/** Drives one loaded player. `onJump` follows each change of the position's course. */
export function createTransport(
  player: Player,
  store: StoreApi<PlaybackState>,
  onJump: () => void,
): Transport {
  const estimator = createPositionEstimator();
  let pendingSeekCount = 0;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let isReleased = false;

  const isPlaying = (): boolean => store.getState().status === 'playing';
  const getPositionSec = (): number =>
    Math.min(estimator.getPositionSec(performance.now()), player.durationSec);

  /** Time left in the loop, or else in the file. */
  function getRemainingSec(): number {
    const endSec = Math.min(store.getState().loop?.endSec ?? Infinity, player.durationSec);
    return endSec - getPositionSec();
  }

  function pollPlayer(): void {
    clearTimeout(pollTimer);
    if (isReleased || !isPlaying() || pendingSeekCount > 0) return;
    const { loop, rate } = store.getState();
    estimator.pushReading(player.getPositionSec(), rate, performance.now());
    if (loop && getRemainingSec() <= END_TOLERANCE_SEC) {
      // Each wrap seeks to the absolute start, so a late timer cannot accumulate into drift.
      seekToPosition(loop.startSec);
      return;
    }
    const intervalMs = estimator.isStartingUp() ? START_UP_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
    const untilWrapMs = loop ? (1000 * getRemainingSec()) / rate : Infinity;
    pollTimer = setTimeout(pollPlayer, Math.min(intervalMs, untilWrapMs));
  }

  function seekToPosition(positionSec: number): void {
    const targetSec = clamp(positionSec, 0, player.durationSec);
    pendingSeekCount += 1;
    estimator.holdAt(targetSec);
    player.seek(targetSec).then(finishSeek, finishSeek);
    onJump();
  }

  function finishSeek(): void {
    pendingSeekCount -= 1;
    pollPlayer();
  }

  function updateState(changes: Partial<PlaybackState>): void {
    store.setState(changes);
    pollPlayer();
    onJump();
  }

  function holdPosition(): void {
    if (pendingSeekCount === 0) estimator.holdAt(player.getPositionSec());
  }

  function handleStop(reason: PlayerStopReason): void {
    const { loop } = store.getState();
    if (reason === 'interrupted' && !isPlaying()) return;
    if (reason === 'ended' && loop && isPlaying()) {
      seekToPosition(loop.startSec);
      player.play();
      return;
    }
    if (reason === 'ended') estimator.holdAt(player.durationSec);
    else holdPosition();
    updateState({ status: reason === 'failed' ? 'failed' : 'paused' });
  }

  return {
    getPositionSec,
    handleStop,
    seek: seekToPosition,
    play() {
      if (store.getState().status !== 'paused') return;
      if (getRemainingSec() <= END_TOLERANCE_SEC)
        seekToPosition(store.getState().loop?.startSec ?? 0);
      updateState({ status: 'playing' });
      player.play();
    },
    pause() {
      if (!isPlaying()) return;
      player.pause();
      holdPosition();
      updateState({ status: 'paused' });
    },
    setLoop: (loop) => updateState({ loop }),
    setRate(rate) {
      player.setRate(rate);
      updateState({ rate });
    },
    setVolume: player.setVolume,
    release() {
      isReleased = true;
      clearTimeout(pollTimer);
      player.release();
    },
  };
}
