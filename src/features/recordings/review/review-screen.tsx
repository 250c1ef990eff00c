import { router, useLocalSearchParams } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../ui/empty-state';
import { StackScreen } from '../../../widgets/stack-screen';
import { TakesPlaceholder } from '../takes-placeholder';
import { useTakes } from '../use-takes';
import { TakeReview } from './take-review';

export function ReviewScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const takes = useTakes();
  const take = takes.status === 'ready' ? takes.rows.find((row) => row.id === id) : undefined;
  if (take !== undefined) return <TakeReview key={take.id} take={take} />;
  return (
    <StackScreen title="Take" parentHref="/recordings">
      {takes.status === 'ready' ? (
        <EmptyState
          icon={AudioLines}
          title="This take isn’t here"
          message="It was deleted, or it was recorded on another device."
          action={{ label: 'Show recordings', onPress: () => router.dismissTo('/recordings') }}
        />
      ) : (
        <TakesPlaceholder state={takes} />
      )}
    </StackScreen>
  );
}
