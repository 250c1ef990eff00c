import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../live/runtime-context';
import type { TakeSource } from '../../live/takes/recorder';

interface RecordToggle {
  isRecording: boolean;
  toggleRecording: () => void;
}

/** Drives a record button, and saves the take under way when its screen loses focus. */
export function useRecordToggle(source: TakeSource): RecordToggle {
  const { recorder } = useRuntime();
  const isRecording = useStore(recorder.store, ({ status }) => status !== 'idle');
  useFocusEffect(useCallback(() => () => recorder.stop('left'), [recorder]));
  return { isRecording, toggleRecording: () => recorder.toggle(source) };
}
