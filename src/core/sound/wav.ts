/** Mono 16-bit PCM with the canonical 44-byte header: the format of every take. */

export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = 2;

const FULL_SCALE = 32_767;
const RATE_OFFSET = 24;

export function encodeWavHeader(sampleCount: number, rateHz: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const dataBytes = sampleCount * BYTES_PER_SAMPLE;
  const setText = (offset: number, text: string): void =>
    header.set(
      [...text].map((character) => character.charCodeAt(0)),
      offset,
    );

  setText(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  setText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(RATE_OFFSET, rateHz, true);
  view.setUint32(28, rateHz * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  setText(36, 'data');
  view.setUint32(40, dataBytes, true);
  return header;
}

/** Reads the sample rate from a header that `encodeWavHeader` wrote. */
export function decodeWavRate(header: Uint8Array): number {
  return new DataView(header.buffer, header.byteOffset).getUint32(RATE_OFFSET, true);
}

/** Clips to -1..1. Typed arrays are little-endian, like WAV, on every supported processor. */
export function encodePcm16(samples: Float32Array): Uint8Array {
  const sampleCount = samples.length;
  const pcm = new Int16Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    // No Math calls: on Hermes each one costs more than the rest of the loop.
    const value = samples[index] * FULL_SCALE;
    if (value >= 0) pcm[index] = value < FULL_SCALE ? value + 0.5 : FULL_SCALE;
    else pcm[index] = value < -FULL_SCALE ? -FULL_SCALE : value - 0.5;
  }
  return new Uint8Array(pcm.buffer);
}

/** `bytes` must start at an even offset of its buffer. A trailing odd byte is ignored. */
export function decodePcm16(bytes: Uint8Array): Float32Array<ArrayBuffer> {
  const sampleCount = Math.floor(bytes.length / BYTES_PER_SAMPLE);
  const pcm = new Int16Array(bytes.buffer, bytes.byteOffset, sampleCount);
  const samples = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) samples[index] = pcm[index] / FULL_SCALE;
  return samples;
}

export function encodeWav(samples: Float32Array, rateHz: number): Uint8Array {
  const bytes = new Uint8Array(WAV_HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
  bytes.set(encodeWavHeader(samples.length, rateHz));
  bytes.set(encodePcm16(samples), WAV_HEADER_BYTES);
  return bytes;
}
