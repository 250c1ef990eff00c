import { router } from 'expo-router';
import { useRef } from 'react';

import type { Recording } from '../../core/model/recording';
import { useRuntime } from '../../live/runtime-context';

/** Returns a function that shares a take, or opens Premium for a free user. */
export function useTakeExport(onError: () => void): (take: Recording) => void {
  const { storage, takeLibrary } = useRuntime();
  // Android rejects a second share while its sheet is open.
  const isSharing = useRef(false);

  async function shareTake(take: Recording): Promise<void> {
    isSharing.current = true;
    await takeLibrary.shareTake(take).catch(onError);
    isSharing.current = false;
  }

  return (take) => {
    if (!storage.settings.get().isPremium) router.navigate('/premium');
    else if (!isSharing.current) void shareTake(take);
  };
}
