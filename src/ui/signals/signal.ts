import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

/**
 * A value that changes many times a second. Passed as a prop, it reaches the one element that shows
 * it without rendering the components in between. Every zustand store is a signal.
 */
export interface Signal<Value> {
  getState: () => Value;
  subscribe: (listener: () => void) => () => void;
}

/** `convert` runs once for each value of `source`, however many components read the result. */
export function mapSignal<Source, Value>(
  source: Signal<Source>,
  convert: (sourceValue: Source) => Value,
): Signal<Value> {
  let cache: { sourceValue: Source; value: Value } | null = null;
  return {
    subscribe: source.subscribe,
    getState() {
      const sourceValue = source.getState();
      if (cache === null || cache.sourceValue !== sourceValue) {
        cache = { sourceValue, value: convert(sourceValue) };
      }
      return cache.value;
    },
  };
}

/** Renders the caller each time the result of `select` changes, by shallow comparison. */
export function useSignal<Value, Selection>(
  signal: Signal<Value>,
  select: (value: Value) => Selection,
): Selection {
  const selectStable = useShallow(select);
  return useSyncExternalStore(signal.subscribe, () => selectStable(signal.getState()));
}
