import { useMemo } from 'react';

import type { Progression } from '../../core/model/progression';
import { getBuiltInProgressions } from '../../core/piano/built-in-progressions';
import { applyOverrides } from '../../core/piano/playback-overrides';
import { useDocument } from '../../live/storage/use-document';
import { useTable, type TableState } from '../../live/storage/use-table';
import { pianoSetupDocument } from '../../storage/piano-setup';
import { progressionsTable } from '../../storage/progressions';

interface Progressions {
  builtIns: Progression[];
  /** Empty until `tableState` is ready. */
  saved: Progression[];
  tableState: TableState<Progression>;
  findProgression: (id: string | null) => Progression | null;
}

/** Returns the progressions as they play: with the key and timing last set in the player. */
export function useProgressions(): Progressions {
  const [{ key, overridesById }] = useDocument(pianoSetupDocument);
  const tableState = useTable(progressionsTable);
  const savedRows = tableState.status === 'ready' ? tableState.rows : null;
  const progressions = useMemo(
    () =>
      [...getBuiltInProgressions(key), ...(savedRows ?? [])].map((progression) =>
        applyOverrides(progression, key, overridesById[progression.id]),
      ),
    [key, savedRows, overridesById],
  );
  return {
    builtIns: progressions.filter(({ builtIn }) => builtIn),
    saved: progressions.filter(({ builtIn }) => !builtIn),
    tableState,
    findProgression: (id) => progressions.find((progression) => progression.id === id) ?? null,
  };
}
