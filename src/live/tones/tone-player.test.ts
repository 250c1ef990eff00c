import { createFakeServices } from '../../../test/stand-ins/fake-services';
import { trackPitch } from '../../../test/support/track-pitch';
import { convertMidiToHz } from '../../core/music/tuning';
import { openStorage } from '../../storage/storage';
import { createTonePlayer } from './tone-player';

beforeAll(() => jest.useFakeTimers());

const waitForOutput = () => jest.advanceTimersByTimeAsync(0);

async function createPlayer() {
  const services = createFakeServices();
  const storage = await openStorage(services.database);
  return { speaker: services.speaker, storage, player: createTonePlayer({ services, storage }) };
}

test('tunes the tone to the A4 setting', async () => {
  const { speaker, storage, player } = await createPlayer();
  storage.settings.update({ a4Hz: 430 });
  player.playTone(69);
  await waitForOutput();
  const samples = speaker.getPlayedSounds()[0].source as Float32Array;
  const { pitch } = trackPitch(samples, { sampleRate: speaker.getSampleRateHz() })[50];
  expect(pitch && convertMidiToHz(pitch.midi, 440)).toBeCloseTo(430, 0);
});

test('a tone that is stopped while the output is starting never sounds', async () => {
  const { speaker, player } = await createPlayer();
  player.playTone(69);
  player.stopTone();
  await waitForOutput();
  expect(speaker.getPlayedSounds()).toEqual([]);
});

test('a new tone replaces the current one', async () => {
  const { speaker, player } = await createPlayer();
  player.playTone(69);
  await waitForOutput();
  player.playTone(71);
  await jest.advanceTimersByTimeAsync(100);
  expect(speaker.getActiveSounds()).toHaveLength(1);
});

test('reports a refused output, and is then not playing', async () => {
  const { speaker, player } = await createPlayer();
  speaker.setResumeError(new Error('The audio session is in use'));
  player.playTone(69);
  await waitForOutput();
  expect([player.statusStore.getState().hasFailed, player.isPlaying()]).toEqual([true, false]);
});
