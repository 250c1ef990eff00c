import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { formatNote } from '../../../core/music/note-names';
import { IN_TUNE_CENTS } from '../../../core/music/tuning';
import type { Playback } from '../../../live/playback/playback';
import { subscribeToPosition } from '../../../live/playback/subscribe-to-position';
import { useSettings } from '../../../live/storage/use-settings';
import { PitchGraph } from '../../../ui/pitch-graph/pitch-graph';
import { usePitchWindow } from './use-pitch-window';

const PAST_SEC = 2.5;
const FUTURE_SEC = 3.5;

/** A note is named only if its bar is long enough to hold the name on a narrow screen. */
const LABEL_SEC_PER_CHARACTER = 0.22;

/** The graph scrolls by itself between renders. */
const REFRESH_INTERVAL_SEC = 0.25;

interface ReviewGraphProps {
  takeId: string;
  playback: Playback;
}

export function ReviewGraph({ takeId, playback }: ReviewGraphProps): ReactNode {
  const { naming } = useSettings();
  const rate = useStore(playback.store, (state) => (state.status === 'playing' ? state.rate : 0));
  const [timeSec, setTimeSec] = useState(0);
  useEffect(() => subscribeToPosition(playback, REFRESH_INTERVAL_SEC, setTimeSec), [playback]);

  const pitchWindow = usePitchWindow(takeId, timeSec, PAST_SEC + FUTURE_SEC);
  const targets = useMemo(
    () =>
      pitchWindow.notes.map(({ startSec, endSec, centerMidi }) => {
        const midi = Math.round(centerMidi);
        const name = formatNote(midi, { naming });
        const hasRoom = endSec - startSec >= name.length * LABEL_SEC_PER_CHARACTER;
        const label = hasRoom ? name : undefined;
        return { startSec, endSec, midi, toleranceCents: IN_TUNE_CENTS, label };
      }),
    [pitchWindow, naming],
  );

  return (
    <PitchGraph
      label="Graph of the take’s pitch around the playhead"
      timeSec={timeSec}
      refreshIntervalSec={REFRESH_INTERVAL_SEC}
      playbackRate={rate}
      pastSec={PAST_SEC}
      futureSec={FUTURE_SEC}
      segments={pitchWindow.segments}
      targets={targets}
      naming={naming}
    />
  );
}
