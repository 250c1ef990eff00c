/** Returns `buffer` if it holds `capacity` samples, and otherwise a larger copy. */
export function ensureCapacity(buffer: Float32Array, capacity: number): Float32Array {
  if (buffer.length >= capacity) return buffer;
  const grown = new Float32Array(capacity);
  grown.set(buffer);
  return grown;
}
