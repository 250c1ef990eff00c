/** Returns half of left minus right over the same range as `mixToMono`; nothing for one channel. */
export function mixToSide(
  channels: readonly Float32Array[],
  startIndex: number,
  endIndex: number,
): Float32Array {
  if (channels.length < 2) return new Float32Array(0);
  const [left, right] = channels;
  const side = left.slice(startIndex, endIndex);
  for (let index = 0, length = side.length; index < length; index++) {
    side[index] = (side[index] - right[startIndex + index]) / 2;
  }
  return side;
}
