import { createStore, type StoreApi } from 'zustand/vanilla';

import { StorageFullError } from '../../core/errors/storage-full-error';
import { isTooLongToAnalyze } from '../../core/tracks/track';
import { tracksTable } from '../../storage/tracks';
import type { Dependencies } from '../dependencies';
import { runAnalysisStages } from './analysis-stages';

export interface AnalysisState {
  trackId: string | null;
  progress: number;
  failure: 'storage-full' | 'undecodable' | 'killed' | null;
}

/** Analyzes one track at a time, since a decoded track takes much memory. */
export interface TrackAnalyzer {
  store: StoreApi<AnalysisState>;
  /** Continues from the last stored stage, in place of any other track. Never rejects. */
  analyzeTrack(trackId: string, isSinging: () => boolean): Promise<void>;
  /** Resolves when nothing more will be written for the track. */
  cancelAnalysis(trackId: string): Promise<void>;
}

export function createTrackAnalyzer(dependencies: Dependencies): TrackAnalyzer {
  const store = createStore<AnalysisState>(() => ({ trackId: null, progress: 0, failure: null }));
  let job: { trackId: string; controller: AbortController } | null = null;
  let queue = Promise.resolve();

  async function runJob(
    trackId: string,
    isSinging: () => boolean,
    signal: AbortSignal,
  ): Promise<void> {
    const track = (await dependencies.storage.loadTable(tracksTable)).getRow(trackId);
    if (!track || track.analysis === 'done' || isTooLongToAnalyze(track) || signal.aborted) return;
    // Decoding may have exhausted the memory. Repeating it unasked would make the track unplayable.
    const failure = track.analysis === 'decoding' ? 'killed' : null;
    store.setState({ trackId, progress: 0, failure });
    if (failure) return;
    const onProgress = (progress: number): void => store.setState({ progress });
    await runAnalysisStages(dependencies, track, { isSinging, signal, onProgress });
  }

  return {
    store,
    analyzeTrack(trackId, isSinging) {
      if (job?.trackId === trackId) return queue;
      job?.controller.abort();
      const controller = new AbortController();
      job = { trackId, controller };
      queue = queue
        .then(() => runJob(trackId, isSinging, controller.signal))
        .catch((error: unknown) => {
          if (controller.signal.aborted) return;
          const failure = error instanceof StorageFullError ? 'storage-full' : 'undecodable';
          store.setState({ trackId, failure });
        })
        .finally(() => {
          if (job?.controller === controller) job = null;
        });
      return queue;
    },
    async cancelAnalysis(trackId) {
      if (job?.trackId !== trackId) return;
      job.controller.abort();
      await queue;
    },
  };
}
