// Fakes the native objects under react-native-audio-api, whose real TypeScript then runs.
// Import this file before anything that imports the library.
import { NativeModules, Platform } from 'react-native';

import { createNativeBuffer } from './audio-api-buffer';
import { nativeEventEmitter } from './audio-api-events';

interface NativeDevice {
  id: string;
  name: string;
  category: string;
}

function createInitialState() {
  const isIos = Platform.OS === 'ios';
  return {
    sampleRate: 48_000,
    inputs: [
      { id: '1', name: 'Microphone', category: isIos ? 'MicrophoneBuiltIn' : 'Built-in Mic' },
    ] as NativeDevice[],
    outputs: [
      { id: '2', name: 'Speaker', category: isIos ? 'Speaker' : 'Built-in Speaker' },
    ] as NativeDevice[],
    category: 'playback',
    categoryOptions: [] as string[],
    isSessionActive: false,
    isObservingInterruptions: false,
    isCallInProgress: false,
  };
}

/** The state of the fake device. Tests read and set its fields. */
export const nativeAudio = createInitialState();

beforeEach(() => {
  Object.assign(nativeAudio, createInitialState());
});

function emitInterruption(type: 'began' | 'ended') {
  if (!nativeAudio.isObservingInterruptions) return;
  nativeEventEmitter.emitEvent('interruption', { type, shouldResume: type === 'ended' });
}

export function beginPhoneCall() {
  nativeAudio.isCallInProgress = true;
  nativeAudio.isSessionActive = false;
  emitInterruption('began');
}

export function endPhoneCall() {
  nativeAudio.isCallInProgress = false;
  emitInterruption('ended');
}

/** As on a device, only iOS reports the change with an event. */
export function changeDevices(devices: { inputs?: NativeDevice[]; outputs?: NativeDevice[] }) {
  Object.assign(nativeAudio, devices);
  if (Platform.OS === 'ios') nativeEventEmitter.emitEvent('routeChange', { reason: 'Unknown' });
}

NativeModules.AudioAPIModule = {
  install: () => true,
  isFfmpegEnabled: () => true,
  getDevicePreferredSampleRate: () => nativeAudio.sampleRate,
  setAudioSessionOptions(category: string, _mode: string, categoryOptions: string[]) {
    Object.assign(nativeAudio, { category, categoryOptions });
  },
  async setAudioSessionActivity(isActive: boolean) {
    if (isActive && nativeAudio.isCallInProgress && Platform.OS === 'ios') {
      throw new Error('AVAudioSessionErrorCodeInsufficientPriority');
    }
    nativeAudio.isSessionActive = isActive;
  },
  observeAudioInterruptions(_focusType: string, isEnabled: boolean) {
    nativeAudio.isObservingInterruptions = isEnabled;
  },
  getDevicesInfo: async () => ({
    availableInputs: nativeAudio.inputs,
    availableOutputs: nativeAudio.outputs,
    currentInputs: Platform.OS === 'ios' ? nativeAudio.inputs : [],
    currentOutputs: Platform.OS === 'ios' ? nativeAudio.outputs : [],
  }),
};

Object.assign(globalThis, {
  AudioEventEmitter: nativeEventEmitter,
  createAudioBuffer: (channelCount: number, length: number, sampleRate: number) =>
    createNativeBuffer(
      Array.from({ length: channelCount }, () => new Float32Array(length)),
      sampleRate,
    ),
});
