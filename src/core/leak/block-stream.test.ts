import fc from 'fast-check';

import { ANALYSIS_RATE_HZ } from '../pitch/analysis-constants';
import { createBlockStream } from './block-stream';

const SINE = Float32Array.from({ length: 2000 }, (_, index) =>
  Math.sin((2 * Math.PI * 440 * index) / ANALYSIS_RATE_HZ),
);

function runStream(
  chunkLength: number,
  processBlock: (block: Float32Array) => Float32Array | null,
) {
  const output: number[] = [];
  const stream = createBlockStream({
    processBlock,
    onSamples: (samples) => output.push(...samples),
  });
  let maxLagLength = 0;
  for (let start = 0; start < SINE.length; start += chunkLength) {
    maxLagLength = Math.max(maxLagLength, start - output.length);
    stream.pushSamples(SINE.subarray(start, start + chunkLength));
  }
  stream.flushSamples();
  return { output, maxLagLength };
}

test('passes unprocessed sound on unchanged, however it is cut into chunks', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 3000 }), (chunkLength) => {
      expect(runStream(chunkLength, () => null).output).toEqual([...SINE]);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('keeps processed sound in phase with the input', () => {
  const { output } = runStream(100, (block) => block);
  const errors = output.map((sample, index) => Math.abs(sample - SINE[index]));
  expect(Math.max(...errors.slice(30, -30))).toBeLessThan(0.01);
});

test('delays the sound by at most 40 ms', () => {
  const { maxLagLength } = runStream(1, (block) => block);
  expect(maxLagLength / ANALYSIS_RATE_HZ).toBeLessThanOrEqual(0.04);
});
