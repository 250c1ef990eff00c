import { createFakeFiles } from '../../../test/stand-ins/fake-files';
import { killProcess, launchTakeHarness } from '../../../test/support/take-harness';
import { recordingsTable } from '../../storage/recordings';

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
