import type { AudioContextLike, AudioNodeLike } from './web-audio-types';

/** Samples up to this amplitude pass unchanged. */
export const LIMITER_THRESHOLD = 0.8;
const MAX_OUTPUT_AMPLITUDE = 0.99;
const MAX_INPUT_AMPLITUDE = 2;
/** Odd, so that silence maps to exactly 0. */
const CURVE_LENGTH = 257;

function limitSample(sample: number): number {
  const excess = Math.abs(sample) - LIMITER_THRESHOLD;
  if (excess <= 0) return sample;
  const kneeHeight = MAX_OUTPUT_AMPLITUDE - LIMITER_THRESHOLD;
  return Math.sign(sample) * (LIMITER_THRESHOLD + kneeHeight * Math.tanh(excess / kneeHeight));
}

/**
 * Connects a soft limiter to the destination and returns its input. It is a wave shaper, because
 * react-native-audio-api has no compressor node.
 */
export function connectLimiter(context: AudioContextLike): AudioNodeLike {
  // A wave shaper's curve covers inputs from -1 to 1 only.
  const attenuator = context.createGain();
  attenuator.gain.value = 1 / MAX_INPUT_AMPLITUDE;
  const shaper = context.createWaveShaper();
  shaper.curve = new Float32Array(CURVE_LENGTH).map((_, index) =>
    limitSample(MAX_INPUT_AMPLITUDE * ((2 * index) / (CURVE_LENGTH - 1) - 1)),
  );
  attenuator.connect(shaper);
  shaper.connect(context.destination);
  return attenuator;
}
