// Fakes the native recorder of react-native-audio-api.
// Import this file before anything that imports the library.
import { Platform } from 'react-native';

import { nativeAudio } from './audio-api';
import { createNativeBuffer } from './audio-api-buffer';
import { nativeEventEmitter } from './audio-api-events';

interface CallbackOptions {
  sampleRate: number;
  bufferLength: number;
}

const SUCCESS = { status: 'success' };

let runningRecorder: { callbackOptions: CallbackOptions | null } | null = null;

beforeEach(() => {
  runningRecorder = null;
});

function isInputAvailable() {
  const isSessionReady = nativeAudio.category === 'playAndRecord' && nativeAudio.isSessionActive;
  return !nativeAudio.isCallInProgress && (Platform.OS === 'android' || isSessionReady);
}

function createAudioRecorder() {
  const recorder = {
    callbackOptions: null as CallbackOptions | null,
    setOnAudioReady(options: CallbackOptions) {
      recorder.callbackOptions = options;
      return SUCCESS;
    },
    clearOnAudioReady() {
      recorder.callbackOptions = null;
    },
    setOnError: () => undefined,
    clearOnError: () => undefined,
    // Like the native methods, `start` and `stop` resolve even when they fail.
    async start() {
      if (runningRecorder !== null) return { status: 'error', message: 'Already recording' };
      if (!isInputAvailable()) return { status: 'error', message: 'Failed to open audio stream' };
      runningRecorder = recorder;
      return SUCCESS;
    },
    async stop() {
      if (runningRecorder !== recorder) return { status: 'error', message: 'Not recording' };
      runningRecorder = null;
      return SUCCESS;
    },
  };
  return recorder;
}

Object.assign(globalThis, { createAudioRecorder });

export function isRecorderRunning() {
  return runningRecorder !== null;
}

/** Delivers `samples` in chunks; delivers nothing while the audio session does not allow input. */
export function pushRecorderSamples(samples: Float32Array) {
  const options = runningRecorder?.callbackOptions;
  if (!options || !isInputAvailable()) return;
  for (let offset = 0; offset < samples.length; offset += options.bufferLength) {
    const chunk = samples.slice(offset, offset + options.bufferLength);
    const buffer = createNativeBuffer([chunk], options.sampleRate);
    nativeEventEmitter.emitEvent('audioReady', { buffer, numFrames: chunk.length });
  }
}
