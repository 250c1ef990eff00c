import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ResultIdentity } from '../../core/model/exercise-results';
import type { Dependencies } from '../../live/dependencies';
import { saveResult } from '../../live/exercises/save-result';
import type { MonthlyTableDefinition } from '../../storage/monthly-table';

export interface SavedResult<Draft, Summary> {
  row: Draft & ResultIdentity;
  /** The table's summary from just before `row` was first saved. */
  previousSummary: Summary | null;
}

interface ResultSaver<Draft, Summary> {
  /** Holds the latest saved result. */
  store: StoreApi<SavedResult<Draft, Summary> | null>;
  /** A resumed run updates the row that it saved when it stopped, instead of adding another. */
  startRun: (isResumed: boolean) => void;
  saveDraft: (draft: Draft) => void;
}

export function createResultSaver<Draft, Summary>(
  dependencies: Dependencies,
  table: MonthlyTableDefinition<Draft & ResultIdentity, Summary>,
): ResultSaver<Draft, Summary> {
  const { storage } = dependencies;
  const store = createStore<SavedResult<Draft, Summary> | null>(() => null);
  let hasRunSaved = false;
  let shouldUpdateRow = false;

  function insertRow(draft: Draft): SavedResult<Draft, Summary> {
    const previousSummary = storage.getSummary(table).get();
    return { row: saveResult(dependencies, table, draft), previousSummary };
  }

  function updateRow(
    saved: SavedResult<Draft, Summary>,
    draft: Draft,
  ): SavedResult<Draft, Summary> {
    const row = { ...saved.row, ...draft };
    storage.getMonthlyTable(table).putRow(row);
    return { ...saved, row };
  }

  return {
    store,
    startRun(isResumed) {
      if (!isResumed) hasRunSaved = false;
      shouldUpdateRow = hasRunSaved;
    },
    saveDraft(draft) {
      const saved = store.getState();
      hasRunSaved = true;
      store.setState(saved && shouldUpdateRow ? updateRow(saved, draft) : insertRow(draft), true);
    },
  };
}
