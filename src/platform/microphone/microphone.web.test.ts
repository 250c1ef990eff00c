import { describeMicrophoneContract } from '../../../test/contracts/microphone-contract';
import { installBrowserMicrophone } from '../../../test/native/browser-microphone';
import { createMicrophone } from './microphone.web';

const HANDLERS = { onSamples: jest.fn(), onInterruption: jest.fn() };

describeMicrophoneContract(() => {
  const browser = installBrowserMicrophone();
  return {
    microphone: createMicrophone(),
    setPermission(permission, promptAnswer = 'granted') {
      browser.permission = permission === 'undetermined' ? 'prompt' : permission;
      browser.promptAnswer = promptAnswer;
    },
    getPromptCount: () => browser.promptCount,
    setSampleRate: (sampleRate) => Object.assign(browser, { sampleRate }),
    pushSamples: browser.pushSamples,
    isDeviceInUse: () => browser.track?.readyState === 'live',
    beginCall() {
      browser.errorName = 'NotReadableError';
      browser.track?.dispatchEvent(new Event('mute'));
    },
    endCall() {
      browser.errorName = null;
    },
    unplugDevice() {
      browser.errorName = 'NotFoundError';
      browser.track?.dispatchEvent(new Event('ended'));
    },
  };
});

it('asks the browser for unprocessed sound', async () => {
  const browser = installBrowserMicrophone();
  await createMicrophone().openCapture(HANDLERS);
  expect(browser.constraints).toEqual({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
});
