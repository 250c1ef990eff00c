import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { StackScreen } from '../../widgets/stack-screen';

export function NotFoundScreen(): ReactNode {
  return (
    <StackScreen title="Not found">
      <EmptyState
        icon={Compass}
        title="There is nothing at this address"
        message="All the practice tools are on the home screen."
        action={{ label: 'Go to the home screen', onPress: () => router.replace('/') }}
      />
    </StackScreen>
  );
}
