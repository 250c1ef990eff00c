import { useSyncExternalStore } from 'react';

import type { Settings } from '../../core/model/settings';
import { useRuntime } from '../runtime-context';

export function useSettings(): Settings {
  const { subscribe, get } = useRuntime().storage.settings;
  return useSyncExternalStore(subscribe, get);
}
