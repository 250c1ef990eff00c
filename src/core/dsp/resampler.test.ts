import { createResampler } from './resampler';

function createSine(hz: number, rateHz: number, length = rateHz / 10) {
  return Float32Array.from({ length }, (_, index) => Math.sin((2 * Math.PI * hz * index) / rateHz));
}

const getSettledPeak = (samples: Float32Array) => Math.max(...samples.slice(50).map(Math.abs));

test.each([4000, 8000, 11025, 16000, 44100, 44101, 48000, 96000])(
  'keeps the amplitude and phase of a sine sampled at %i Hz',
  (inputRateHz) => {
    const resampler = createResampler({ inputRateHz, outputRateHz: 8000 });

    const output = resampler.resampleChunk(createSine(440, inputRateHz));

    const expected = createSine(440, 8000);
    expect(output.length).toBeGreaterThan(780);
    expect(getSettledPeak(output.map((sample, index) => sample - expected[index]))).toBeLessThan(
      0.01,
    );
  },
);

test('attenuates a tone that would alias by more than 40 dB', () => {
  const resampler = createResampler({ inputRateHz: 48000, outputRateHz: 8000 });

  expect(getSettledPeak(resampler.resampleChunk(createSine(7000, 48000)))).toBeLessThan(0.01);
});

test.each([1, 7, 441])('gives the same output in chunks of %i samples', (chunkLength) => {
  const options = { inputRateHz: 44100, outputRateHz: 8000 };
  const input = createSine(440, 44100);
  const resampler = createResampler(options);
  const output: number[] = [];

  for (let start = 0; start < input.length; start += chunkLength) {
    output.push(...resampler.resampleChunk(input.subarray(start, start + chunkLength)));
  }

  expect(output).toEqual([...createResampler(options).resampleChunk(input)]);
});
