import { useEffect, useState } from 'react';
import { AppState, type ViewStyle } from 'react-native';
import type { CSSStyle } from 'react-native-reanimated';

import type { GraphScale } from '../../core/graph/segment-shape';

/** Scrolling goes on for this long after a change of `timeSec` was due. A larger step is a seek. */
const MAX_REFRESH_DELAY_SEC = 0.25;

export interface GraphClock {
  /** Time at the playhead. */
  timeSec: number;
  /** Rate at which `timeSec` advances; the graph scrolls smoothly between renders. 0 holds it still. */
  playbackRate: number;
  /** The longest time between two changes of `timeSec` while it advances. */
  refreshIntervalSec?: number;
  /** Brings `timeSec` up to date before scrolling restarts from it. Must be stable. */
  refreshTime?: () => void;
}

/**
 * Scrolls by a linear transition, which runs off the JavaScript thread. Each new `timeSec` redirects
 * it from where it is, so a late render changes the speed slightly instead of causing a jump.
 */
export function useScrollStyle(
  { timeSec, playbackRate, refreshIntervalSec = 0, refreshTime }: GraphClock,
  { pixelsPerSec }: GraphScale,
): CSSStyle<ViewStyle> {
  const transitionSec = refreshIntervalSec + MAX_REFRESH_DELAY_SEC;
  const [last, setLast] = useState({ timeSec, pixelsPerSec, isContinuous: false });
  if (timeSec !== last.timeSec || pixelsPerSec !== last.pixelsPerSec) {
    const stepSec = timeSec - last.timeSec;
    const isContinuous =
      last.isContinuous &&
      pixelsPerSec === last.pixelsPerSec &&
      stepSec > 0 &&
      stepSec < transitionSec;
    setLast({ timeSec, pixelsPerSec, isContinuous });
  }

  // After a seek, one frame is drawn without a transition, so that the next one starts from there.
  useEffect(() => {
    if (last.isContinuous || playbackRate === 0) return undefined;
    refreshTime?.();
    const frameId = requestAnimationFrame(() => setLast({ ...last, isContinuous: true }));
    return () => cancelAnimationFrame(frameId);
  }, [last, playbackRate, refreshTime]);

  // A hidden browser tab starts no transition, so it falls behind.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setLast((previous) => ({ ...previous, isContinuous: false })),
    );
    return () => subscription.remove();
  }, []);

  const durationSec = last.isContinuous && playbackRate > 0 ? transitionSec : 0;
  return {
    transform: [{ translateX: -(timeSec + playbackRate * durationSec) * pixelsPerSec }],
    transitionProperty: 'transform',
    transitionDuration: 1000 * durationSec,
    transitionTimingFunction: 'linear',
  };
}
