import { createStore, type StoreApi } from 'zustand/vanilla';

import { createCaptureClock } from '../../core/tracks/capture-clock';
import { findPointIndex, isPredictedBy, type Timeline } from '../../core/tracks/timeline';
import type { Playback } from '../playback/playback';
import type { Runtime } from '../runtime';

/** Longer than the graph shows. */
const HISTORY_SEC = 15;

export interface TrackFollower {
  /** What the singer hears at each time of the microphone's clock, output delay included. */
  store: StoreApi<{ timeline: Timeline }>;
  /** Returns a function that stops following. */
  startFollowing(): () => void;
}

export function createTrackFollower(
  { listening, storage }: Pick<Runtime, 'listening' | 'storage'>,
  playback: Playback,
): TrackFollower {
  const store = createStore<{ timeline: Timeline }>(() => ({ timeline: [] }));
  let clock = createCaptureClock();

  function observePlayback(): void {
    const captureSec = clock.getCaptureSec(performance.now() / 1000);
    if (captureSec === null) return;
    const { timeline } = store.getState();
    const { status, rate } = playback.store.getState();
    const last = timeline.at(-1);
    const heardSec = captureSec + storage.settings.get().outputDelayMs / 1000;
    const point = {
      timeSec: Math.max(heardSec, last?.timeSec ?? 0),
      trackSec: playback.getPositionSec(),
      rate: status === 'playing' ? rate : 0,
    };
    if (last && isPredictedBy(last, point)) return;
    const firstIndex = Math.max(0, findPointIndex(timeline, point.timeSec - HISTORY_SEC));
    store.setState({ timeline: [...timeline.slice(firstIndex), point] });
  }

  function observeChunk(): void {
    clock.pushObservation(listening.getTimeSec(), performance.now() / 1000);
    observePlayback();
  }

  /** The microphone's clock restarts each time it opens. */
  function resetTimeline(): void {
    clock = createCaptureClock();
    store.setState({ timeline: [] });
  }

  return {
    store,
    startFollowing() {
      const subscriptions = [
        listening.statusStore.subscribe(resetTimeline),
        listening.subscribeToSamples(observeChunk),
        playback.subscribeToJumps(observePlayback),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
