export function getRms(samples: Float32Array): number {
  const { length } = samples;
  let energy = 0;
  for (let index = 0; index < length; index++) {
    const sample = samples[index];
    energy += sample * sample;
  }
  return Math.sqrt(energy / length);
}

/** Just below full scale, because resampling rounds a clipped wave's flat top. */
const CLIPPING_LEVEL = 0.98;

export function hasClippedSample(samples: Float32Array): boolean {
  for (let index = 0, length = samples.length; index < length; index++) {
    const sample = samples[index];
    if (sample > CLIPPING_LEVEL || sample < -CLIPPING_LEVEL) return true;
  }
  return false;
}
