/** The format of peaks, guide and alignment files: a sequence of little-endian 64-bit floats. */

export function encodeNumbers(numbers: readonly number[]): Uint8Array {
  return new Uint8Array(Float64Array.from(numbers).buffer);
}

/** Returns rows of `columnCount` numbers. A row that a killed process left short is dropped. */
export function decodeRows(bytes: Uint8Array, columnCount: number): number[][] {
  const rowByteCount = columnCount * Float64Array.BYTES_PER_ELEMENT;
  const { buffer } = new Uint8Array(bytes);
  return Array.from({ length: Math.floor(bytes.length / rowByteCount) }, (_, rowIndex) => [
    ...new Float64Array(buffer, rowIndex * rowByteCount, columnCount),
  ]);
}
