import type { ReactNode } from 'react';

import {
  classifyByNearestNote,
  type PitchClassifier,
  SEGMENT_DURATION_SEC,
} from '../core/graph/trace';
import type { PitchFrame } from '../core/pitch/pitch-frame';
import { READOUT_INTERVAL_SEC } from '../live/listening/readout';
import { useLiveTrace } from '../live/listening/use-live-trace';
import { useSettings } from '../live/storage/use-settings';
import { PitchGraph, type PitchGraphProps } from '../ui/pitch-graph/pitch-graph';

interface LivePitchGraphProps extends Pick<
  PitchGraphProps,
  'futureSec' | 'targets' | 'musicalKey'
> {
  pastSec?: number;
  /** Colors each new point; by default against the nearest note. */
  classifyPitch?: PitchClassifier;
  /** Omits a frame from the line, such as one that holds the app's own sound. */
  isFrameHidden?: (frame: PitchFrame) => boolean;
}

/** The microphone's pitch line. Target times are on the clock of `listening.getTimeSec()`. */
export function LivePitchGraph({
  pastSec = 10,
  classifyPitch = classifyByNearestNote,
  isFrameHidden,
  ...graphProps
}: LivePitchGraphProps): ReactNode {
  const { naming } = useSettings();
  const trace = useLiveTrace(pastSec, classifyPitch, isFrameHidden);
  return (
    <PitchGraph
      {...graphProps}
      label={`Graph of your pitch over the last ${pastSec} seconds`}
      // The line grows in steps but scrolls evenly; this keeps its end near the dot's center.
      timeSec={trace.timeSec - READOUT_INTERVAL_SEC / 2}
      refreshIntervalSec={SEGMENT_DURATION_SEC}
      refreshTime={trace.refreshSnapshot}
      playbackRate={trace.isRunning ? 1 : 0}
      pastSec={pastSec}
      segments={trace.segments}
      headStore={trace.headStore}
      hasInTuneBand={graphProps.targets === undefined}
      naming={naming}
    />
  );
}
