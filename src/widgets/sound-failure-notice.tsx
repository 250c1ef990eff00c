import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../live/runtime-context';
import { Notice } from '../ui/notice';

export function SoundFailureNotice(): ReactNode {
  const hasFailed = useStore(useRuntime().piano.statusStore, (status) => status.hasFailed);
  if (!hasFailed) return null;
  return (
    <Notice
      severity="error"
      message="The piano can’t sound just now. End any call, then try again."
    />
  );
}
