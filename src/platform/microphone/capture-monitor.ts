import { Platform } from 'react-native';
import { AudioManager, type AudioRecorder } from 'react-native-audio-api';

import type { CaptureInterruption } from '../../ports/microphone';
import { subscribeToInterruptions } from '../audio-session/audio-session';

const POLL_INTERVAL_MS = 250;

// Polls are counted, not timed, so a blocked JavaScript thread is not mistaken for a dead input.
const MAX_POLLS_WITHOUT_CHUNKS = 8;

interface CaptureMonitorOptions {
  recorder: AudioRecorder;
  /** The result of `getInputIds` when the capture started. */
  inputIds: string[];
  getChunkCount: () => number;
  onInterruption: (reason: CaptureInterruption) => void;
}

/** Android does not report which input is in use, so there every connected input counts. */
export async function getInputIds(): Promise<string[]> {
  const { availableInputs, currentInputs } = await AudioManager.getDevicesInfo();
  const inputs = Platform.OS === 'android' ? availableInputs : currentInputs;
  return inputs.map((input) => input.id).sort();
}

/** Watches a running recorder for anything that invalidates it. Returns the stop function. */
export function startCaptureMonitor(options: CaptureMonitorOptions): () => void {
  const { recorder, inputIds, getChunkCount, onInterruption } = options;
  let lastChunkCount = 0;
  let pollsWithoutChunks = 0;

  function checkChunks(): void {
    pollsWithoutChunks = getChunkCount() === lastChunkCount ? pollsWithoutChunks + 1 : 0;
    lastChunkCount = getChunkCount();
    if (pollsWithoutChunks >= MAX_POLLS_WITHOUT_CHUNKS) onInterruption('interrupted');
  }

  // After an input change, Android keeps the old rate converter, which would shift every pitch.
  // It sends no event for the change.
  async function checkInputs(): Promise<void> {
    if ((await getInputIds()).join() !== inputIds.join()) onInterruption('device-changed');
  }

  const pollTimer = setInterval(() => {
    checkChunks();
    void checkInputs();
  }, POLL_INTERVAL_MS);
  const unsubscribe = subscribeToInterruptions(() => onInterruption('interrupted'));
  recorder.onError(() => onInterruption('interrupted'));

  return () => {
    clearInterval(pollTimer);
    unsubscribe();
    recorder.clearOnError();
  };
}
