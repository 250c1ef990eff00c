import { runSlicedJob } from './sliced-job';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Each step takes 2 ms of fake time. */
function createJob(overrides = {}) {
  return {
    stepCount: 1000,
    runStep: jest.fn((_stepIndex: number) => jest.setSystemTime(Date.now() + 2)),
    isSinging: () => false,
    onProgress: jest.fn(),
    signal: new AbortController().signal,
    ...overrides,
  };
}

test('runs every step in order', async () => {
  const job = createJob({ stepCount: 20 });

  await Promise.all([runSlicedJob(job), jest.runAllTimersAsync()]);

  expect(job.runStep.mock.calls.flat()).toEqual([...Array(20).keys()]);
});

test('lets other tasks run after 10 ms of work', async () => {
  const job = createJob();
  let stepCountAtOtherTask = 0;
  setTimeout(() => (stepCountAtOtherTask = job.runStep.mock.calls.length), 0);

  await Promise.all([runSlicedJob(job), jest.runAllTimersAsync()]);

  expect(stepCountAtOtherTask).toBe(5);
});

test('uses under 15% of the time while the user sings', async () => {
  await Promise.all([runSlicedJob(createJob({ isSinging: () => true })), jest.runAllTimersAsync()]);

  expect(2000 / Date.now()).toBeLessThan(0.15);
});

test('reports each whole percent once', async () => {
  const job = createJob();

  await Promise.all([runSlicedJob(job), jest.runAllTimersAsync()]);

  expect(job.onProgress).toHaveBeenCalledTimes(100);
  expect(job.onProgress).toHaveBeenLastCalledWith(1);
});

test('runs no step after an abort', async () => {
  const controller = new AbortController();
  const job = createJob({ signal: controller.signal, runStep: jest.fn(() => controller.abort()) });

  await expect(runSlicedJob(job)).rejects.toThrow('aborted');
  expect(job.runStep).toHaveBeenCalledTimes(1);
});
