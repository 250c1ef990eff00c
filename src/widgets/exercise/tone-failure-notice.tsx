import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../live/runtime-context';
import { Notice } from '../../ui/notice';

export function ToneFailureNotice(): ReactNode {
  const { hasFailed } = useStore(useRuntime().tonePlayer.statusStore);
  if (!hasFailed) return null;
  return (
    <Notice
      severity="error"
      message="The note couldn’t be played. Finish your call or close other audio apps, then try again."
    />
  );
}
