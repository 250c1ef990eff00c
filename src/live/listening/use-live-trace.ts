import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import {
  createTraceBuilder,
  createTracePoint,
  type PitchClassifier,
  SEGMENT_DURATION_SEC,
  type TraceHead,
  type TraceSegment,
} from '../../core/graph/trace';
import type { PitchFrame } from '../../core/pitch/pitch-frame';
import { useRuntime } from '../runtime-context';

const SNAPSHOT_INTERVAL_SEC = SEGMENT_DURATION_SEC / 2;

interface TraceSnapshot {
  timeSec: number;
  /** True from a capture's first frames to its end. */
  isRunning: boolean;
  noteMidi?: number;
  segments: readonly TraceSegment[];
}

interface TraceState extends TraceHead {
  snapshot: TraceSnapshot;
}

function isSnapshotStale(snapshot: TraceSnapshot, current: TraceSnapshot): boolean {
  const getIntervalIndex = ({ timeSec }: TraceSnapshot): number =>
    Math.floor(timeSec / SNAPSHOT_INTERVAL_SEC);
  return (
    getIntervalIndex(snapshot) !== getIntervalIndex(current) ||
    snapshot.isRunning !== current.isRunning ||
    snapshot.noteMidi !== current.noteMidi ||
    snapshot.segments.at(-1)?.startSec !== current.segments.at(-1)?.startSec
  );
}

/**
 * The last `durationSec` of the microphone's pitch line, cleared when a new capture starts. The
 * caller renders a few times a second; only `headStore` changes with each refresh of the readout.
 */
export function useLiveTrace(
  durationSec: number,
  classifyPitch: PitchClassifier,
  isFrameHidden?: (frame: PitchFrame) => boolean,
): TraceSnapshot & { headStore: StoreApi<TraceHead> } {
  const { listening } = useRuntime();
  const [store] = useState(() =>
    createStore<TraceState>(() => ({
      snapshot: { timeSec: listening.getTimeSec(), isRunning: false, segments: [] },
    })),
  );
  const convertFrame = useEffectEvent((frame: PitchFrame) =>
    isFrameHidden?.(frame) ? null : createTracePoint(frame, classifyPitch),
  );

  useEffect(() => {
    let builder = createTraceBuilder();
    let timeSec = listening.getTimeSec();

    function publishTrace(isRunning: boolean, pitch: PitchFrame['pitch']): void {
      builder.discardBefore(timeSec - durationSec);
      const segments = builder.getSegments();
      const current = { timeSec, isRunning, noteMidi: pitch?.noteMidi, segments };
      store.setState(({ snapshot }) => ({
        snapshot: isSnapshotStale(snapshot, current) ? current : snapshot,
        newestSegment: segments.at(-1),
        voiceMidi: pitch?.midi,
      }));
    }

    const subscriptions = [
      listening.subscribeToFrames((frame) => {
        if (frame.timeSec < timeSec) builder = createTraceBuilder();
        timeSec = frame.timeSec;
        const point = convertFrame(frame);
        if (point !== null) builder.appendPoint(point);
        if (listening.isReadoutFrame(frame)) publishTrace(true, point && frame.pitch);
      }),
      listening.readoutStore.subscribe(({ frame }) => {
        if (frame === null) publishTrace(false, null);
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [listening, durationSec, store]);

  return { ...useStore(store, (state) => state.snapshot), headStore: store };
}
