import { useEffect, useState } from 'react';

import type { GraphTarget } from '../../../core/graph/viewport';
import { SEMITONES_PER_OCTAVE } from '../../../core/music/tuning';
import type { TimeRange } from '../../../core/playback/time-range';
import { findNextNoteIndex } from '../../../core/tracks/guide-note';
import { predictWraps, projectGuide } from '../../../core/tracks/guide-projection';
import type { Playback } from '../../../live/playback/playback';
import { useRuntime } from '../../../live/runtime-context';
import type { Guide } from './use-guide';

export const GUIDE_PAST_SEC = 4;
export const GUIDE_FUTURE_SEC = 3;

/** The graph scrolls by itself, so targets are listed this far beyond its edge and seldom renewed. */
const REFRESH_INTERVAL_SEC = 1;

function listTargets(guide: Guide, loop: TimeRange | null, timeSec: number): GraphTarget[] {
  const { timeline } = guide.follower.store.getState();
  const endSec = timeSec + GUIDE_FUTURE_SEC + 2 * REFRESH_INTERVAL_SEC;
  const window = { startSec: timeSec - GUIDE_PAST_SEC, endSec };
  const targets = projectGuide(guide.notes, predictWraps(timeline, loop, endSec), window);
  const last = timeline.at(-1);
  const entryNote = last?.rate === 0 && guide.notes[findNextNoteIndex(guide.notes, last.trackSec)];
  return entryNote ? [...targets, { midi: entryNote.midi, label: 'Next note' }] : targets;
}

/** The guide's notes on the microphone's clock, in the octave that the singer has chosen. */
export function useGuideTargets(guide: Guide | null, playback: Playback): GraphTarget[] {
  const { listening } = useRuntime();
  const [targets, setTargets] = useState<GraphTarget[]>([]);

  useEffect(() => {
    if (guide === null) return undefined;
    const { judge } = guide;
    let octaveCount = 0;
    let refreshTimeSec = -Infinity;

    const refreshTargets = (): void => {
      refreshTimeSec = listening.getTimeSec();
      octaveCount = judge.getOctaveCount();
      setTargets(
        listTargets(guide, playback.store.getState().loop, refreshTimeSec).map((target) => ({
          ...target,
          midi: target.midi + octaveCount * SEMITONES_PER_OCTAVE,
        })),
      );
    };

    const subscriptions = [
      guide.follower.store.subscribe(refreshTargets),
      playback.store.subscribe(refreshTargets),
      listening.subscribeToFrames(({ pitch, timeSec }) => {
        const offset = pitch && guide.comparePitch(pitch, timeSec);
        if (offset) judge.followOctave(offset);
        const isDue = Math.abs(listening.getTimeSec() - refreshTimeSec) >= REFRESH_INTERVAL_SEC;
        if (isDue || octaveCount !== judge.getOctaveCount()) refreshTargets();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [guide, playback, listening]);

  return targets;
}
