import { describeMicrophoneContract } from '../../../test/contracts/microphone-contract';
import {
  beginPhoneCall,
  changeDevices,
  endPhoneCall,
  nativeAudio,
} from '../../../test/native/audio-api';
import { nativeEventEmitter } from '../../../test/native/audio-api-events';
import { isRecorderRunning, pushRecorderSamples } from '../../../test/native/audio-api-recorder';
import { nativePermission } from '../../../test/native/expo-audio-permissions';
import { activatePlaybackSession } from '../audio-session/audio-session';
import { createMicrophone } from './microphone';

jest.mock('expo-audio', () => jest.requireActual('../../../test/native/expo-audio-permissions'));

// react-native-audio-api logs every rejected session activation.
jest.spyOn(console, 'log').mockImplementation();

describeMicrophoneContract(() => ({
  microphone: createMicrophone(),
  setPermission: (status, promptAnswer) =>
    Object.assign(nativePermission, { status, promptAnswer }),
  getPromptCount: () => nativePermission.promptCount,
  setSampleRate: (sampleRate) => Object.assign(nativeAudio, { sampleRate }),
  pushSamples: pushRecorderSamples,
  isDeviceInUse: isRecorderRunning,
  beginCall: beginPhoneCall,
  endCall: endPhoneCall,
  unplugDevice: () => changeDevices({ inputs: [] }),
}));

it('prompts when the permission is only marked as blocked', async () => {
  Object.assign(nativePermission, {
    status: 'undetermined',
    isMarkedBlocked: true,
    promptAnswer: 'denied',
  });
  await createMicrophone().openCapture({ onSamples: jest.fn(), onInterruption: jest.fn() });
  expect(nativePermission.promptCount).toBe(1);
});

describe('an open phone microphone', () => {
  let onInterruption: jest.Mock;
  let closeCapture: () => void;

  beforeEach(async () => {
    jest.useFakeTimers();
    onInterruption = jest.fn();
    const result = await createMicrophone().openCapture({ onSamples: jest.fn(), onInterruption });
    if (result.status === 'failed') throw new Error(`openCapture failed: ${result.failure}`);
    closeCapture = result.capture.close;
  });

  afterEach(() => {
    closeCapture();
    jest.useRealTimers();
  });

  it('routes playback to the loudspeaker or to Bluetooth at full quality', () => {
    expect(nativeAudio.categoryOptions).toEqual(['defaultToSpeaker', 'allowBluetoothA2DP']);
  });

  it('keeps the recording category when playback starts', async () => {
    await activatePlaybackSession();
    expect(nativeAudio.category).toBe('playAndRecord');
  });

  it('restores the playback category on close', async () => {
    closeCapture();
    await jest.advanceTimersByTimeAsync(0);
    expect(nativeAudio.category).toBe('playback');
  });

  it('stays open while chunks arrive, even in bursts', async () => {
    for (let second = 0; second < 10; second++) {
      await jest.advanceTimersByTimeAsync(1000);
      pushRecorderSamples(new Float32Array(nativeAudio.sampleRate));
    }
    expect(onInterruption).not.toHaveBeenCalled();
  });

  it('is interrupted when chunks cease', async () => {
    pushRecorderSamples(new Float32Array(nativeAudio.sampleRate));
    await jest.advanceTimersByTimeAsync(3000);
    expect(onInterruption.mock.calls).toEqual([['interrupted']]);
  });

  it('is interrupted by a recorder error', () => {
    nativeEventEmitter.emitEvent('recorderError', { message: 'Stream disconnected' });
    expect(onInterruption.mock.calls).toEqual([['interrupted']]);
  });

  it('ends when a headset is plugged in', async () => {
    changeDevices({ inputs: [{ id: '7', name: 'Headset', category: 'Wired Headset' }] });
    await jest.advanceTimersByTimeAsync(250);
    expect(onInterruption.mock.calls).toEqual([['device-changed']]);
  });
});
