/** Seeded random sequences of user actions, each with a random fault, against storage and files. */
import fc from 'fast-check';

import { encodeWav } from '../../src/core/sound/wav';
import { parseTrackId } from '../../src/core/tracks/track-paths';
import { createTrackLibrary } from '../../src/live/tracks/track-library';
import { recordingsTable } from '../../src/storage/recordings';
import { tracksTable } from '../../src/storage/tracks';
import { killProcess, launchTakeHarness } from '../support/take-harness';

const RATE_HZ = 8000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchApp(durable = {}) {
  const harness = await launchTakeHarness(durable);
  const { files, database, microphone } = harness.services;
  const { write } = database;
  database.write = (entries) => (files.isKilled() ? new Promise(() => undefined) : write(entries));
  microphone.sampleRate = RATE_HZ;
  const trackLibrary = createTrackLibrary(harness);
  const takes = await harness.storage.loadTable(recordingsTable);
  const tracks = await harness.storage.loadTable(tracksTable);
  await jest.advanceTimersByTimeAsync(0);
  return { ...harness, trackLibrary, takes, tracks };
}

type App = Awaited<ReturnType<typeof launchApp>>;

/** What the app has told the user. */
function createExpectations() {
  return {
    savedTakes: new Map<string, { durationSec: number; name?: string }>(),
    deletedIds: new Set<string>(),
  };
}

type Expectations = ReturnType<typeof createExpectations>;

function pickRow<Row>(table: { getRows(): readonly Row[] }, choice: number): Row | undefined {
  return table.getRows()[choice % table.getRows().length];
}

const ACTIONS: Record<string, (app: App, expected: Expectations, choice: number) => Promise<void>> =
  {
    async record(app, expected, choice) {
      await app.startTake({ sourceTool: 'track', trackId: pickRow(app.tracks, choice)?.id });
      for (let chunkIndex = 0; chunkIndex < choice % 5; chunkIndex++) {
        if (chunkIndex === 1 && choice % 7 === 0) app.services.files.disk.setFreeBytes(choice * 13);
        app.services.microphone.pushSamples(new Float32Array(0.3 * RATE_HZ));
        await Promise.resolve();
      }
      app.recorder.stop();
      const { id, durationSec } = await app.waitForTake();
      expected.savedTakes.set(id, { durationSec });
    },
    async rename(app, expected, choice) {
      const take = pickRow(app.takes, choice);
      if (!take) return;
      const name = `Name ${choice}`;
      expected.savedTakes.set(take.id, { durationSec: take.durationSec });
      app.takes.updateRow(take.id, { name });
      await app.storage.flush();
      expected.savedTakes.set(take.id, { durationSec: take.durationSec, name });
    },
    async deleteTake(app, expected, choice) {
      const take = pickRow(app.takes, choice);
      if (!take) return;
      expected.savedTakes.delete(take.id);
      await app.takeLibrary.deleteTake(take);
      expected.deletedIds.add(take.id);
    },
    async importTrack({ services, trackLibrary }, _expected, choice) {
      const bytes = encodeWav(new Float32Array(100 + choice), RATE_HZ);
      services.files.addPickedFile(services.filePicker.queueFile('song.wav', bytes), bytes);
      await trackLibrary.importTrack();
    },
    async deleteTrack(app, _expected, choice) {
      const track = pickRow(app.tracks, choice);
      if (track) await app.trackLibrary.deleteTrack(track.id);
    },
  };

const FAULTS: Record<string, (services: App['services'], position: number) => void> = {
  none: () => undefined,
  kill: ({ files }, position) => files.kill(position),
  failOneWrite({ files }, position) {
    let writeCount = 0;
    files.failWhen((operation) => operation !== 'read' && writeCount++ === position);
  },
  failLaterWrites({ files }, position) {
    let writeCount = 0;
    files.failWhen((operation) => operation === 'write' && writeCount++ >= position);
  },
  fillStorage: ({ files }, position) => files.disk.setFreeBytes(30 * position),
  failDatabase: ({ database }) => void (database.faults.failWrites = true),
};

async function expectNoTakeLost(app: App, expected: Expectations) {
  for (const [id, take] of expected.savedTakes) expect(app.takes.getRow(id)).toMatchObject(take);
  for (const id of expected.deletedIds) expect(app.takes.getRow(id)).toBeUndefined();
  for (const take of app.takes.getRows()) {
    const { wav } = await app.decodeTake(take);
    expect(wav.getSamples()).toHaveLength(Math.round(take.durationSec * RATE_HZ));
  }
}

function expectRowsToMatchFiles({ services, takes, tracks }: App) {
  const { disk } = services.files;
  const rows = [...takes.getRows(), ...tracks.getRows()];
  const hasRow = (path: string) =>
    rows.some(
      ({ id, fileUri }) =>
        path === fileUri || path.startsWith(`take-sidecars/${id}.`) || parseTrackId(path) === id,
    );
  expect(disk.getPaths().filter((path) => !hasRow(path))).toEqual([]);
  expect(rows.filter(({ fileUri }) => disk.getSize(fileUri) === null)).toEqual([]);
  expect(takes.getRows().filter(({ trackId }) => trackId && !tracks.getRow(trackId))).toEqual([]);
}

const stepArbitrary = fc.record({
  action: fc.constantFrom('record', ...Object.keys(ACTIONS)),
  choice: fc.nat(999),
  fault: fc.constantFrom('none', ...Object.keys(FAULTS)),
  faultPosition: fc.nat(14),
  shouldRelaunch: fc.boolean(),
});

/** The take is recovered, but the row of the track that it was sung with was never saved. */
const UNSAVED_TRACK_STEPS = ['importTrack', 'record'].map((action) => ({
  action,
  choice: 1,
  fault: 'failDatabase',
  faultPosition: 0,
  shouldRelaunch: action === 'record',
}));

test('no saved take is lost, and rows agree with files after every launch', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async (steps) => {
      const expected = createExpectations();
      let app = await launchApp();

      for (const { action, choice, fault, faultPosition, shouldRelaunch } of steps) {
        const { files, database } = app.services;
        FAULTS[fault](app.services, faultPosition);
        // Not awaited: an action never settles after a kill, and may reject after another fault.
        void Promise.allSettled([ACTIONS[action](app, expected, choice)]);
        await jest.advanceTimersByTimeAsync(1000);

        files.failWhen(() => false);
        files.disk.setFreeBytes(1e9);
        database.faults.failWrites = false;
        if (shouldRelaunch || files.isKilled()) {
          app = await launchApp(killProcess(app.services));
          expectRowsToMatchFiles(app);
        }
        await expectNoTakeLost(app, expected);
      }
    }),
    { seed: 1, numRuns: 60, examples: [[UNSAVED_TRACK_STEPS]] },
  );
});
