import { createStore, type StoreApi } from 'zustand/vanilla';

import { StorageFullError } from '../../core/errors/storage-full-error';
import { hasSampleCopy, isTooLongToAnalyze, type Track } from '../../core/tracks/track';
import { tracksTable } from '../../storage/tracks';
import type { Dependencies } from '../dependencies';
import { writeGuide } from './guide-file';
import { writeSampleCopy, type JobOptions } from './sample-copy';

/** The part of the progress that decoding accounts for. */
const DECODING_SHARE = 0.2;

export interface AnalysisState {
  trackId: string | null;
  progress: number;
  failure: 'storage-full' | 'undecodable' | null;
}

/** Analyzes one track at a time, since a decoded track takes much memory. */
export interface TrackAnalyzer {
  store: StoreApi<AnalysisState>;
  /** Continues from the last stored stage, in place of any other track. Never rejects. */
  analyzeTrack(trackId: string, isSinging: () => boolean): Promise<void>;
  /** Resolves when nothing more will be written for the track. */
  cancelAnalysis(trackId: string): Promise<void>;
}

export function createTrackAnalyzer({ services, storage }: Dependencies): TrackAnalyzer {
  const store = createStore<AnalysisState>(() => ({ trackId: null, progress: 0, failure: null }));
  let job: { trackId: string; controller: AbortController } | null = null;
  let queue = Promise.resolve();

  async function runStages(
    trackId: string,
    options: Omit<JobOptions, 'onProgress'>,
  ): Promise<void> {
    const table = await storage.loadTable(tracksTable);
    const track = table.getRow(trackId);
    if (!track || !needsAnalysis(track) || options.signal.aborted) return;
    store.setState({ trackId, progress: 0, failure: null });
    if (!hasSampleCopy(track)) {
      await writeSampleCopy(services, track, {
        ...options,
        onProgress: (fraction) => store.setState({ progress: DECODING_SHARE * fraction }),
      });
      table.updateRow(trackId, { analysis: 'decoded' });
    }
    await writeGuide(services.files, trackId, {
      ...options,
      onProgress: (fraction) =>
        store.setState({ progress: DECODING_SHARE + (1 - DECODING_SHARE) * fraction }),
    });
    table.updateRow(trackId, { analysis: 'done' });
  }

  return {
    store,
    analyzeTrack(trackId, isSinging) {
      if (job?.trackId === trackId) return queue;
      job?.controller.abort();
      const controller = new AbortController();
      job = { trackId, controller };
      queue = queue
        .then(() => runStages(trackId, { isSinging, signal: controller.signal }))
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

function needsAnalysis(track: Track): boolean {
  return track.analysis !== 'done' && !isTooLongToAnalyze(track);
}
