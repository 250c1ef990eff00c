import { PitchDetector } from 'pitchy';

import { createRest, LOUDSPEAKER_LEAK } from '../../../test/support/run-exercise';
import { singInRoom } from '../../../test/support/simulated-room';
import { launchTakeHarness } from '../../../test/support/take-harness';
import { readFrames } from './pitch-line-file';

const SOURCE = { sourceTool: 'monitor' } as const;

afterEach(() => jest.useRealTimers());

async function startLongTake(isPremium: boolean) {
  const app = await launchTakeHarness();
  app.storage.settings.update({ isPremium });
  app.disableTracker();
  await app.startTake();
  return app;
}

describe('limits', () => {
  test.each([
    ['free', 360],
    ['Premium', 1800],
  ])('a %s take stops by itself at exactly %d s', async (tier, limitSec) => {
    const app = await startLongTake(tier === 'Premium');

    await app.singFor(limitSec + 2);

    expect(await app.waitForOutcome()).toMatchObject({
      reason: 'limit',
      take: { durationSec: limitSec },
    });
    expect((await app.decodeTake(await app.waitForTake())).durationSec).toBe(limitSec);
  });

  test('acceptance check 5: a Premium take of 10 minutes is saved at 600 s', async () => {
    const app = await startLongTake(true);

    await app.singFor(600);
    app.recorder.stop();

    expect((await app.decodeTake(await app.waitForTake())).durationSec).toBe(600);
    expect(await app.listTakes()).toMatchObject([{ durationSec: 600 }]);
  });

  test('losing Premium during a take does not shorten it', async () => {
    const app = await startLongTake(true);

    app.storage.settings.update({ isPremium: false });
    await app.singFor(361);

    expect(app.recorder.store.getState()).toMatchObject({ status: 'recording', elapsedSec: 361 });
  });
});

test.each([44_100, 48_000])(
  'independent libraries read the true length and pitch of a %d Hz take',
  async (sampleRate) => {
    const app = await launchTakeHarness();
    app.services.microphone.sampleRate = sampleRate;

    const decoded = await app.decodeTake(await app.recordTake([{ midi: 69, durationSec: 1.25 }]));

    const samples = decoded.wav.getSamples().subarray(20_000, 24_096);
    const [hz] = PitchDetector.forFloat64Array(4096).findPitch(samples, decoded.sampleRate);
    expect(decoded.durationSec).toBe(1.25);
    expect(hz).toBeCloseTo(440, 0);
  },
);

test('a take is named after its date and time, and keeps its source', async () => {
  const app = await launchTakeHarness();
  app.services.clock.getDate = () => new Date(2027, 2, 9, 18, 20, 5);

  const take = await app.recordTake(undefined, { sourceTool: 'track', trackId: 'track-1' });

  expect(take).toMatchObject({
    name: '9 Mar 2027, 18:20:05',
    sourceTool: 'track',
    trackId: 'track-1',
  });
});

test('a finished take holds no microphone, wake lock or file open', async () => {
  const app = await launchTakeHarness();

  await app.recordTake();

  const { microphone, wakeLock, files } = app.services;
  expect([microphone.isOpen(), wakeLock.isHeld(), files.getOpenWriterCount()]).toEqual([
    false,
    false,
    0,
  ]);
});

test('a browser asks before closing the tab only during a take', async () => {
  const app = await launchTakeHarness();
  let isUnloadPrevented = false;
  app.services.appLifecycle.preventUnload = () => {
    isUnloadPrevented = true;
    return () => void (isUnloadPrevented = false);
  };

  await app.startTake();
  expect(isUnloadPrevented).toBe(true);

  app.recorder.stop();
  await app.waitForOutcome();
  expect(isUnloadPrevented).toBe(false);
});

