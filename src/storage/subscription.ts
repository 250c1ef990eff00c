import type { Store } from 'tinybase/store';

/** Calls `listener` after each change, until the returned function is called. */
export type Subscribe = (listener: () => void) => () => void;

export function createSubscribe(store: Store, tableId: string): Subscribe {
  return (listener) => {
    const listenerId = store.addTableListener(tableId, () => listener());
    return () => void store.delListener(listenerId);
  };
}
