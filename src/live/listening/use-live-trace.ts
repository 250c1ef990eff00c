import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import {
  createTraceBuilder,
  createTracePoint,
  type PitchClassifier,
  SEGMENT_DURATION_SEC,
  type TraceHead,
  type TraceSegment,
} from '../../core/graph/trace';
import { exceedsSustainedRange } from '../../core/graph/viewport';
import type { Pitch, PitchFrame } from '../../core/pitch/pitch-frame';
import { useRuntime } from '../runtime-context';

interface TraceSnapshot {
  timeSec: number;
  /** True from a capture's first frames to its end. */
  isRunning: boolean;
  segments: readonly TraceSegment[];
}

interface TraceState extends TraceHead {
  /** What the caller renders. */
  snapshot: TraceSnapshot;
  /** From the last refresh of the readout. */
  newestSnapshot?: TraceSnapshot;
}

interface LiveTrace extends TraceSnapshot {
  headStore: StoreApi<TraceHead>;
  /** Renders the caller with the newest values. Stable. */
  refreshSnapshot: () => void;
}

function isSnapshotStale(snapshot: TraceSnapshot, current: TraceSnapshot): boolean {
  const getIntervalIndex = ({ timeSec }: TraceSnapshot): number =>
    Math.floor(timeSec / SEGMENT_DURATION_SEC);
  return (
    getIntervalIndex(snapshot) !== getIntervalIndex(current) ||
    snapshot.isRunning !== current.isRunning ||
    snapshot.segments.at(-1)?.startSec !== current.segments.at(-1)?.startSec ||
    exceedsSustainedRange(current.segments.at(-1), snapshot.segments)
  );
}

/**
 * The last `durationSec` of the microphone's pitch line, cleared when a new capture starts. The
 * caller renders about once a second; only `headStore` changes with each refresh of the readout.
 */
export function useLiveTrace(
  durationSec: number,
  classifyPitch: PitchClassifier,
  isFrameHidden?: (frame: PitchFrame) => boolean,
): LiveTrace {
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
    let drawnPitch: Pitch | null = null;

    function publishTrace(isRunning: boolean, pitch: Pitch | null): void {
      builder.discardBefore(timeSec - durationSec);
      const segments = builder.getSegments();
      const current = { timeSec, isRunning, segments };
      store.setState(({ snapshot }) => ({
        snapshot: isSnapshotStale(snapshot, current) ? current : snapshot,
        newestSnapshot: current,
        newestSegment: segments.at(-1),
        voiceMidi: pitch?.midi,
        noteMidi: pitch?.noteMidi,
      }));
    }

    const subscriptions = [
      listening.subscribeToFrames((frame) => {
        if (frame.timeSec < timeSec) builder = createTraceBuilder();
        timeSec = frame.timeSec;
        const point = convertFrame(frame);
        if (point !== null) builder.appendPoint(point);
        drawnPitch = point && frame.pitch;
      }),
      listening.readoutStore.subscribe(({ frame }) => {
        if (frame === null) publishTrace(false, null);
        else publishTrace(true, drawnPitch);
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [listening, durationSec, store]);

  const refreshSnapshot = useCallback(
    () => store.setState((state) => ({ snapshot: state.newestSnapshot ?? state.snapshot })),
    [store],
  );

  return { ...useStore(store, (state) => state.snapshot), headStore: store, refreshSnapshot };
}
