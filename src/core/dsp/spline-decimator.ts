import { ensureCapacity } from './ensure-capacity';
import type { Resampler, ResamplerOptions } from './resampler';

/** Outer tap of the 3-tap filter that flattens the spline's passband. */
const DROOP_COMPENSATION = 0.2;

/** Interval `n` completes output `n - 2`: the spline and the 3-tap filter each delay by one. */
const DELAY_INTERVAL_COUNT = 2;

/**
 * Lowers the rate with a cubic B-spline kernel, at a third of the sinc resampler's cost. The output is
 * accurate only below a quarter of `outputRateHz`, where aliases are at least 38 dB down. Output
 * sample `n` describes the time `n / outputRateHz`. Equal rates pass through unchanged.
 *
 * In the interval between two outputs the kernel is a cubic polynomial of the phase, so the input
 * there reduces to four moments: `momentN = sum(sample * phase ** N)`.
 */
export function createSplineDecimator({ inputRateHz, outputRateHz }: ResamplerOptions): Resampler {
  if (inputRateHz === outputRateHz) return { resampleChunk: (samples) => samples };

  const intervalLength = inputRateHz / outputRateHz;
  let inputBuffer: Float32Array = new Float32Array(0);
  let outputBuffer: Float32Array = new Float32Array(0);
  let inputLength = 0;
  let consumedCount = 0;
  let intervalCount = 0;
  // Partial sums of the next three spline outputs, and the last two complete ones.
  let [sum0, sum1, sum2, last, secondLast] = [0, 0, 0, 0, 0];

  function resampleChunk(samples: Float32Array): Float32Array {
    inputBuffer = ensureCapacity(inputBuffer, inputLength + samples.length);
    outputBuffer = ensureCapacity(outputBuffer, Math.ceil(samples.length / intervalLength) + 1);
    // Hermes reads locals faster than closure variables.
    const input = inputBuffer;
    const output = outputBuffer;
    const phaseStep = 1 / intervalLength;
    const gain = phaseStep / 6;
    const discardCount = Math.max(0, DELAY_INTERVAL_COUNT - intervalCount);
    input.set(samples, inputLength);
    inputLength += samples.length;

    let index = 0;
    let outputLength = 0;
    let end = (intervalCount + 1) * intervalLength - consumedCount;
    while (end <= inputLength) {
      let moment0 = 0;
      let moment1 = 0;
      let moment2 = 0;
      let moment3 = 0;
      for (let phase = 1 - (end - index) * phaseStep; index < end; index++, phase += phaseStep) {
        const sample = input[index];
        const linear = sample * phase;
        const quadratic = linear * phase;
        moment0 += sample;
        moment1 += linear;
        moment2 += quadratic;
        moment3 += quadratic * phase;
      }
      const next = gain * (sum0 + moment0 - 3 * (moment1 - moment2) - moment3);
      sum0 = sum1 + 4 * moment0 - 6 * moment2 + 3 * moment3;
      sum1 = sum2 + moment0 + 3 * (moment1 + moment2 - moment3);
      sum2 = moment3;
      output[outputLength++] = last + DROOP_COMPENSATION * (2 * last - secondLast - next);
      secondLast = last;
      last = next;
      end = (++intervalCount + 1) * intervalLength - consumedCount;
    }

    input.copyWithin(0, index, inputLength);
    inputLength -= index;
    consumedCount += index;
    return output.subarray(discardCount, outputLength);
  }

  return { resampleChunk };
}
