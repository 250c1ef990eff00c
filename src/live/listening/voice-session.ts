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

export interface VoiceSessionController {
  store: StoreApi<SessionState>;
  setHandlers: (handlers: SessionHandlers) => void;
  /** May show the system's permission prompt. Does nothing if already started. */
  startListening: () => void;
  stopListening: () => void;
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

  function startListening(): void {
    if (!isFocused || releaseLease !== null) return;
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
    if (releaseLease === null) return;
    releaseLease();
    releaseLease = null;
    store.setState({ isListening: false });
    handlers.onEnd?.(reason);
  }

  /** The system prompt must follow the app's own explanation, so this never triggers it. */
  async function startWithoutPrompt(): Promise<void> {
    if ((await microphone.getPermission()) !== 'undetermined') startListening();
    else if (releaseLease === null) {
      store.setState(({ problem }) => ({ problem: problem ?? 'needs-permission' }));
    }
  }

  return {
    store,
    setHandlers(newHandlers) {
      handlers = newHandlers;
    },
    startListening,
    stopListening: () => endListening('stopped'),
    enterTool({ startsAutomatically }) {
      isFocused = true;
      if (startsAutomatically) void startWithoutPrompt();
      const unsubscribe = appLifecycle.subscribeToState((state) => {
        const { problem } = store.getState();
        const lacksPermission = problem === 'needs-permission' || problem === 'permission-denied';
        if (state === 'foreground' && lacksPermission) void startWithoutPrompt();
      });
      return () => {
        isFocused = false;
        unsubscribe();
        endListening('left');
      };
    },
  };
}
