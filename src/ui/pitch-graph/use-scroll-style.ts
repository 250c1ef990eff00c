import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import type { CSSStyle } from 'react-native-reanimated';

import type { GraphScale } from '../../core/graph/segment-shape';

interface GraphClock {
  timeSec: number;
  playbackRate: number;
  refreshIntervalSec: number;
}

/**
 * Scrolls by a linear transition, which runs off the JavaScript thread. Each new `timeSec` redirects
 * it from where it is, so a late render changes the speed slightly instead of causing a jump.
 */
export function useScrollStyle(
  { timeSec, playbackRate, refreshIntervalSec }: GraphClock,
  { pixelsPerSec }: GraphScale,
): CSSStyle<ViewStyle> {
  // Scrolling goes on for this long after a change of `timeSec`. A larger step is a seek.
  const transitionSec = 2 * refreshIntervalSec;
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
    const frameId = requestAnimationFrame(() => setLast({ ...last, isContinuous: true }));
    return () => cancelAnimationFrame(frameId);
  }, [last, playbackRate]);

  const durationSec = last.isContinuous && playbackRate > 0 ? transitionSec : 0;
  return {
    transform: [{ translateX: -(timeSec + playbackRate * durationSec) * pixelsPerSec }],
    transitionProperty: 'transform',
    transitionDuration: 1000 * durationSec,
    transitionTimingFunction: 'linear',
  };
}
