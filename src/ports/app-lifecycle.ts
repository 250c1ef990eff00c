/**
 * `background`: a phone app left the screen and is about to be suspended.
 * `hidden`: a browser tab left the screen; it keeps running, but may be closed without notice.
 */
export type LifecycleState = 'foreground' | 'background' | 'hidden';

export interface AppLifecycle {
  /** Reports each change of state. Returns a function that unsubscribes. */
  subscribeToState(listener: (state: LifecycleState) => void): () => void;
  /** Makes a browser ask before it closes or reloads the tab, until the returned function is called. */
  preventUnload(): () => void;
}
