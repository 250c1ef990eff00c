import { killProcess, launchTakeHarness } from '../../../test/support/take-harness';
import { getPitchLinePath, getSummaryPath } from '../../core/takes/take-paths';
import { unlinkTrack } from '../../storage/recordings';

const MELODY = [
  { midi: 52 - 0.3, durationSec: 1 },
  { midi: 57, durationSec: 2 },
];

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
