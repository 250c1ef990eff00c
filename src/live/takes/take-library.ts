import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Recording, TakeReference } from '../../core/model/recording';
import { getExportFileName } from '../../core/takes/export-file-name';
import type { TakeSummary } from '../../core/takes/take-summary';
import { recordingsTable } from '../../storage/recordings';
import type { Dependencies } from '../dependencies';
import type { SlicedJob } from '../jobs/sliced-job';
import type { Listening } from '../listening/listening';
import { clearMarker, getMarkerPath, MARKER_DIRECTORY, writeEmptyMarker } from './pending-marker';
import { readSummary } from './pitch-line-file';
import { analyzeTake } from './take-analysis';
import { deleteTakeFiles } from './take-files';
import { reconcileTakes } from './take-recovery';

export interface SummaryRequest {
  /** Rejects if the analysis fails or is canceled. */
  summary: Promise<TakeSummary>;
  cancel(): void;
}

export interface TakeLibrary {
  /** The takes that were recovered since launch, until the user dismisses the notice. */
  recoveryStore: StoreApi<{ recoveredTakes: Recording[] }>;
  dismissRecovery(): void;
  /** Makes the rows agree with the files, once. Never rejects: after a failure, the next call retries. */
  reconcileRows(): Promise<void>;
  /** Keeps a take that is about to be recorded from being mistaken for an unfinished one. */
  excludeFromRecovery(takeId: string): void;
  /** Resolves at once from the stored summary, or analyzes the take. Cancels any earlier request. */
  requestSummary(take: TakeReference, onProgress: SlicedJob['onProgress']): SummaryRequest;
  /** If it rejects, the take is still listed and still plays. */
  deleteTake(take: Recording): Promise<void>;
  shareTake(take: Recording): Promise<void>;
}

export function createTakeLibrary(
  dependencies: Dependencies & { listening: Listening },
): TakeLibrary {
  const { services, storage, listening } = dependencies;
  const { files, sharing } = services;
  const recoveryStore = createStore(() => ({ recoveredTakes: [] as Recording[] }));
  const excludedTakeIds = new Set<string>();
  let reconciliation: Promise<void> | null = null;
  let lastRequest: SummaryRequest | null = null;

  function wasTableDamaged(): boolean {
    return storage.damageStatus.getState().storeNames.includes(recordingsTable.name);
  }

  async function recoverTakes(): Promise<void> {
    const recoveredTakes = await reconcileTakes(dependencies, excludedTakeIds);
    // A damaged table has a notice of its own.
    if (recoveredTakes.length > 0 && !wasTableDamaged()) recoveryStore.setState({ recoveredTakes });
  }

  function reconcileRows(): Promise<void> {
    reconciliation ??= recoverTakes().catch(() => {
      reconciliation = null;
    });
    return reconciliation;
  }

  async function recoverAtLaunch(): Promise<void> {
    // With no rows, the database may have been lost while the files were not.
    const hasNoRows = storage.getSummary(recordingsTable).get() === null;
    if (hasNoRows || (await files.list(MARKER_DIRECTORY)).length > 0) await reconcileRows();
  }

  /** Resolves when no analysis has a file open. */
  async function cancelLastRequest(): Promise<void> {
    lastRequest?.cancel();
    await Promise.allSettled([lastRequest?.summary]);
  }

  storage.damageStatus.subscribe(() => {
    if (wasTableDamaged()) void reconcileRows();
  });
  // If recovery fails, the markers stay and the next launch repeats it.
  void Promise.allSettled([recoverAtLaunch(), sharing.deleteCopies()]);

  return {
    recoveryStore,
    dismissRecovery: () => recoveryStore.setState({ recoveredTakes: [] }),
    reconcileRows,
    excludeFromRecovery: (takeId) => void excludedTakeIds.add(takeId),
    requestSummary(take, onProgress) {
      const controller = new AbortController();
      const options = {
        files,
        settings: storage.settings.get(),
        isSinging: () => listening.statusStore.getState().phase === 'open',
        onProgress,
        signal: controller.signal,
      };
      const summary = cancelLastRequest().then(
        async () => (await readSummary(files, take.id)) ?? analyzeTake(take, options),
      );
      lastRequest = { summary, cancel: () => controller.abort() };
      return lastRequest;
    },
    async deleteTake(take) {
      const table = await storage.loadTable(recordingsTable);
      await cancelLastRequest();
      await sharing.deleteCopies();
      await writeEmptyMarker(files, take.id);
      await deleteTakeFiles(files, take);
      table.deleteRow(take.id);
      void clearMarker(dependencies, getMarkerPath(take.id));
    },
    async shareTake({ fileUri, name }) {
      const { url, release } = await files.openUrl(fileUri);
      await sharing
        .shareFile({ url, fileName: getExportFileName(name), mimeType: 'audio/wav' })
        .finally(release);
    },
  };
}
