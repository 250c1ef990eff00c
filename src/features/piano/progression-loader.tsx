import { router } from 'expo-router';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';

import type { Progression } from '../../core/model/progression';
import { EmptyState } from '../../ui/empty-state';
import { Spinner } from '../../ui/spinner';
import { LoadFailureNotice } from '../../widgets/load-failure-notice';
import { StackScreen } from '../../widgets/stack-screen';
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
    <StackScreen title="Progression" parentHref="/progressions">
      {tableState.status === 'loading' && <Spinner label="Loading the progression" />}
      {tableState.status === 'failed' && (
        <LoadFailureNotice subject="This progression" onRetry={tableState.retry} />
      )}
      {tableState.status === 'ready' && (
        <EmptyState
          icon={ListMusic}
          title="This progression isn’t here"
          message="It may have been deleted."
          action={{
            label: 'See all progressions',
            onPress: () => router.dismissTo('/progressions'),
          }}
        />
      )}
    </StackScreen>
  );
}
