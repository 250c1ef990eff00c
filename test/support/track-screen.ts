import { act, screen } from 'expo-router/testing-library';

import { createSyntheticVoice } from '../../dev/synthetic-voice';
import { advanceTime, pressButton, renderApp } from '../render-app';
import { createFakeServices } from '../stand-ins/fake-services';
import { killProcess } from './take-harness';
import { queueTrackFile } from './track-fixtures';

/** Imports a track, which opens it, and lets its analysis finish. */
export async function addTrack(file = {}, services = createFakeServices()) {
  const app = await renderApp('/tracks', services);
  queueTrackFile(services, file);
  await pressButton('Add a track');
  await advanceTime(100);
  return { ...app, player: services.playerFactory.players.at(-1) };
}

export async function relaunchAtTrack(services) {
  const relaunched = { ...createFakeServices(), ...killProcess(services) };
  screen.unmount();
  await renderApp('/tracks/id-1', relaunched);
  return relaunched;
}

export async function singFor({ microphone }, midi: number, durationSec: number) {
  const { sampleRate } = microphone;
  const voice = createSyntheticVoice([{ midi, durationSec: 60 }], { sampleRate });
  for (let chunkIndex = 0; chunkIndex < 10 * durationSec; chunkIndex++) {
    await advanceTime(100);
    act(() => microphone.pushSamples(voice.readSamples(sampleRate / 10)));
  }
}

/** Leaves the track playing from the start of a loop of 0:02 to `endSec`. */
export async function markLoop(endSec = 5) {
  await pressButton('Play');
  await advanceTime(2000);
  await pressButton('Loop from here');
  await advanceTime(1000 * (endSec - 2));
  await pressButton(/to here$/);
}
