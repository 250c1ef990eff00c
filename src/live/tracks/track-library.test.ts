import { killProcess, launchTakeHarness } from '../../../test/support/take-harness';
import { queueTrackFile } from '../../../test/support/track-fixtures';
import { MAX_TRACK_BYTE_COUNT } from '../../core/tracks/track';
import { tracksTable } from '../../storage/tracks';
import { readGuide } from './guide-file';
import { readSampleCopy } from './sample-copy';
import { createTrackLibrary } from './track-library';

async function launchLibrary(overrides = {}) {
  const harness = await launchTakeHarness(overrides);
  const { services, storage } = harness;
  const library = createTrackLibrary({ services, storage });
  const table = await storage.loadTable(tracksTable);
  await new Promise(setImmediate);
  return {
    ...harness,
    library,
    table,
    addTrack(file = {}) {
      queueTrackFile(services, file);
      return library.importTrack();
    },
    analyzeTrack: (trackId = 'id-1') => library.analyzer.analyzeTrack(trackId, () => false),
    expectNothingStored() {
      expect(services.files.disk.getPaths()).toEqual([]);
      expect(services.filePicker.getCachedFileCount()).toBe(0);
      expect(table.getRows()).toEqual([]);
    },
  };
}

describe('importing', () => {
  test('stores a file under the extension of its content', async () => {
    const app = await launchLibrary();

    await app.addTrack({ name: 'Étude #2 100%.MP3' });

    expect(app.table.getRows()).toMatchObject([
      { displayName: 'Étude #2 100%', fileUri: 'tracks/id-1.wav', durationSec: 60 },
    ]);
  });

  test('does not store the same content twice', async () => {
    const app = await launchLibrary();
    await app.addTrack();

    const result = await app.addTrack({ name: 'Another name.wav' });

    expect(result).toEqual({ status: 'duplicate', trackId: 'id-1' });
    expect(app.services.files.disk.getPaths()).toHaveLength(1);
  });

  test.each([0, 2_500_000, 3_000_002])(
    'stores a file that differs only in byte %d',
    async (index) => {
      const app = await launchLibrary();
      const bytes = new Uint8Array(3_000_003);
      await app.addTrack({ bytes });

      expect(await app.addTrack({ bytes: bytes.with(index, 1) })).toMatchObject({
        status: 'imported',
      });
    },
  );

  test.each([
    ['too-large', { byteCount: MAX_TRACK_BYTE_COUNT + 1 }, () => {}],
    ['unplayable', { bytes: new Uint8Array() }, () => {}],
    ['unplayable', {}, ({ playerFactory }) => (playerFactory.getDurationSec = () => null)],
    ['storage-full', {}, ({ files }) => files.disk.setFreeBytes(10)],
  ])('a "%s" failure leaves nothing', async (failure, file, injectFault) => {
    const app = await launchLibrary();
    injectFault(app.services);

    expect(await app.addTrack(file)).toEqual({ status: 'failed', failure });
    app.expectNothingStored();
  });

  test.each([0, 1])('canceling at progress %d leaves nothing', async (cancelProgress) => {
    const app = await launchLibrary();
    app.library.importStore.subscribe(({ progress }) => {
      if (progress === cancelProgress) app.library.cancelImport();
    });

    expect(await app.addTrack()).toEqual({ status: 'canceled' });
    app.expectNothingStored();
  });

  test('the next launch deletes the file of a killed import', async () => {
    const app = await launchLibrary();
    app.services.files.kill(1);
    void app.addTrack();
    await new Promise(setImmediate);
    expect(app.services.files.disk.getPaths()).toHaveLength(1);

    const { filePicker } = app.services;
    (await launchLibrary({ ...killProcess(app.services), filePicker })).expectNothingStored();
  });
});

