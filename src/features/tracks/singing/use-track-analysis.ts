import { useCallback, useEffect } from 'react';

import type { GuideNote } from '../../../core/tracks/guide-note';
import { hasSampleCopy } from '../../../core/tracks/track';
import { useRuntime } from '../../../live/runtime-context';
import { useQuery } from '../../../live/storage/use-query';
import { readGuide } from '../../../live/tracks/guide-file';
import { readPeaks } from '../../../live/tracks/sample-copy';
import type { TrackProps } from './track-props';

/** Each result is undefined until its stage of the analysis is stored. */
export interface TrackAnalysis {
  peaks?: number[];
  /** Empty if the track has no melody. */
  notes?: GuideNote[];
  retryAnalysis: () => void;
}

/** Runs what remains of the track's analysis, and returns the results so far. */
export function useTrackAnalysis({ track, onUpdateTrack }: TrackProps): TrackAnalysis {
  const { id, analysis } = track;
  const { services, listening, trackLibrary } = useRuntime();

  const startAnalysis = useCallback(() => {
    // The microphone is open throughout, so the analysis slows only while a note is heard.
    const isSinging = (): boolean => Boolean(listening.readoutStore.getState().frame?.pitch);
    void trackLibrary.analyzer.analyzeTrack(id, isSinging);
  }, [trackLibrary, listening, id]);
  useEffect(startAnalysis, [startAnalysis]);

  function retryAnalysis(): void {
    if (analysis === 'decoding') onUpdateTrack({ analysis: 'pending' });
    startAnalysis();
  }

  const state = useQuery(
    useCallback(
      async () => ({
        peaks: hasSampleCopy({ analysis }) ? await readPeaks(services.files, id) : undefined,
        notes: analysis === 'done' ? await readGuide(services.files, id) : undefined,
      }),
      [services, id, analysis],
    ),
  );
  return { ...(state.status === 'ready' && state.value), retryAnalysis };
}
