export interface AudioDecoder {
  /**
   * Decodes a whole file into memory, resampled to `rateHz`, and returns one array per channel.
   * Rejects if the format has no decoder.
   */
  decodeFile(url: string, rateHz: number): Promise<Float32Array[]>;
}
