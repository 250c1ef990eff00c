import { useMemo } from 'react';

import type { Progression } from '../../core/model/progression';
import { getBuiltInProgressions } from '../../core/piano/built-in-progressions';
import { useDocument } from '../../live/storage/use-document';
import { useTable, type TableState } from '../../live/storage/use-table';
import { pianoSetupDocument } from '../../storage/piano-setup';
import { progressionsTable } from '../../storage/progressions';

interface Progressions {
  builtIns: Progression[];
  saved: TableState<Progression>;
  findProgression: (id: string | null) => Progression | null;
}

export function useProgressions(): Progressions {
  const [{ key }] = useDocument(pianoSetupDocument);
  const builtIns = useMemo(() => getBuiltInProgressions(key), [key]);
  const saved = useTable(progressionsTable);
  const savedRows = saved.status === 'ready' ? saved.rows : [];
  return {
    builtIns,
    saved,
    findProgression: (id) => [...builtIns, ...savedRows].find((row) => row.id === id) ?? null,
  };
}
