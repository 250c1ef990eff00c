import { clamp } from '../../core/math/numbers';
import { locateInTrack, type Timeline, type TimelinePoint } from '../../core/tracks/timeline';
import type { Playback } from '../playback/playback';

const CHECK_INTERVAL_MS = 25;

/** About the smallest offset between a voice and its accompaniment that listeners notice. */
const MAX_ERROR_SEC = 0.03;

/** A larger error comes from a seek or a loop wrap, and is corrected without settling. */
const JUMP_SEC = 0.5;

/** Time after a seek until a player's position is steady. */
const SETTLING_MS = 700;

const TYPICAL_SEEK_LATENCY_SEC = 0.1;
const MAX_SEEK_LATENCY_SEC = 0.3;

/**
 * Makes `track` follow `take` along `timeline`, until the returned function is called. Two players
 * share no clock, so this measures how late a seek lands and aims the next one ahead by as much.
 */
export function synchronizeTrack(take: Playback, track: Playback, timeline: Timeline): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let seekLatencySec = TYPICAL_SEEK_LATENCY_SEC;
  let settledAtMs = 0;
  let isMeasuringLatency = false;

  /** Reads ahead in the timeline, which also holds the stall after each of the singer's seeks. */
  function getSeekTarget(trackSec: number): number {
    const ahead = locateInTrack(timeline, take.getPositionSec() + seekLatencySec);
    return ahead && Math.abs(ahead.trackSec - trackSec) < JUMP_SEC ? ahead.trackSec : trackSec;
  }

  function followPoint({ trackSec, rate }: TimelinePoint, hasTakeJumped: boolean): void {
    const state = track.store.getState();
    if (state.rate !== rate) track.setRate(rate);
    const errorSec = (trackSec - track.getPositionSec()) / rate;
    const isJump = hasTakeJumped || state.status !== 'playing' || Math.abs(errorSec) > JUMP_SEC;
    if (!isJump) {
      if (performance.now() < settledAtMs) return;
      if (isMeasuringLatency) {
        seekLatencySec = clamp(seekLatencySec + errorSec, 0, MAX_SEEK_LATENCY_SEC);
      }
      isMeasuringLatency = false;
      if (Math.abs(errorSec) <= MAX_ERROR_SEC) return;
    }
    isMeasuringLatency = !isJump;
    settledAtMs = performance.now() + SETTLING_MS;
    // When both players seek, their latencies cancel.
    track.seek(hasTakeJumped ? trackSec : getSeekTarget(trackSec));
    track.play();
  }

  function alignTrack(hasTakeJumped: boolean): void {
    clearTimeout(timer);
    const isPlaying = take.store.getState().status === 'playing';
    if (isPlaying) timer = setTimeout(() => alignTrack(false), CHECK_INTERVAL_MS);
    const point = isPlaying ? locateInTrack(timeline, take.getPositionSec()) : null;
    // A seek to the very end would make `play` restart the track.
    const lastSeekableSec = track.store.getState().durationSec - JUMP_SEC;
    if (point === null || point.rate === 0) track.pause();
    else if (point.trackSec < lastSeekableSec) followPoint(point, hasTakeJumped);
    else if (hasTakeJumped) track.pause();
  }

  const unsubscribe = take.subscribeToJumps(() => alignTrack(true));
  alignTrack(false);
  return () => {
    unsubscribe();
    clearTimeout(timer);
    track.pause();
  };
}
