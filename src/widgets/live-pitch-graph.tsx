import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { classifyByNearestNote, type PitchClassifier } from '../core/graph/trace';
import type { PitchFrame } from '../core/pitch/pitch-frame';
import { useLiveTrace } from '../live/listening/use-live-trace';
import { useRuntime } from '../live/runtime-context';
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
  const { listening } = useRuntime();
  const { naming } = useSettings();
  const isListening = useStore(listening.statusStore, (status) => status.phase === 'open');
  const { timeSec, pitch, segments } = useLiveTrace(pastSec, classifyPitch, isFrameHidden);
  const currentPitch = isListening ? pitch : null;
  return (
    <PitchGraph
      {...graphProps}
      label={`Graph of your pitch over the last ${pastSec} seconds`}
      timeSec={timeSec}
      playbackRate={isListening ? 1 : 0}
      pastSec={pastSec}
      segments={segments}
      voiceMidi={currentPitch?.midi}
      bandMidi={graphProps.targets === undefined ? currentPitch?.noteMidi : undefined}
      naming={naming}
    />
  );
}
