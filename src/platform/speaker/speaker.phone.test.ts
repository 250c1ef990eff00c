import { AppState } from 'react-native';

import {
  CONTRACT_DURATION_SEC,
  createConstantSound,
  measureOutput,
  SPEAKER_CONTRACT,
} from '../../../test/contracts/speaker-contract';
import { beginPhoneCall, endPhoneCall, nativeAudio } from '../../../test/native/audio-api';
import { createNativeBuffer } from '../../../test/native/audio-api-buffer';
import { nativeContexts } from '../../../test/native/audio-api-context';
import { createSpeaker } from './speaker';

const FILE_SAMPLE_RATE_HZ = 44_100;

// Decodes every file as 50 ms of encoder delay followed by 0.5 s of sound.
Object.assign(globalThis, {
  createAudioDecoder: () => ({
    async decodeWithFilePath(_path: string, requestedRateHz: number) {
      const rateHz = requestedRateHz || FILE_SAMPLE_RATE_HZ;
      const samples = new Float32Array(Math.round(0.55 * rateHz)).fill(0.5, 0.05 * rateHz);
      return createNativeBuffer([samples], rateHz);
    },
  }),
});

async function createRunningSpeaker() {
  const speaker = createSpeaker();
  await speaker.resume();
  return { speaker, context: nativeContexts[0] };
}

test.each(SPEAKER_CONTRACT)('speaker contract: $title', async ({ play, expected }) => {
  const { speaker, context } = await createRunningSpeaker();
  let output: number[] = [];
  const advanceTo = async (timeSec: number) => {
    output = output.concat(context.renderOutput(timeSec - context.currentTime));
  };

  await play(createConstantSound(speaker), { speaker, advanceTo, interrupt: beginPhoneCall });
  await advanceTo(CONTRACT_DURATION_SEC);

  expect(measureOutput(output, context.sampleRate)).toMatchObject(expected);
});

test('opens no audio context before first use', () => {
  createSpeaker().onInterruption(jest.fn());
  expect(nativeContexts).toHaveLength(0);
});

test('plays a bundled sound at its true speed and without the encoder delay', async () => {
  const { speaker, context } = await createRunningSpeaker();
  (await speaker.loadSound('piano-60')).play();
  const output = measureOutput(context.renderOutput(1), context.sampleRate);
  expect(output).toMatchObject({ startSec: 0, endSec: 0.5 });
});

test('limits a sum of 1.5 to below full scale', async () => {
  const { speaker, context } = await createRunningSpeaker();
  createConstantSound(speaker).play({ gain: 3 });
  const { peak } = measureOutput(context.renderOutput(0.1), context.sampleRate);
  expect(peak).toBeCloseTo(0.99);
});

test('notifies listeners of a phone call', async () => {
  const { speaker } = await createRunningSpeaker();
  const listener = jest.fn();
  speaker.onInterruption(listener);
  beginPhoneCall();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reactivates the audio session after a phone call', async () => {
  const { speaker } = await createRunningSpeaker();
  beginPhoneCall();
  endPhoneCall();
  await speaker.resume();
  expect(nativeAudio).toMatchObject({ isSessionActive: true, category: 'playback' });
});

test('suspends the context in the background', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const { context } = await createRunningSpeaker();
  addEventListener.mock.lastCall?.[1]('background');
  expect(context.state).toBe('suspended');
});