describe('analysis', () => {
  test('stores the melody', async () => {
    const app = await launchLibrary();
    await app.addTrack();

    await app.analyzeTrack();

    const notes = await readGuide(app.services.files, 'id-1');
    expect(notes.map(({ midi }) => Math.round(midi))).toEqual([50, 52, 55, 57]);
  });

  test('the sample copy is the mean of the channels, padded with zeros', async () => {
    const app = await launchLibrary();
    await app.addTrack();
    app.services.audioDecoder.renderChannels = () => [Float32Array.of(1), Float32Array.of(0)];
    await app.analyzeTrack();

    const samples = await readSampleCopy(app.services.files, 'id-1', -1, 3);

    expect([...samples]).toEqual([0, expect.closeTo(0.5), 0]);
  });

  test.each([
    [
      'half the difference of a stereo track',
      [
        [0, 0.25],
        [0, 0.75],
      ],
      -0.25,
    ],
    ['zero for a mono track', [[0, 0.25]], 0],
  ])('the side copy is %s', async (_name, channels, expected) => {
    const app = await launchLibrary();
    await app.addTrack();
    app.services.audioDecoder.renderChannels = () =>
      channels.map((values) => Float32Array.from(values));
    await app.analyzeTrack();

    const [sample] = await readSampleCopy(app.services.files, 'id-1', 1, 1, 'side');

    expect(sample).toBeCloseTo(expected);
  });

  test.each([
    [900.05, 1],
    [901, 0],
    [3600, 0],
  ])('a track of %d s is decoded %d times', async (durationSec, expectedCount) => {
    const app = await launchLibrary();
    app.services.playerFactory.getDurationSec = () => durationSec;
    await app.addTrack();

    await app.analyzeTrack();
    await app.analyzeTrack();

    expect(app.services.audioDecoder.decodedUrls).toHaveLength(expectedCount);
  });

  test('an undecodable file is reported', async () => {
    const app = await launchLibrary();
    await app.addTrack();
    app.services.audioDecoder.decodeFile = () => Promise.reject(new Error('No decoder'));

    await app.analyzeTrack();

    expect(app.library.analyzer.store.getState().failure).toBe('undecodable');
  });

  test('resumes after the decoding stage', async () => {
    const app = await launchLibrary();
    await app.addTrack();
    app.services.files.failWhen((_, path) => path.endsWith('.guide'));
    await app.analyzeTrack();
    app.services.files.failWhen(() => false);

    await app.analyzeTrack();

    expect(app.table.getRow('id-1')?.analysis).toBe('done');
    expect(app.services.audioDecoder.decodedUrls).toHaveLength(1);
  });
});

describe('deleting', () => {
  test('during the analysis leaves nothing', async () => {
    const app = await launchLibrary();
    await app.addTrack();
    const analysis = app.analyzeTrack();
    await new Promise((resolve) => app.library.analyzer.store.subscribe(resolve));

    await Promise.all([app.library.deleteTrack('id-1'), analysis]);

    app.expectNothingStored();
  });

  test('keeps the takes of the track', async () => {
    const app = await launchLibrary();
    await app.addTrack();
    const take = await app.recordTake(undefined, { sourceTool: 'track', trackId: 'id-1' });

    await app.library.deleteTrack('id-1');

    expect(await app.listTakes()).toEqual([{ ...take, trackId: null }]);
    expect((await app.decodeTake(take)).durationSec).toBe(1);
  });
});

describe('after the entry of the tracks is damaged', () => {
  async function storeTrackAndDamageEntry() {
    const app = await launchLibrary();
    await app.addTrack();
    await app.analyzeTrack();
    await app.storage.flush();
    app.services.database.entries.set('tracks', '[{"tra');
    return killProcess(app.services);
  }

  test('a track is listed again from its file', async () => {
    const app = await launchLibrary(await storeTrackAndDamageEntry());

    expect(app.table.getRows()).toMatchObject([
      { id: 'id-1', displayName: 'Recovered track 1', fileUri: 'tracks/id-1.wav', durationSec: 60 },
    ]);
  });

  test('a file that fails to open is recovered by the next launch', async () => {
    const playerFactory = { openPlayer: () => Promise.reject(new Error('Decoder is busy')) };
    const failedApp = await launchLibrary({ ...(await storeTrackAndDamageEntry()), playerFactory });

    const app = await launchLibrary(killProcess(failedApp.services));

    expect(app.table.getRows()).toMatchObject([{ fileUri: 'tracks/id-1.wav' }]);
  });
});
