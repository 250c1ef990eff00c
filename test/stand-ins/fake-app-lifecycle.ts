import { createEmitter } from '../../src/core/events/emitter';
import type { LifecycleState } from '../../src/ports/app-lifecycle';

export function createFakeAppLifecycle() {
  const states = createEmitter<LifecycleState>();
  return {
    subscribeToState: states.subscribe,
    preventUnload: () => () => undefined,
    setState: states.emit,
  };
}
