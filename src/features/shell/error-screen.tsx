import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { StackScreen } from '../../widgets/stack-screen';

/** Replaces one failed screen. Storage and the recorder live above it and keep running. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <StackScreen title="Something went wrong">
      <EmptyState
        icon={CircleAlert}
        title="This screen stopped working"
        message="Your takes and results are safe. Try it again, or go back."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </StackScreen>
  );
}
