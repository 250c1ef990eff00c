import { useCallback, useEffect } from 'react';

import type { GuideNote } from '../../../core/tracks/guide-note';
import type { Track } from '../../../core/tracks/track';
import { useRuntime } from '../../../live/runtime-context';
import { useQuery } from '../../../live/storage/use-query';
import { readGuide } from '../../../live/tracks/guide-file';
import { readPeaks } from '../../../live/tracks/sample-copy';

/** Each part is undefined until its stage of the analysis is stored. */
export interface TrackAnalysis {
  peaks?: number[];
  /** Empty if the track has no melody. */
  notes?: GuideNote[];
}

/** Runs what remains of the track's analysis, and returns the results so far. */
export function useTrackAnalysis({ id, analysis }: Track): TrackAnalysis {
  const { services, listening, trackLibrary } = useRuntime();

  useEffect(() => {
    // The microphone is open throughout, so the analysis slows only while a note is heard.
    const isSinging = (): boolean => Boolean(listening.readoutStore.getState().frame?.pitch);
    void trackLibrary.analyzer.analyzeTrack(id, isSinging);
  }, [trackLibrary, listening, id]);

  const state = useQuery(
    useCallback(
      async () => ({
        peaks: analysis === 'pending' ? undefined : await readPeaks(services.files, id),
        notes: analysis === 'done' ? await readGuide(services.files, id) : undefined,
      }),
      [services, id, analysis],
    ),
  );
  return state.status === 'ready' ? state.value : {};
}
