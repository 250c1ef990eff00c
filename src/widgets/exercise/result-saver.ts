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
  /** Each result of a run replaces the previous one, so that a run has one row. */
  saveDraft: (draft: Draft) => void;
  startNewRun: () => void;
}

export function createResultSaver<Draft, Summary>(
  dependencies: Dependencies,
  table: MonthlyTableDefinition<Draft & ResultIdentity, Summary>,
): ResultSaver<Draft, Summary> {
  const { storage } = dependencies;
  const store = createStore<SavedResult<Draft, Summary> | null>(() => null);
  let hasRunSaved = false;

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
    saveDraft(draft) {
      const saved = store.getState();
      store.setState(saved && hasRunSaved ? updateRow(saved, draft) : insertRow(draft), true);
      hasRunSaved = true;
    },
    startNewRun() {
      hasRunSaved = false;
    },
  };
}
