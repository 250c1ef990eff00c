import type { ReactNode } from 'react';

import type { Progression } from '../../core/model/progression';
import { UnavailableItemScreen } from '../../widgets/unavailable-item-screen';
import { useProgressions } from './use-progressions';

interface ProgressionLoaderProps {
  id: string;
  children: (progression: Progression) => ReactNode;
}

/** Renders `children` with the progression, or a screen that says why it is unavailable. */
export function ProgressionLoader({ id, children }: ProgressionLoaderProps): ReactNode {
  const { tableState, findProgression } = useProgressions();
  const progression = findProgression(id);
  if (progression) return children(progression);

  return (
    <UnavailableItemScreen
      itemType="Progression"
      tableState={tableState}
      listHref="/progressions"
      listLabel="See all progressions"
    />
  );
}
