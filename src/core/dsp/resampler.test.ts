import { createResampler } from './resampler';
import { createSplineDecimator } from './spline-decimator';

function createSine(hz: number, rateHz: number, length = rateHz / 10) {
  return Float32Array.from({ length }, (_, index) => Math.sin((2 * Math.PI * hz * index) / rateHz));
}

const getSettledPeak = (samples: Float32Array) => Math.max(...samples.slice(50).map(Math.abs));

const outputRateHz = 8000;

const measureSineError = (output: Float32Array) =>
  getSettledPeak(
    createSine(440, outputRateHz, 780).map((expected, index) => expected - output[index]),
  );

describe.each([
  ['sinc resampler', createResampler],
  ['spline decimator', createSplineDecimator],
])('%s', (_, create) => {
  const createConverter = (inputRateHz: number) =>
    create({ inputRateHz, outputRateHz }).resampleChunk;

  test.each([8000, 11025, 16000, 44100, 44101, 48000, 96000])(
    'keeps the amplitude and phase of a sine sampled at %i Hz',
    (inputRateHz) => {
      const output = createConverter(inputRateHz)(createSine(440, inputRateHz));

      expect(measureSineError(output)).toBeLessThan(0.015);
    },
  );

  test('attenuates a tone that would alias by more than 40 dB', () => {
    expect(getSettledPeak(createConverter(48000)(createSine(7000, 48000)))).toBeLessThan(0.01);
  });

  test.each([1, 7, 441])('gives the same output in chunks of %i samples', (chunkLength) => {
    const input = createSine(440, 44100);
    const convertChunk = createConverter(44100);
    const output: number[] = [];

    for (let start = 0; start < input.length; start += chunkLength) {
      output.push(...convertChunk(input.subarray(start, start + chunkLength)));
    }

    expect(output).toEqual([...createConverter(44100)(input)]);
  });
});

test('the sinc resampler upsamples without images', () => {
  const { resampleChunk } = createResampler({ inputRateHz: 4000, outputRateHz });

  const output = resampleChunk(createSine(440, 4000));

  expect(measureSineError(output)).toBeLessThan(0.01);
});
