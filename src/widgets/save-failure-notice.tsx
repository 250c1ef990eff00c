import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useRuntime } from '../live/runtime-context';
import { Notice } from '../ui/notice';
import { SPACING } from '../ui/theme';

/** Mounted above the navigator, so it shows on every screen and covers no control. */
export function SaveFailureNotice(): ReactNode {
  const { storage } = useRuntime();
  const hasFailed = useStore(storage.saveStatus, (status) => status.hasFailed);
  if (!hasFailed) return null;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ padding: SPACING.sm }}>
      <Notice
        severity="error"
        message="Your latest changes are not saved yet. Free some space and keep the app open: it will keep trying."
        action={{ label: 'Try now', onPress: () => void storage.flush() }}
      />
    </SafeAreaView>
  );
}
