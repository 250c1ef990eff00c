import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { UnavailableItemScreen } from '../../../widgets/unavailable-item-screen';
import { useTakes } from '../use-takes';
import { TakeReview } from './take-review';

export function ReviewScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const takes = useTakes();
  const take = takes.status === 'ready' ? takes.rows.find((row) => row.id === id) : undefined;
  if (take !== undefined) return <TakeReview key={take.id} take={take} />;
  return (
    <UnavailableItemScreen
      itemType="Take"
      tableState={takes}
      listHref="/recordings"
      listLabel="Show recordings"
    />
  );
}
