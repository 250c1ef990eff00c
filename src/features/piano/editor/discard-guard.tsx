import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';

import { useRuntime } from '../../../live/runtime-context';
import { ConfirmDialog } from '../../../ui/confirm-dialog';

/** Asks before any navigation removes the screen while `isDirty`. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const { appLifecycle } = useRuntime().services;
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));
  useEffect(() => (isDirty ? appLifecycle.preventUnload() : undefined), [isDirty, appLifecycle]);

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
