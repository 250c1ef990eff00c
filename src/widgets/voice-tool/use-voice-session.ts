import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import {
  createVoiceSession,
  type SessionHandlers,
  type SessionState,
} from '../../live/listening/voice-session';
import { useRuntime } from '../../live/runtime-context';

interface VoiceSessionOptions extends SessionHandlers {
  /** Whether to start listening when the screen gains focus. Defaults to true. */
  startsAutomatically?: boolean;
}

export interface VoiceSession extends SessionState {
  startListening: () => void;
  stopListening: () => void;
  requestAccess: () => void;
}

/** Holds the microphone at most for as long as the screen has focus. */
export function useVoiceSession(options: VoiceSessionOptions = {}): VoiceSession {
  const { startsAutomatically = true, onOpen, onEnd } = options;
  const { services, listening } = useRuntime();
  const [controller] = useState(() => createVoiceSession(services, listening));
  const { startListening, stopListening, requestAccess, setHandlers, enterTool } = controller;
  const state = useStore(controller.store);

  useLayoutEffect(() => setHandlers({ onOpen, onEnd }), [setHandlers, onOpen, onEnd]);
  useFocusEffect(
    useCallback(() => enterTool({ startsAutomatically }), [enterTool, startsAutomatically]),
  );

  return { ...state, startListening, stopListening, requestAccess };
}
