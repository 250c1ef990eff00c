import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseTrackId, TRACKS_DIRECTORY } from '../../core/tracks/track-paths';
import { unlinkTrack } from '../../storage/recordings';
import { tracksTable } from '../../storage/tracks';
import type { Dependencies } from '../dependencies';
import { importTrack, type ImportResult } from './import-track';
import { createTrackAnalyzer, type TrackAnalyzer } from './track-analyzer';
import { recoverTracks } from './track-recovery';

interface ImportState {
  /** Includes the seconds in which a phone's picker has closed but is still copying the file. */
  isPicking: boolean;
  /** Null while no file is being stored. */
  progress: number | null;
}

const IDLE_IMPORT_STATE: ImportState = { isPicking: false, progress: null };

export interface TrackLibrary {
  analyzer: TrackAnalyzer;
  importStore: StoreApi<ImportState>;
  /** Opens the picker. Never rejects. */
  importTrack(): Promise<ImportResult>;
  cancelImport(): void;
  /** Keeps the takes that were sung with the track. */
  deleteTrack(trackId: string): Promise<void>;
}

/** Deletes the files of `paths` that belong to no track. */
async function deleteOrphans({ services, storage }: Dependencies, paths: string[]): Promise<void> {
  const trackIds = new Set((await storage.loadTable(tracksTable)).getStoredIds());
  const orphans = paths.filter((path) => !trackIds.has(parseTrackId(path)));
  await Promise.allSettled(orphans.map((path) => services.files.delete(path)));
}

/** A file without a row is left from an interrupted import or deletion, unless rows were lost. */
async function reconcileAtLaunch(dependencies: Dependencies): Promise<void> {
  const { filePicker, files } = dependencies.services;
  filePicker.clearCache();
  const paths = await files.list(TRACKS_DIRECTORY);
  if (paths.length === 0) return;
  const table = await dependencies.storage.loadTable(tracksTable);
  if (table.isIncomplete()) await recoverTracks(dependencies, paths);
  else await deleteOrphans(dependencies, paths);
}

export function createTrackLibrary(dependencies: Dependencies): TrackLibrary {
  const { services, storage } = dependencies;
  const analyzer = createTrackAnalyzer(dependencies);
  const importStore = createStore(() => IDLE_IMPORT_STATE);
  let importController = new AbortController();

  // If this fails, the next launch repeats it.
  void Promise.allSettled([reconcileAtLaunch(dependencies)]);

  function cancelImport(): void {
    importController.abort();
    importController = new AbortController();
    importStore.setState(IDLE_IMPORT_STATE);
  }

  return {
    analyzer,
    importStore,
    cancelImport,
    async importTrack() {
      const { signal } = importController;
      const setProgress = (progress: number | null): void => {
        if (!signal.aborted) importStore.setState({ isPicking: false, progress });
      };
      importStore.setState({ isPicking: true });
      const result = await importTrack(dependencies, { signal, onProgress: setProgress });
      setProgress(null);
      return result;
    },
    async deleteTrack(trackId) {
      const table = await storage.loadTable(tracksTable);
      await unlinkTrack(storage, trackId);
      table.deleteRow(trackId);
      await Promise.all([storage.flush(), analyzer.cancelAnalysis(trackId)]);
      const paths = await services.files.list(TRACKS_DIRECTORY);
      await deleteOrphans(
        dependencies,
        paths.filter((path) => parseTrackId(path) === trackId),
      );
    },
  };
}
