import type { StoreApi } from 'zustand';

import { clamp } from '../../core/math/numbers';
import {
  correctEstimate,
  extrapolatePosition,
  type PositionEstimate,
} from '../../core/playback/position-estimate';
import type { TimeRange } from '../../core/playback/time-range';
import type { Player, PlayerStopReason } from '../../ports/player-factory';
import type { PlaybackState } from './playback-state';

const POLL_INTERVAL_MS = 100;

/** A player stands still for about 100 ms after a play or a seek; its start is polled for. */
const START_POLL_INTERVAL_MS = 20;
const MIN_MOVEMENT_SEC = 0.002;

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
  let estimate: PositionEstimate = { positionSec: 0, timeMs: 0, velocity: 0 };
  let pendingSeekCount = 0;
  let isStarting = false;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let isReleased = false;

  const isPlaying = (): boolean => store.getState().status === 'playing';
  const getEndSec = (): number =>
    Math.min(store.getState().loop?.endSec ?? Infinity, player.durationSec);
  const isAtEnd = (): boolean => getPositionSec() >= getEndSec() - END_TOLERANCE_SEC;

  function getPositionSec(): number {
    return Math.min(extrapolatePosition(estimate, performance.now()), player.durationSec);
  }

  function createReading(positionSec: number): PositionEstimate {
    const velocity = isPlaying() && !isStarting ? store.getState().rate : 0;
    return { positionSec, timeMs: performance.now(), velocity };
  }

  function jumpTo(positionSec: number): void {
    estimate = createReading(positionSec);
    schedulePoll();
    onJump();
  }

  function schedulePoll(): void {
    clearTimeout(pollTimer);
    if (!isPlaying() || pendingSeekCount > 0) return;
    const { loop, rate } = store.getState();
    const untilWrapMs = loop ? (1000 * (getEndSec() - getPositionSec())) / rate : Infinity;
    const intervalMs = isStarting ? START_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
    pollTimer = setTimeout(poll, clamp(untilWrapMs, 0, intervalMs));
  }

  function poll(): void {
    const { loop } = store.getState();
    const positionSec = player.getPositionSec();
    if (isStarting) {
      isStarting = positionSec < estimate.positionSec + MIN_MOVEMENT_SEC;
      estimate = createReading(positionSec);
    } else {
      estimate = correctEstimate(estimate, createReading(positionSec));
    }
    // Each wrap seeks to the absolute start, so a late timer cannot accumulate into drift.
    if (loop && isAtEnd()) seek(loop.startSec);
    else schedulePoll();
  }

  function seek(positionSec: number): void {
    const targetSec = clamp(positionSec, 0, player.durationSec);
    pendingSeekCount += 1;
    isStarting = true;
    jumpTo(targetSec);
    player.seek(targetSec).then(finishSeek, finishSeek);
  }

  function finishSeek(): void {
    pendingSeekCount -= 1;
    if (!isReleased) schedulePoll();
  }

  function updateState(changes: Partial<PlaybackState>): void {
    store.setState(changes);
    jumpTo(getPositionSec());
  }

  function play(): void {
    if (store.getState().status !== 'paused') return;
    if (isAtEnd()) seek(store.getState().loop?.startSec ?? 0);
    isStarting = true;
    updateState({ status: 'playing' });
    player.play();
  }

  function handleStop(reason: PlayerStopReason): void {
    const { loop } = store.getState();
    if (reason === 'interrupted' && !isPlaying()) return;
    if (reason === 'ended' && loop && isPlaying()) {
      seek(loop.startSec);
      player.play();
      return;
    }
    store.setState({ status: reason === 'failed' ? 'failed' : 'paused' });
    jumpTo(reason === 'ended' ? player.durationSec : player.getPositionSec());
  }

  return {
    play,
    pause() {
      if (!isPlaying()) return;
      player.pause();
      store.setState({ status: 'paused' });
      jumpTo(pendingSeekCount > 0 ? getPositionSec() : player.getPositionSec());
    },
    seek,
    setLoop: (loop) => updateState({ loop }),
    setRate(rate) {
      player.setRate(rate);
      updateState({ rate });
    },
    getPositionSec,
    handleStop,
    release() {
      isReleased = true;
      clearTimeout(pollTimer);
      player.release();
    },
  };
}
