import { createFakeFiles } from '../../../test/stand-ins/fake-files';
import { killProcess, launchTakeHarness } from '../../../test/support/take-harness';
import { getPitchLinePath, getSummaryPath } from '../../core/takes/take-paths';
import { recordingsTable, unlinkTrack } from '../../storage/recordings';

const MELODY = [
  { midi: 52 - 0.3, durationSec: 1 },
  { midi: 57, durationSec: 2 },
];

test('launch recovers an unfinished take without being asked', async () => {
  const app = await launchTakeHarness();
  await app.startTake({ sourceTool: 'scale' });
  await app.singFor(2);

  const { takeLibrary } = await launchTakeHarness(killProcess(app.services));

  expect(await new Promise((resolve) => takeLibrary.recoveryStore.subscribe(resolve))).toEqual({
    recoveredTakes: [expect.objectContaining({ durationSec: 2, sourceTool: 'scale' })],
  });
});

test('a take whose header was zeroed is recovered as a playable file', async () => {
  const app = await launchTakeHarness();
  app.services.microphone.sampleRate = 48_000;
  await app.startTake();
  await app.singFor(1);
  const [path] = await app.services.files.list('takes');
  app.services.files.disk.write(path, 0, new Uint8Array(44));

  const relaunched = await launchTakeHarness(killProcess(app.services));

  const [take] = await relaunched.listTakes();
  expect((await relaunched.decodeTake(take)).durationSec).toBe(1);
});

test('launch recovers a finished take whose row was not saved', async () => {
  const app = await launchTakeHarness();
  app.services.database.write = () => new Promise(() => undefined);
  const take = await app.recordTake();
  await app.waitForCleanup();

  const { takeLibrary, waitForCleanup } = await launchTakeHarness(killProcess(app.services));
  await waitForCleanup();

  expect(takeLibrary.recoveryStore.getState().recoveredTakes).toEqual([take]);
});

test('launch rebuilds the rows after the database is lost', async () => {
  const app = await launchTakeHarness();
  const take = await app.recordTake();
  await app.waitForCleanup();

  const relaunched = await launchTakeHarness({ files: killProcess(app.services).files });
  await relaunched.waitForCleanup();

  expect(relaunched.takeLibrary.recoveryStore.getState().recoveredTakes).toEqual([take]);
});

test('a take that one launch cannot read is recovered by the next', async () => {
  const app = await launchTakeHarness();
  await app.recordTake();
  await app.startTake();
  await app.singFor(1);
  const durable = killProcess(app.services);
  durable.files.failWhen((_, path) => path.endsWith('.wav'));
  const failedLaunch = await launchTakeHarness(durable);
  await failedLaunch.waitForCleanup();

  const relaunched = await launchTakeHarness(killProcess(failedLaunch.services));
  await relaunched.waitForCleanup();

  expect(relaunched.takeLibrary.recoveryStore.getState().recoveredTakes).toHaveLength(1);
});

test.each([null, 0])('recovery keeps a take whose size is reported as %s', async (size) => {
  const app = await launchTakeHarness();
  await app.startTake();
  await app.singFor(1);
  const durable = killProcess(app.services);
  durable.files.getSize = async () => size;
  const failedLaunch = await launchTakeHarness(durable);
  await failedLaunch.waitForCleanup();

  const relaunched = await launchTakeHarness(killProcess(failedLaunch.services));

  expect(await relaunched.listTakes()).toMatchObject([{ durationSec: 1 }]);
});

test('a take that a listing omits keeps its row', async () => {
  const app = await launchTakeHarness();
  const take = await app.recordTake();
  await app.waitForCleanup();
  const durable = killProcess(app.services);
  durable.files.list = async () => [];

  const relaunched = await launchTakeHarness(durable);

  expect(await relaunched.listTakes()).toEqual([take]);
});

test('an ordinary launch does not list the takes', async () => {
  const app = await launchTakeHarness();
  await app.recordTake();
  await app.waitForCleanup();
  const durable = killProcess(app.services);
  const listFiles = jest.spyOn(durable.files, 'list');

  await (await launchTakeHarness(durable)).waitForCleanup();

  expect(listFiles.mock.calls).toEqual([['pending-takes']]);
});

describe('while reconciliation is still listing the files', () => {
  async function launchWithPendingList() {
    const files = createFakeFiles();
    let resolveList = (_paths: string[]) => {};
    const pendingList = new Promise<string[]>((resolve) => (resolveList = resolve));
    const list = (directory: string) =>
      directory === 'takes' ? pendingList : files.list(directory);
    const app = await launchTakeHarness({ files: { ...files, list } });
    void app.takeLibrary.reconcileRows();
    return { app, files, resolveList };
  }

  test('a take under way is not recovered', async () => {
    const { app, files, resolveList } = await launchWithPendingList();
    await app.startTake();
    await app.singFor(1);

    resolveList(await files.list('takes'));

    expect(await app.listTakes()).toEqual([]);
  });

  test('a new take that the listing missed keeps its row', async () => {
    const { app, resolveList } = await launchWithPendingList();
    const take = await app.recordTake();

    resolveList([]);

    expect(await app.listTakes()).toEqual([take]);
  });
});

