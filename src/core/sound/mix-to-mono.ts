/** Returns the mean of all channels from `startIndex` up to, but not including, `endIndex`. */
export function mixToMono(
  channels: readonly Float32Array[],
  startIndex: number,
  endIndex: number,
): Float32Array {
  const sampleCount = Math.min(endIndex, channels[0].length) - startIndex;
  const mono = new Float32Array(sampleCount);
  const gain = 1 / channels.length;
  for (const channel of channels) {
    for (let index = 0; index < sampleCount; index++) {
      mono[index] += gain * channel[startIndex + index];
    }
  }
  return mono;
}
