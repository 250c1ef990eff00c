import { createSeededRandom } from '../../../dev/seeded-random';
import { createRealFft } from './real-fft';

const SIZES = [8, 16, 256, 512];

function transformNoise(size: number) {
  const samples = Float64Array.from({ length: size }, createSeededRandom(size));
  const real = new Float64Array(size / 2 + 1);
  const imaginary = new Float64Array(size / 2 + 1);
  createRealFft(size).transformForward(samples, real, imaginary);
  return { samples, real, imaginary };
}

test.each(SIZES)('matches the direct Fourier transform at size %i', (size) => {
  const { samples, real, imaginary } = transformNoise(size);
  const correlateWith = (basis: (angle: number) => number, bin: number) =>
    samples.reduce((sum, sample, n) => sum + sample * basis((-2 * Math.PI * bin * n) / size), 0);

  const errors = real.map((_, bin) =>
    Math.hypot(
      real[bin] - correlateWith(Math.cos, bin),
      imaginary[bin] - correlateWith(Math.sin, bin),
    ),
  );

  expect(Math.max(...errors)).toBeLessThan(1e-9);
});

test.each(SIZES)('the inverse restores the samples at size %i', (size) => {
  const { samples, real, imaginary } = transformNoise(size);
  const restored = new Float64Array(size);

  createRealFft(size).transformInverse(real, imaginary, restored);

  const errors = restored.map((sample, index) => Math.abs(sample - samples[index]));
  expect(Math.max(...errors)).toBeLessThan(1e-12);
});

test('rejects a size that is not a power of two', () => {
  expect(() => createRealFft(100)).toThrow('size must be a power of two of at least 8, got 100');
});
