/** Playback, import and the recorder together over the phone's adapters. */
import { beginPhoneCall, changeDevices, nativeAudio } from '../native/audio-api';

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createPlayback } from '../../src/live/playback/playback';
import { createTrackLibrary } from '../../src/live/tracks/track-library';
import { createAudioDecoder } from '../../src/platform/audio-decoder/audio-decoder';
import { createAudioRoute } from '../../src/platform/audio-route/audio-route';
import { createFilePicker } from '../../src/platform/file-picker/file-picker';
import { createFiles } from '../../src/platform/files/files';
import { createMicrophone } from '../../src/platform/microphone/microphone';
import { createPlayerFactory } from '../../src/platform/player-factory/player-factory';
import { createNativeBuffer } from '../native/audio-api-buffer';
import { pushRecorderSamples } from '../native/audio-api-recorder';
import { NATIVE_DURATION_SEC, nativePlayback } from '../native/expo-audio';
import { phoneDisk, resetPhoneDisk } from '../native/phone-disk';
import { launchTakeHarness } from '../support/take-harness';

jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () =>
  jest.requireActual('../native/expo-file-system'),
);
jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../native/react-native-fs'));
jest.mock('expo-audio', () => jest.requireActual('../native/expo-audio'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const M4A_BYTES = Uint8Array.from('\0\0\0\x1cftypM4A ', (character) => character.charCodeAt(0));

const decodeWithFilePath = jest.fn(async (_path: string, rateHz: number) =>
  createNativeBuffer([new Float32Array(rateHz)], rateHz),
);
Object.assign(globalThis, { createAudioDecoder: () => ({ decodeWithFilePath }) });

beforeEach(() => {
  jest.useFakeTimers();
  resetPhoneDisk();
});
afterEach(() => jest.clearAllTimers());

function createPickerCopy() {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.MP3');
  file.create({ intermediates: true });
  file.write(M4A_BYTES);
  return { canceled: false as const, assets: [{ uri: file.uri, name: 'Alto #1.MP3' }] };
}

async function launchPhone() {
  const app = await launchTakeHarness({
    audioDecoder: createAudioDecoder(),
    filePicker: createFilePicker(),
    files: createFiles(),
    microphone: createMicrophone(),
    playerFactory: createPlayerFactory(),
  });
  jest.mocked(getDocumentAsync).mockImplementation(async () => createPickerCopy());
  return { ...app, library: createTrackLibrary(app), playback: createPlayback(app.services) };
}

async function loadTrack() {
  const app = await launchPhone();
  await app.library.importTrack();
  await app.playback.load('tracks/id-1.m4a');
  return { ...app, nativePlayer: nativePlayback.players[1] };
}

describe('playback', () => {
  test('loading, starting, pausing and finishing a track do not end a take', async () => {
    const { playback, recorder, startTake, waitForOutcome } = await loadTrack();
    await startTake({ sourceTool: 'track', trackId: 'id-1' });
    const seekNearEnd = () => playback.seek(NATIVE_DURATION_SEC - 0.05);
    const { play, pause, unload } = playback;
    const steps = [() => playback.load('tracks/id-1.m4a'), play, pause, play, seekNearEnd, unload];

    for (const runStep of steps) {
      await runStep();
      await jest.advanceTimersByTimeAsync(100);
      pushRecorderSamples(new Float32Array(nativeAudio.sampleRate));
    }
    recorder.stop();

    expect(await waitForOutcome()).toMatchObject({ reason: 'stopped', take: { durationSec: 6 } });
  });

  test('a seek is exact', async () => {
    const { playback, nativePlayer } = await loadTrack();

    playback.seek(1.25);

    expect(nativePlayer.currentTime).toBe(1.25);
  });

  test.each([
    ['a call', beginPhoneCall],
    ['the system', () => nativePlayback.players[1].setPlayingBySystem(false)],
  ])('a pause by %s is reported', async (_, interrupt) => {
    const { playback, nativePlayer } = await loadTrack();
    playback.play();

    interrupt();

    expect([playback.store.getState().status, nativePlayer.paused]).toEqual(['paused', true]);
  });

  test('a player that resumes itself is paused again', async () => {
    const { nativePlayer } = await loadTrack();

    nativePlayer.setPlayingBySystem(true);

    expect(nativePlayer.paused).toBe(true);
  });
});

describe('import', () => {
  test('decodes a misnamed M4A file under its true extension', async () => {
    const { library } = await loadTrack();

    await library.analyzer.analyzeTrack('id-1', () => false);

    expect(decodeWithFilePath).toHaveBeenCalledWith(expect.stringMatching(/id-1\.m4a$/), 8000);
    expect(library.analyzer.store.getState()).toMatchObject({ progress: 1, failure: null });
  });

  test('recognizes a duplicate and deletes the picker copy', async () => {
    const { library } = await loadTrack();

    expect(await library.importTrack()).toEqual({ status: 'duplicate', trackId: 'id-1' });
    expect(phoneDisk.files.getPaths()).toHaveLength(1);
  });

  test.each(['error', 'silent'] as const)('a load outcome "%s" leaves nothing', async (outcome) => {
    const { library } = await launchPhone();
    nativePlayback.loadOutcome = outcome;

    const result = library.importTrack();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toEqual({ status: 'failed', failure: 'unplayable' });
    expect(phoneDisk.files.getPaths()).toEqual([]);
    expect(nativePlayback.players[0].media.isReleased).toBe(true);
  });

  test('a double tap imports one track', async () => {
    const { library } = await launchPhone();

    const results = await Promise.all([library.importTrack(), library.importTrack()]);

    expect(results.map(({ status }) => status)).toEqual(['imported', 'canceled']);
  });

  test('launch deletes the picker copy of a killed import', async () => {
    createPickerCopy();

    await launchPhone();

    expect(phoneDisk.files.getPaths()).toEqual([]);
  });
});

test.each([
  ['headphones', Platform.select({ ios: 'Headphones', default: 'Wired Headset' })],
  ['unknown', Platform.select({ ios: 'BluetoothA2DPOutput', default: 'Bluetooth A2DP' })],
])('the route reports the disconnection of a "%s" output', async (output, category) => {
  const speakers = nativeAudio.outputs;
  const events: string[] = [];
  changeDevices({ outputs: [...speakers, { id: '3', name: 'External', category }] });
  createAudioRoute().subscribeToOutput({
    onOutput: ({ kind }) => events.push(kind),
    onDisconnect: () => events.push('disconnect'),
  });
  await jest.advanceTimersByTimeAsync(1000);

  changeDevices({ outputs: speakers });
  await jest.advanceTimersByTimeAsync(1000);

  expect(events).toEqual([output, 'disconnect', 'loudspeaker']);
});

test('the route reports one Bluetooth device that replaces another', async () => {
  const category = Platform.select({ ios: 'BluetoothA2DPOutput', default: 'Bluetooth A2DP' });
  const onOutput = jest.fn();
  changeDevices({ outputs: [{ id: '3', name: 'Earbuds', category }] });
  createAudioRoute().subscribeToOutput({ onOutput, onDisconnect: jest.fn() });
  await jest.advanceTimersByTimeAsync(1000);

  changeDevices({ outputs: [{ id: '4', name: 'Kitchen speaker', category }] });
  await jest.advanceTimersByTimeAsync(1000);

  expect(onOutput.mock.calls).toEqual([[{ kind: 'unknown' }], [{ kind: 'unknown' }]]);
});
