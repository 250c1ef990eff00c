import { createSeededRandom } from '../../../dev/seeded-random';
import { createCosineTransform } from './cosine-transform';

test('matches the direct sum of cosines', () => {
  const size = 64;
  const input = Float64Array.from({ length: size / 2 }, createSeededRandom(1));
  const output = new Float64Array(41);

  createCosineTransform(size)(input, output);

  const errors = output.map((actual, n) => {
    const expected = input.reduce((sum, x, k) => sum + x * Math.cos((Math.PI * k * n) / size), 0);
    return Math.abs(actual - expected);
  });
  expect(Math.max(...errors)).toBeLessThan(1e-10);
});
