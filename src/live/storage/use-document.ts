import { useSyncExternalStore } from 'react';

import type { DocumentDefinition } from '../../storage/document';
import { useRuntime } from '../runtime-context';

export function useDocument<Value extends object>(
  definition: DocumentDefinition<Value>,
): [value: Value, update: (changes: Partial<Value>) => void] {
  const { subscribe, get, update } = useRuntime().storage.getDocument(definition);
  return [useSyncExternalStore(subscribe, get), update];
}