test('deleting a take leaves no file', async () => {
  const app = await launchTakeHarness();

  await app.takeLibrary.deleteTake(await app.recordTake());

  expect(await app.listTakes()).toEqual([]);
  await app.waitForCleanup();
  expect(app.services.files.disk.getPaths()).toEqual([]);
});

test('a deleted take stays deleted when the app is killed before its row is', async () => {
  const app = await launchTakeHarness();
  const take = await app.recordTake();
  await app.storage.flush();
  app.services.database.write = () => new Promise(() => undefined);
  await app.takeLibrary.deleteTake(take);

  const relaunched = await launchTakeHarness(killProcess(app.services));

  expect(await relaunched.listTakes()).toEqual([]);
});

test('a take whose file cannot be deleted stays listed', async () => {
  const app = await launchTakeHarness();
  const take = await app.recordTake();
  app.services.files.failWhen((_, path) => path === take.fileUri);

  await expect(app.takeLibrary.deleteTake(take)).rejects.toThrow();

  expect(await app.listTakes()).toEqual([take]);
});

test('unlinkTrack clears only the links to that track', async () => {
  const app = await launchTakeHarness();
  await app.recordTake(undefined, { sourceTool: 'track', trackId: 'deleted' });
  await app.recordTake(undefined, { sourceTool: 'track', trackId: 'kept' });

  await unlinkTrack(app.storage, 'deleted');

  expect(await app.listTakes()).toMatchObject([{ trackId: null }, { trackId: 'kept' }]);
});

describe('requestSummary', () => {
  async function recordMelody() {
    const app = await launchTakeHarness();
    const take = await app.recordTake(MELODY);
    const onProgress = jest.fn();
    const requestSummary = () => app.takeLibrary.requestSummary(take, onProgress).summary;
    return { app, take, onProgress, requestSummary, disk: app.services.files.disk };
  }

  test('needs no analysis after an ordinary take', async () => {
    const { onProgress, requestSummary } = await recordMelody();

    expect((await requestSummary()).singing).toMatchObject({ lowMidi: 52, highMidi: 57 });
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('computes a missing pitch line from the sound, with progress', async () => {
    const { take, disk, onProgress, requestSummary } = await recordMelody();
    disk.delete(getPitchLinePath(take.id));

    const { singing } = await requestSummary();

    expect(singing?.tendencies).toMatchObject([{ noteMidi: 52, direction: 'flat' }]);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('keeps the stored frames when only the summary is missing', async () => {
    const { app, take, disk, requestSummary } = await recordMelody();
    const storedLine = disk.read(getPitchLinePath(take.id));
    disk.delete(getSummaryPath(take.id));
    app.storage.settings.update({ a4Hz: 430 });

    await requestSummary();

    expect(disk.read(getPitchLinePath(take.id), 0, storedLine.length)).toEqual(storedLine);
  });

  test('analyzes a take only once', async () => {
    const { take, disk, onProgress, requestSummary } = await recordMelody();
    disk.delete(getSummaryPath(take.id));
    await requestSummary();
    onProgress.mockClear();

    await requestSummary();

    expect(onProgress).not.toHaveBeenCalled();
  });

  test('deleting a take during its analysis leaves no file', async () => {
    const { app, take, disk, requestSummary } = await recordMelody();
    disk.delete(getPitchLinePath(take.id));

    await Promise.allSettled([requestSummary(), app.takeLibrary.deleteTake(take)]);

    await app.waitForCleanup();
    expect(disk.getPaths()).toEqual([]);
  });
});

describe('after the entry of the takes is damaged', () => {
  async function launchWithDamagedEntry() {
    const firstApp = await launchTakeHarness();
    const take = await firstApp.recordTake();
    await firstApp.waitForCleanup();
    firstApp.services.database.entries.set('recordings', '[{"recor');
    const app = await launchTakeHarness(killProcess(firstApp.services));
    await app.waitForCleanup();
    return { app, take };
  }

  test('loading the table lists the takes again', async () => {
    const { app, take } = await launchWithDamagedEntry();

    const table = await app.storage.loadTable(recordingsTable);
    await app.waitForCleanup();

    expect(table.getRows()).toEqual([take]);
  });

  test('a new take is recorded beside the recovered one', async () => {
    const { app, take } = await launchWithDamagedEntry();

    const newTake = await app.recordTake();

    expect(new Set(await app.listTakes())).toEqual(new Set([take, newTake]));
  });
});
