import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ROUTINES } from '../../../core/warm-ups/routines';
import { createOwnWarmUp, WARM_UPS } from '../../../core/warm-ups/warm-ups';
import { useTable } from '../../../live/storage/use-table';
import { ownPatternsTable } from '../../../storage/warm-ups';
import { ComfortableNoteScreen } from '../../../widgets/comfortable-note-screen';
import { UnavailableItemScreen } from '../../../widgets/unavailable-item-screen';
import { useSingingRange } from '../../../widgets/use-singing-range';
import { RunScreen } from './run-screen';

/** Finds the routine or warm-up that the address names, and the range to sing it in. */
export function WarmUpScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const range = useSingingRange();
  const patterns = useTable(ownPatternsTable);
  const ownWarmUps = patterns.status === 'ready' ? patterns.rows.map(createOwnWarmUp) : [];
  const program = [...Object.values(ROUTINES), ...WARM_UPS, ...ownWarmUps].find(
    (candidate) => candidate.id === id,
  );

  if (program && range) return <RunScreen key={id} program={program} range={range} />;
  if (program) return <ComfortableNoteScreen title={program.name} parentHref="/warm-ups" />;
  return (
    <UnavailableItemScreen
      itemType="Warm-up"
      tableState={patterns}
      listHref="/warm-ups"
      listLabel="See all warm-ups"
    />
  );
}
