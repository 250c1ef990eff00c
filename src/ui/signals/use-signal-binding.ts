import { type RefCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { type Signal, useSignal } from './signal';

/** The caller renders `value` into one element, and gives that element `ref`. */
type Binding<Value> = [value: Value, ref?: RefCallback<unknown>];

function useRenderBinding<Value>(signal: Signal<Value>): Binding<Value> {
  return [useSignal(signal, (value) => value)];
}

function useDomBinding<Value, Instance>(
  signal: Signal<Value>,
  writeToDom: (instance: Instance, value: Value) => void,
): Binding<Value> {
  const instanceRef = useRef<Instance | null>(null);

  // Runs after every render, because React does not know what was written since the last one.
  useLayoutEffect(() => {
    let writtenValue: Value | undefined;
    function writeValue(): void {
      const value = signal.getState();
      if (instanceRef.current === null || value === writtenValue) return;
      writtenValue = value;
      writeToDom(instanceRef.current, value);
    }
    writeValue();
    return signal.subscribe(writeValue);
  });

  function setInstance(instance: unknown): void {
    instanceRef.current = instance as Instance | null;
  }

  return [signal.getState(), setInstance];
}

/**
 * Keeps one property of one element equal to `signal`. A phone renders the caller for each change.
 * A browser calls `writeToDom` instead, which saves it a React commit.
 */
export const useSignalBinding: typeof useDomBinding =
  Platform.OS === 'web' ? useDomBinding : useRenderBinding;
