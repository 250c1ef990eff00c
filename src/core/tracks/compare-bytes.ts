/** Compares four bytes at a time. Both arrays must start at a multiple of 4 in their buffers. */
export function areBytesEqual(left: Uint8Array, right: Uint8Array): boolean {
  if (left.length !== right.length) return false;
  const wordCount = Math.floor(left.length / Int32Array.BYTES_PER_ELEMENT);
  const leftWords = new Int32Array(left.buffer, left.byteOffset, wordCount);
  const rightWords = new Int32Array(right.buffer, right.byteOffset, wordCount);
  for (let index = 0; index < wordCount; index++) {
    if (leftWords[index] !== rightWords[index]) return false;
  }
  for (let index = leftWords.byteLength; index < left.length; index++) {
    if (left[index] !== right[index]) return false;
  }
  return true;
}
