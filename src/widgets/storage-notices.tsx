import { type ReactNode, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useRuntime } from '../live/runtime-context';
import { Notice } from '../ui/notice';
import { SPACING } from '../ui/theme';
import { getDamageMessage } from './damage-messages';

/** Mounted above the navigator, so it shows on every screen and covers no control. */
export function StorageNotices(): ReactNode {
  const { storage } = useRuntime();
  const hasSaveFailed = useStore(storage.saveStatus, (status) => status.hasFailed);
  const damagedStoreNames = useStore(storage.damageStatus, (status) => status.storeNames);
  const [dismissedMessages, setDismissedMessages] = useState<string[]>([]);
  const damageMessage = damagedStoreNames
    .map(getDamageMessage)
    .find((message) => !dismissedMessages.includes(message));
  if (!hasSaveFailed && damageMessage === undefined) return null;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ padding: SPACING.sm, gap: SPACING.sm }}>
      {hasSaveFailed && (
        <Notice
          severity="error"
          message="Your latest changes are not saved yet. Free some space and keep the app open: it will keep trying."
          action={{ label: 'Try now', onPress: () => void storage.flush() }}
        />
      )}
      {damageMessage !== undefined && (
        <Notice
          severity="warning"
          message={damageMessage}
          onDismiss={() => setDismissedMessages([...dismissedMessages, damageMessage])}
        />
      )}
    </SafeAreaView>
  );
}
