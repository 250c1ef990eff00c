import { createSampleCache } from './sample-cache';

/** A track in which each sample equals its index. */
function createCache() {
  const loadSamples = jest.fn(async (startIndex: number, sampleCount: number) =>
    new Float32Array(sampleCount).map((_, index) => startIndex + index),
  );
  const onError = jest.fn();
  const { readSamples, prefetchSamples } = createSampleCache({ loadSamples, onError });
  async function readThree(startIndex: number) {
    const output = Float32Array.of(-1, -1, -1);
    readSamples(startIndex, output);
    await new Promise(setImmediate);
    return [...output];
  }
  return { loadSamples, onError, readThree, prefetchSamples };
}

test('reads zeros until the samples have loaded', async () => {
  const { readThree } = createCache();
  expect(await readThree(100)).toEqual([0, 0, 0]);
  expect(await readThree(100)).toEqual([100, 101, 102]);
});

test('has the next two seconds ready, across page boundaries', async () => {
  const { readThree } = createCache();
  await readThree(16_000);
  expect(await readThree(31_999)).toEqual([31_999, 32_000, 32_001]);
});

test('loads each part once while the track plays', async () => {
  const { readThree, loadSamples } = createCache();
  for (let startIndex = 0; startIndex < 30 * 8000; startIndex += 4000) await readThree(startIndex);
  const startIndexes = loadSamples.mock.calls.map(([startIndex]) => startIndex);
  expect(startIndexes).toEqual([...new Set(startIndexes)]);
});

test('does not keep the whole track in memory', async () => {
  const { readThree } = createCache();
  for (let startIndex = 0; startIndex < 30 * 8000; startIndex += 8000) await readThree(startIndex);
  expect(await readThree(100)).toEqual([0, 0, 0]);
});

test('reports a failed read', async () => {
  const { readThree, loadSamples, onError } = createCache();
  loadSamples.mockRejectedValueOnce(new Error('I/O error'));
  await readThree(0);
  expect(onError).toHaveBeenCalledTimes(1);
});

test('has a prefetched position ready for the first read', async () => {
  const { readThree, prefetchSamples } = createCache();
  prefetchSamples(42.5);
  await new Promise(setImmediate);
  expect(await readThree(340_000)).toEqual([340_000, 340_001, 340_002]);
});
