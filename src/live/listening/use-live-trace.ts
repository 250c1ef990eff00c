import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, useStore } from 'zustand';

import {
  createTraceBuilder,
  createTracePoint,
  type PitchClassifier,
  type TraceSegment,
} from '../../core/graph/trace';
import type { Pitch, PitchFrame } from '../../core/pitch/pitch-frame';
import { useRuntime } from '../runtime-context';

/** The line grows every 30 ms; the scroll between two updates is animated. */
const FRAMES_PER_UPDATE = 3;

interface LiveTrace {
  timeSec: number;
  pitch: Pitch | null;
  segments: readonly TraceSegment[];
}

/** The last `durationSec` of the microphone's pitch line. It is cleared when a new capture starts. */
export function useLiveTrace(
  durationSec: number,
  classifyPitch: PitchClassifier,
  isFrameHidden?: (frame: PitchFrame) => boolean,
): LiveTrace {
  const { listening } = useRuntime();
  // React state has a lower priority than the readout's store, and would lag behind it under load.
  const [store] = useState(() =>
    createStore<LiveTrace>(() => ({ timeSec: listening.getTimeSec(), pitch: null, segments: [] })),
  );
  const convertFrame = useEffectEvent((frame: PitchFrame) =>
    isFrameHidden?.(frame) ? null : createTracePoint(frame, classifyPitch),
  );

  useEffect(() => {
    let builder = createTraceBuilder();
    let previousTimeSec = -Infinity;
    let frameCount = 0;
    return listening.subscribeToFrames((frame) => {
      if (frame.timeSec < previousTimeSec) builder = createTraceBuilder();
      previousTimeSec = frame.timeSec;
      const point = convertFrame(frame);
      if (point !== null) builder.appendPoint(point);
      if (++frameCount % FRAMES_PER_UPDATE !== 0) return;
      builder.discardBefore(frame.timeSec - durationSec);
      store.setState({
        timeSec: frame.timeSec,
        pitch: point && frame.pitch,
        segments: builder.getSegments(),
      });
    });
  }, [listening, durationSec, store]);

  return useStore(store);
}
