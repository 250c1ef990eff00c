import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { useUnloadWarning } from './use-unload-warning';

/** Asks before any navigation removes the screen while `isDirty`. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));
  useUnloadWarning(isDirty);

  if (blockedAction === null) return null;
  return (
    <ConfirmDialog
      title="Leave without saving?"
      message="Your changes to this progression will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
