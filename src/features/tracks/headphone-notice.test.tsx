import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addLoudspeakerSound } from '../../../dev/simulated-loudspeaker';
import { synthesizeMusic } from '../../../dev/synthetic-music';
import { synthesizeVoice } from '../../../dev/synthetic-voice';
import { advanceTime, pressButton, renderApp } from '../../../test/render-app';
import { createFakeServices } from '../../../test/stand-ins/fake-services';
import { getSungFraction, selectFrames, SUNG_MIDI } from '../../../test/support/leak-scene';
import { queueTrackFile } from '../../../test/support/track-fixtures';
import type { PitchFrame } from '../../core/pitch/pitch-frame';
import { encodeWav } from '../../core/sound/wav';
import { decodeFrames } from '../../core/takes/pitch-line';
import { getPitchLinePath } from '../../core/takes/take-paths';
import type { AudioOutput } from '../../ports/audio-route';

const SAMPLE_RATE = 8000;
const CHUNK_MS = 50;
const MUSIC = synthesizeMusic({ sampleRate: SAMPLE_RATE, durationSec: 9 });
const VOICE = synthesizeVoice(
  [{ midi: SUNG_MIDI, durationSec: 3, vibrato: { rateHz: 5, widthCents: 20 } }],
  { sampleRate: SAMPLE_RATE },
);
const MIXTURE = VOICE.slice();
addLoudspeakerSound(MIXTURE, MUSIC, {
  sampleRate: SAMPLE_RATE,
  getTrackSec: (timeSec) => timeSec - 0.08,
  getVolume: () => 1.5,
});

async function openTrack(output: AudioOutput, durationSec = 9) {
  const services = createFakeServices();
  services.microphone.sampleRate = SAMPLE_RATE;
  services.playerFactory.getDurationSec = () => durationSec;
  services.audioRoute.setOutput(output);
  const app = await renderApp('/tracks', services);
  queueTrackFile(services);
  services.audioDecoder.renderChannels = () => [MUSIC];
  await pressButton('Add a track');
  await advanceTime(1000);

  /** Plays the track while the microphone hears `samples`, and returns the frames from 1.5 s on. */
  async function singAlong(samples: Float32Array) {
    const frames: PitchFrame[] = [];
    app.runtime.listening.subscribeToFrames((frame: PitchFrame) => frames.push(frame));
    await pressButton('Play');
    const chunkLength = (SAMPLE_RATE * CHUNK_MS) / 1000;
    await act(async () => {
      for (let start = 0; start < samples.length; start += chunkLength) {
        await jest.advanceTimersByTimeAsync(CHUNK_MS);
        services.microphone.pushSamples(samples.subarray(start, start + chunkLength));
      }
    });
    return selectFrames(frames, 1.5);
  }

  return { ...app, singAlong };
}

async function slowDown() {
  await pressButton('Speed 100%');
  fireEvent.press(screen.getByText('80%'));
  await pressButton('Close');
}

test('on the loudspeaker it follows the singer, and says that the track is filtered', async () => {
  const { singAlong } = await openTrack('loudspeaker');

  expect(getSungFraction(await singAlong(MIXTURE))).toBeGreaterThan(0.95);
  expect(screen.getByText(/^Filtering out the track/)).toBeOnTheScreen();
});

test('an output delay that was set for other headphones does not matter', async () => {
  const { singAlong, storage } = await openTrack('loudspeaker');
  act(() => storage.settings.update({ outputDelayMs: 400 }));

  expect(getSungFraction(await singAlong(MIXTURE))).toBeGreaterThan(0.95);
});

test('a take keeps the untouched sound and the cleaned pitch line', async () => {
  const { singAlong, services, runtime } = await openTrack('loudspeaker');
  await pressButton('Record');
  await singAlong(MIXTURE);
  await pressButton('Stop recording');

  const { take } = runtime.recorder.store.getState().outcome;
  const storedWav = await services.files.read(take.fileUri);
  expect(Buffer.compare(storedWav, encodeWav(MIXTURE, SAMPLE_RATE))).toBe(0);
  const storedFrames = decodeFrames(await services.files.read(getPitchLinePath(take.id)), 0);
  expect(getSungFraction(selectFrames(storedFrames, 1.5, 2.9))).toBeGreaterThan(0.95);
});

test('withdraws the warning when the microphone hears no track', async () => {
  const { singAlong } = await openTrack('unknown');
  await singAlong(VOICE);

  expect(screen.queryByText(/headphones|Listening for the track/i)).toBeNull();
});

test('asks for headphones with a track that is too long to analyze', async () => {
  await openTrack('unknown', 16 * 60);

  expect(screen.getByText(/^Headphones are needed: this track is too long/)).toBeOnTheScreen();
});

test('asks for headphones when the stored copy cannot be read', async () => {
  const { singAlong, services } = await openTrack('loudspeaker');
  jest.spyOn(services.files, 'read').mockRejectedValue(new Error('I/O error'));
  await singAlong(MIXTURE.subarray(0, SAMPLE_RATE / 2));

  expect(screen.getByText(/could not be filtered out/)).toBeOnTheScreen();
});

describe('at a changed speed', () => {
  test.each<AudioOutput>(['loudspeaker', 'unknown'])(
    'with the output %s it asks for headphones and shows no pitch',
    async (output) => {
      const { singAlong } = await openTrack(output);
      await slowDown();
      const frames = await singAlong(MIXTURE);

      expect(screen.getByText(/^Headphones are needed at this speed/)).toBeOnTheScreen();
      expect(new Set(frames.map(({ pitch }) => pitch))).toEqual(new Set([null]));
    },
  );

  test('with headphones it follows the singer and asks for nothing', async () => {
    const { singAlong } = await openTrack('headphones');
    await slowDown();

    expect(getSungFraction(await singAlong(VOICE))).toBe(1);
    expect(screen.queryByText(/headphones/i)).toBeNull();
  });

  test('confirmed headphones are not assumed after a change of device', async () => {
    const { singAlong, services } = await openTrack('unknown');
    await slowDown();
    await pressButton('I have them on');
    act(() => services.audioRoute.setOutput('unknown'));
    const frames = await singAlong(MIXTURE);

    expect(new Set(frames.map(({ pitch }) => pitch))).toEqual(new Set([null]));
  });

  test('the pitch returns when the singer says that headphones are now on', async () => {
    const { singAlong } = await openTrack('unknown');
    await singAlong(MIXTURE);
    await pressButton('Pause');
    await slowDown();
    await pressButton('I have them on');

    expect(getSungFraction(selectFrames(await singAlong(VOICE), 3.5))).toBe(1);
  });
});