describe('inside a tool that is already listening', () => {
  async function launchListening() {
    const app = await launchTakeHarness();
    await new Promise((onOpen) => app.listening.acquireMicrophone({ onOpen }));
    app.singSegments([{ midi: 50, durationSec: 0.735 }]);
    return app;
  }

  test('the microphone stays open after the take', async () => {
    const app = await launchListening();

    await app.recordTake();

    expect(app.services.microphone.isOpen()).toBe(true);
  });

  test('the pitch line counts from the start of the take', async () => {
    const app = await launchListening();

    const take = await app.recordTake([
      { midi: null, durationSec: 0.5 },
      { midi: 60, durationSec: 0.5 },
    ]);

    const frames = await readFrames(app.services.files, take.id, { startSec: 0, endSec: 1 });
    expect(frames.find(({ pitch }) => pitch?.noteMidi === 60)?.timeSec).toBeCloseTo(0.5, 1);
  });
});

test('the summary ignores a note that was the app’s own sound', async () => {
  const app = await launchTakeHarness();
  app.recorder.excludeOwnSound(() => app.recorder.getElapsedSec() < 1.2);

  const take = await app.recordTake([
    { midi: 72, durationSec: 1 },
    { midi: 57, durationSec: 1 },
  ]);

  const { singing } = await app.takeLibrary.requestSummary(take, jest.fn()).summary;
  expect(singing).toMatchObject({ lowMidi: 57, highMidi: 57 });
});

test('the summary ignores a reference tone that plays outside an exercise', async () => {
  jest.useFakeTimers();
  const app = await launchTakeHarness();
  await app.startTake();

  app.tonePlayer.playTone(72);
  const segments = [createRest(2.5), { midi: 57, durationSec: 1 }];
  await singInRoom(app.services, segments, { leak: LOUDSPEAKER_LEAK });
  app.recorder.stop();

  const { singing } = await app.takeLibrary.requestSummary(await app.waitForTake(), jest.fn())
    .summary;
  expect(singing).toMatchObject({ lowMidi: 57, highMidi: 57 });
});

test('a sound that ended before a take does not mask its first note', async () => {
  const app = await launchTakeHarness();
  const endExclusion = app.recorder.excludeOwnSound(() => true);
  endExclusion();

  const take = await app.recordTake([{ midi: 57, durationSec: 1 }]);

  const { singing } = await app.takeLibrary.requestSummary(take, jest.fn()).summary;
  expect(singing).toMatchObject({ lowMidi: 57, highMidi: 57 });
});

describe('double taps', () => {
  async function launchWithStoppedClock() {
    return launchTakeHarness({ clock: { getDate: () => new Date(2027, 0, 1) } });
  }

  test('a second tap on Record does not stop the take', async () => {
    const app = await launchWithStoppedClock();

    app.recorder.toggle(SOURCE);
    await app.startTake();
    app.singSegments([{ midi: 57, durationSec: 0.2 }]);
    app.recorder.toggle(SOURCE);

    expect(app.recorder.store.getState().status).toBe('recording');
  });

  test('a second tap on Stop does not start another take', async () => {
    const app = await launchWithStoppedClock();
    await app.startTake();
    await app.singFor(1);

    app.recorder.toggle(SOURCE);
    await app.waitForTake();
    app.recorder.toggle(SOURCE);

    expect(app.recorder.store.getState().status).toBe('idle');
    expect(await app.listTakes()).toHaveLength(1);
  });
});

describe('a take without sound leaves no row and no file', () => {
  test.each([
    ['storage-full', (app) => app.services.files.disk.setFreeBytes(500_000)],
    ['storage-error', (app) => app.services.files.failWhen((_, path) => path.endsWith('.wav'))],
    ['busy', (app) => (app.services.microphone.failure = 'busy')],
    ['stopped', (app) => app.recorder.store.subscribe(() => app.recorder.stop())],
  ])('reason %s', async (reason, injectFault) => {
    const app = await launchTakeHarness();
    injectFault(app);

    app.recorder.start(SOURCE);

    expect(await app.waitForOutcome()).toEqual({ reason, take: null });
    expect(await app.listTakes()).toEqual([]);
    await app.waitForCleanup();
    expect(app.services.files.disk.getPaths()).toEqual([]);
  });
});

test('a pitch line that cannot be written does not end the take', async () => {
  const app = await launchTakeHarness();
  await app.startTake();

  app.services.files.failWhen((_, path) => path.endsWith('.pitch'));
  await app.singFor(2);
  app.recorder.stop();

  expect(await app.waitForOutcome()).toMatchObject({ reason: 'stopped', take: { durationSec: 2 } });
});
