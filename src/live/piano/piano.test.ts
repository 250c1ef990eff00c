import { createTestPiano, getPianoMidis } from '../../../test/support/piano';

jest.useFakeTimers();

test('plays the first key synchronously once the samples are preloaded', async () => {
  const { piano, speaker } = await createTestPiano();
  await piano.preloadSamples();
  piano.pressKey(61);
  expect(getPianoMidis(speaker.getActiveSounds())).toEqual([61]);
});

test('plays a key that is held while the samples load', async () => {
  const { piano, speaker } = await createTestPiano();
  piano.pressKey(60);
  await jest.advanceTimersByTimeAsync(0);
  expect(getPianoMidis(speaker.getPlayedSounds())).toEqual([60]);
});

test('silences only the released key', async () => {
  const { piano, speaker } = await createTestPiano();
  await piano.preloadSamples();
  [60, 64].forEach(piano.pressKey);
  piano.releaseKey(60);
  await jest.advanceTimersByTimeAsync(400);
  expect(getPianoMidis(speaker.getActiveSounds())).toEqual([64]);
});

test('replaces the previous chord', async () => {
  const { piano, speaker } = await createTestPiano();
  await piano.preloadSamples();
  piano.playChord([60, 64, 67]);
  piano.playChord([67, 71, 74]);
  await jest.advanceTimersByTimeAsync(400);
  expect(getPianoMidis(speaker.getActiveSounds())).toEqual([67, 71, 74]);
});

test('is tuned by the A4 setting', async () => {
  const { piano, speaker, storage } = await createTestPiano();
  await piano.preloadSamples();
  storage.settings.update({ a4Hz: 442 });
  piano.pressKey(69);
  expect(speaker.getPlayedSounds()[0].playbackRate).toBeCloseTo(442 / 440, 6);
});

test('reports output that cannot start, and leaves no note queued', async () => {
  const { piano, speaker } = await createTestPiano();
  await piano.preloadSamples();
  speaker.setResumeError(new Error('Session activation failed'));
  piano.pressKey(60);
  await jest.advanceTimersByTimeAsync(400);
  expect(piano.statusStore.getState().hasFailed).toBe(true);
  expect(speaker.getActiveSounds()).toEqual([]);
});

test('retries a failed sample load at the next key', async () => {
  const { piano, speaker } = await createTestPiano();
  jest.spyOn(speaker, 'loadSound').mockRejectedValueOnce(new Error('Decoding failed'));
  await piano.preloadSamples();
  expect(piano.statusStore.getState().hasFailed).toBe(true);
  piano.pressKey(60);
  await jest.advanceTimersByTimeAsync(0);
  expect(piano.statusStore.getState().hasFailed).toBe(false);
  expect(getPianoMidis(speaker.getActiveSounds())).toEqual([60]);
});
