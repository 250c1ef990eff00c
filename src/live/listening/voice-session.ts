import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../ports/services';
import type { Listening } from './listening';
import type { CaptureEndReason } from './shared-capture';

export type SessionEndReason = CaptureEndReason | 'stopped' | 'left';

export type SessionProblem = CaptureEndReason | 'needs-permission';

export interface SessionHandlers {
  onOpen?: (sampleRate: number) => void;
  onEnd?: (reason: SessionEndReason) => void;
}

export interface SessionState {
  isListening: boolean;
  /** What keeps the tool from listening. It stays set until the microphone is open again. */
  problem: SessionProblem | null;
}

interface VoiceSessionController {
  store: StoreApi<SessionState>;
  setHandlers: (handlers: SessionHandlers) => void;
  /** May show the system's permission prompt. Does nothing if already started. */
  startListening: () => void;
  stopListening: () => void;
  /** Tries to clear `problem`, which may show the prompt. Listens only if the tool asked to. */
  requestAccess: () => void;
  /** Call when the tool gains focus, and call the returned function when it loses focus. */
  enterTool: (options: { startsAutomatically: boolean }) => () => void;
}

/** One tool's use of the shared microphone. */
export function createVoiceSession(
  { microphone, appLifecycle }: Services,
  listening: Listening,
): VoiceSessionController {
  const store = createStore<SessionState>(() => ({ isListening: false, problem: null }));
  let handlers: SessionHandlers = {};
  let releaseLease: (() => void) | null = null;
  let isFocused = false;
  let isListeningRequested = false;

  function startListening(): void {
    if (!isFocused || releaseLease !== null) return;
    isListeningRequested = true;
    releaseLease = listening.acquireMicrophone({
      onOpen(sampleRate) {
        store.setState({ isListening: true, problem: null });
        handlers.onOpen?.(sampleRate);
      },
      onEnd(reason) {
        releaseLease = null;
        store.setState({ isListening: false, problem: reason });
        handlers.onEnd?.(reason);
      },
    });
  }

  function endListening(reason: 'stopped' | 'left'): void {
    isListeningRequested = false;
    if (releaseLease === null) return;
    releaseLease();
    releaseLease = null;
    store.setState({ isListening: false });
    handlers.onEnd?.(reason);
  }

  /** Opens the microphone only to learn whether it can be opened. */
  function probeMicrophone(): void {
    const releaseProbe = listening.acquireMicrophone({
      onOpen() {
        store.setState({ problem: null });
        // Deferred because `onOpen` may run before `releaseProbe` is assigned.
        void Promise.resolve().then(() => releaseProbe());
      },
      onEnd: (problem) => store.setState({ problem }),
    });
  }

  function requestAccess(): void {
    if (isListeningRequested) startListening();
    else probeMicrophone();
  }

  /** The first system prompt must follow the app's own explanation, so this never triggers it. */
  async function checkPermission(): Promise<void> {
    const permission = await microphone.getPermission();
    if (!isFocused || releaseLease !== null) return;
    if (permission === 'undetermined') {
      store.setState(({ problem }) => ({ problem: problem ?? 'needs-permission' }));
    } else if (permission === 'granted' && !isListeningRequested) {
      store.setState({ problem: null });
    } else {
      requestAccess();
    }
  }

  async function recheckPermission(): Promise<void> {
    const { problem } = store.getState();
    if (problem !== 'needs-permission' && problem !== 'permission-denied') return;
    // On Android a refused request also causes a foreground event, so requesting here would loop.
    if ((await microphone.getPermission()) === 'granted') await checkPermission();
  }

  return {
    store,
    setHandlers(newHandlers) {
      handlers = newHandlers;
    },
    startListening,
    stopListening: () => endListening('stopped'),
    requestAccess,
    enterTool({ startsAutomatically }) {
      isFocused = true;
      isListeningRequested = startsAutomatically;
      void checkPermission();
      const unsubscribe = appLifecycle.subscribeToState((state) => {
        if (state === 'foreground') void recheckPermission();
      });
      return () => {
        isFocused = false;
        unsubscribe();
        endListening('left');
      };
    },
  };
}
