import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseTrackId, TRACKS_DIRECTORY } from '../../core/tracks/track-paths';
import { unlinkTrack } from '../../storage/recordings';
import { tracksTable } from '../../storage/tracks';
import type { Dependencies } from '../dependencies';
import { importTrack, type ImportResult } from './import-track';
import { createTrackAnalyzer, type TrackAnalyzer } from './track-analyzer';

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
  if (paths.length === 0) return;
  const trackIds = new Set((await storage.loadTable(tracksTable)).getStoredIds());
  const orphans = paths.filter((path) => !trackIds.has(parseTrackId(path)));
  await Promise.allSettled(orphans.map((path) => services.files.delete(path)));
}

/** Removes what an interrupted import or deletion left. */
async function cleanUpAtLaunch(dependencies: Dependencies): Promise<void> {
  const { filePicker, files } = dependencies.services;
  filePicker.clearCache();
  await deleteOrphans(dependencies, await files.list(TRACKS_DIRECTORY));
}

export function createTrackLibrary(dependencies: Dependencies): TrackLibrary {
  const { services, storage } = dependencies;
  const analyzer = createTrackAnalyzer(dependencies);
  const importStore = createStore(() => IDLE_IMPORT_STATE);
  let importController = new AbortController();

  // If this fails, the next launch repeats it.
  void Promise.allSettled([cleanUpAtLaunch(dependencies)]);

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
