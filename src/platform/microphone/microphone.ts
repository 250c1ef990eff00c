import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Linking } from 'react-native';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';

import type {
  CaptureHandlers,
  Microphone,
  MicrophonePermission,
  OpenResult,
} from '../../ports/microphone';
import { beginRecordingSession, endRecordingSession } from '../audio-session/audio-session';
import { getInputIds, startCaptureMonitor } from './capture-monitor';

/** The readout refreshes on every second chunk. */
const CHUNK_DURATION_SEC = 0.024;

async function getPermission(): Promise<MicrophonePermission> {
  const { granted, canAskAgain } = await getRecordingPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function obtainPermission(): Promise<boolean> {
  if ((await getPermission()) === 'granted') return true;
  // On Android `canAskAgain` stays false after a dismissed prompt or a change to "Ask every time",
  // although the system would prompt. A request that is really blocked is refused at once.
  return (await requestRecordingPermissionsAsync()).granted;
}

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.clearOnAudioReady();
  // Resolves with an error status, which is harmless, if the recorder never started.
  await recorder.stop();
  endRecordingSession();
}

export function createMicrophone(): Microphone {
  // The native engine supports one recorder, so each start waits for the previous stop.
  let lastRelease = Promise.resolve();

  async function startCapture(
    recorder: AudioRecorder,
    handlers: CaptureHandlers,
  ): Promise<OpenResult> {
    if (!(await obtainPermission())) return { status: 'failed', failure: 'permission-denied' };
    await beginRecordingSession();
    const inputIds = await getInputIds();
    if (inputIds.length === 0) return { status: 'failed', failure: 'not-found' };

    const sampleRate = AudioManager.getDevicePreferredSampleRate();
    const bufferLength = Math.round(sampleRate * CHUNK_DURATION_SEC);
    let chunkCount = 0;
    recorder.onAudioReady({ sampleRate, bufferLength, channelCount: 1 }, (event) => {
      chunkCount++;
      handlers.onSamples(event.buffer.getChannelData(0).slice(0, event.numFrames));
    });
    if ((await recorder.start()).status === 'error') return { status: 'failed', failure: 'busy' };

    let isClosed = false;
    const close = (): void => {
      if (isClosed) return;
      isClosed = true;
      stopMonitor();
      lastRelease = releaseRecorder(recorder);
    };
    const stopMonitor = startCaptureMonitor({
      recorder,
      inputIds,
      getChunkCount: () => chunkCount,
      onInterruption(reason) {
        if (isClosed) return;
        close();
        handlers.onInterruption(reason);
      },
    });
    return { status: 'open', capture: { sampleRate, close } };
  }

  async function openCapture(handlers: CaptureHandlers): Promise<OpenResult> {
    await lastRelease;
    const recorder = new AudioRecorder();
    // iOS rejects the session's activation while a call or another app has the microphone.
    const result = await startCapture(recorder, handlers).catch((): OpenResult => ({
      status: 'failed',
      failure: 'busy',
    }));
    if (result.status === 'failed') await releaseRecorder(recorder);
    return result;
  }

  return { getPermission, openCapture, openSystemSettings: () => Linking.openSettings() };
}
