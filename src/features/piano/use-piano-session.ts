import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { Voicing } from '../../core/piano/voicing';
import { usePracticeMinutes } from '../../live/practice/use-practice-minutes';
import { useRuntime } from '../../live/runtime-context';

/** Practice time stops counting this long after the last key or chord. */
const IDLE_TIMEOUT_MS = 10_000;

interface PianoSession {
  pressKey: (midi: number) => void;
  playVoicing: (voicing: Voicing) => void;
}

/** Loads the piano on focus, counts practice minutes, and silences the piano on leaving. */
export function usePianoSession(tool: 'piano' | 'progressions', isPlaying: boolean): PianoSession {
  const { piano } = useRuntime();
  const [isIdle, setIsIdle] = useState(true);
  const idleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  usePracticeMinutes(tool, isPlaying || !isIdle);
  useFocusEffect(
    useCallback(() => {
      void piano.preloadSamples();
      return () => {
        piano.stopAll();
        clearTimeout(idleTimerRef.current);
        setIsIdle(true);
      };
    }, [piano]),
  );

  function recordActivity(): void {
    setIsIdle(false);
    clearTimeout(idleTimerRef.current);
    idleTimerRef.current = setTimeout(() => setIsIdle(true), IDLE_TIMEOUT_MS);
  }

  return {
    pressKey(midi) {
      piano.pressKey(midi);
      recordActivity();
    },
    playVoicing(voicing) {
      piano.playChord(voicing.map((note) => note.midi));
      recordActivity();
    },
  };
}
