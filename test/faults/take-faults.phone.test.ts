/** The recorder and the take library over the phone's file and sharing adapters. */
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFiles } from '../../src/platform/files/files';
import { createSharing } from '../../src/platform/sharing/sharing';
import { moveContainer, phoneDisk, resetPhoneDisk } from '../native/phone-disk';
import { createFakeDatabase } from '../stand-ins/fake-database';
import { launchTakeHarness } from '../support/take-harness';

jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () =>
  jest.requireActual('../native/expo-file-system'),
);
jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../native/react-native-fs'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(resetPhoneDisk);

function launchPhone(databaseEntries = {}) {
  const database = createFakeDatabase(databaseEntries);
  return launchTakeHarness({ files: createFiles(), sharing: createSharing(), database });
}

type Phone = Awaited<ReturnType<typeof launchPhone>>;

function relaunchPhone(app: Phone) {
  return launchPhone(app.services.database.takeSnapshot());
}

async function recordFor(durationSec: number) {
  const app = await launchPhone();
  app.disableTracker();
  await app.startTake();
  await app.singFor(durationSec);
  return app;
}

/** The durations of the only listed take: by its row, and by decoding its file. */
async function getDurations(app: Phone) {
  const takes = await app.listTakes();
  expect(takes).toHaveLength(1);
  return [takes[0].durationSec, (await app.decodeTake(takes[0])).durationSec];
}

test.each([
  ['interrupted', (app: Phone) => app.services.microphone.interruptCapture('interrupted')],
  ['device-changed', (app: Phone) => app.services.microphone.interruptCapture('device-changed')],
  ['background', (app: Phone) => app.services.appLifecycle.setState('background')],
])('a take ended by "%s" at 95 s keeps 95 s', async (reason, interrupt) => {
  const app = await recordFor(95);

  interrupt(app);

  expect((await app.waitForOutcome())?.reason).toBe(reason);
  expect(await getDurations(app)).toEqual([95, 95]);
});

test('a take killed just before 60 s loses at most half a second', async () => {
  const app = await recordFor(59);
  app.singSegments([{ midi: 57, durationSec: 0.999 }]);

  const relaunched = await relaunchPhone(app);

  expect(await getDurations(relaunched)).toEqual([59.5, 59.5]);
  expect(relaunched.takeLibrary.recoveryStore.getState().recoveredTakes).toHaveLength(1);
});

test('storage that fills within a sample after 60 s keeps all that was written', async () => {
  const app = await recordFor(60);
  const quarterSecondBytes = 22_050;

  phoneDisk.files.setFreeBytes(quarterSecondBytes + 1);
  await app.singFor(2);

  expect((await app.waitForOutcome())?.reason).toBe('storage-full');
  expect(await getDurations(app)).toEqual([60.25, 60.25]);
});

test('full storage refuses a take', async () => {
  const app = await launchPhone();
  phoneDisk.files.setFreeBytes(1000);

  await app.startTake();

  expect(await app.waitForOutcome()).toEqual({ reason: 'storage-full', take: null });
  await app.waitForCleanup();
  expect(phoneDisk.files.getPaths()).toEqual([]);
});

test('a kill between the end of the file and the save of the row keeps the whole take', async () => {
  const app = await launchPhone();
  app.services.database.write = () => new Promise(() => undefined);
  const take = await app.recordTake([{ midi: 57, durationSec: 1.3 }]);

  const relaunched = await relaunchPhone(app);

  expect(await getDurations(relaunched)).toEqual([1.3, 1.3]);
  expect(relaunched.takeLibrary.recoveryStore.getState().recoveredTakes).toEqual([take]);
});

test('launch recovers a take that ended when neither a file nor a row could be created', async () => {
  const app = await launchPhone();
  await app.recordTake();
  await app.startTake();
  await app.singFor(2);
  phoneDisk.canCreateFiles = false;
  app.services.database.write = () => new Promise(() => undefined);
  app.recorder.stop();
  const take = await app.waitForTake();

  const relaunched = await relaunchPhone(app);
  await relaunched.waitForCleanup();

  expect(relaunched.takeLibrary.recoveryStore.getState().recoveredTakes).toEqual([take]);
});

test('after the container moves, a take still plays, shares and deletes', async () => {
  const app = await launchPhone();
  const take = await app.recordTake();
  await app.storage.flush();
  const fileBytes = await app.services.files.getSize(take.fileUri);

  moveContainer('/containers/B');
  const { services, takeLibrary, listTakes } = await relaunchPhone(app);

  expect(await listTakes()).toEqual([take]);
  expect(new File((await services.files.openUrl(take.fileUri)).url).size).toBe(fileBytes);
  await takeLibrary.shareTake(take);
  expect(new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '').size).toBe(fileBytes);
  await takeLibrary.deleteTake(take);
  await app.waitForCleanup();
  expect(phoneDisk.files.getPaths()).toEqual([]);
});
