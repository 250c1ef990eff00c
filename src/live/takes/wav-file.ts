import {
  BYTES_PER_SAMPLE,
  decodePcm16,
  decodeWavRate,
  encodePcm16,
  encodeWavHeader,
  WAV_HEADER_BYTES,
} from '../../core/sound/wav';
import type { Files, FileWriter } from '../../ports/files';
import { createAppender } from './appender';

/** The most sound that is held in memory, and so lost if the process is killed. */
const BLOCK_SEC = 0.5;

/** The usual microphone rate, assumed if a power failure left the header as zeros. */
const FALLBACK_RATE_HZ = 48_000;

const HEADER_RANGE = { offset: 0, byteCount: WAV_HEADER_BYTES };

interface WavFormat {
  rateHz: number;
  sampleCount: number;
}

export interface WavStream {
  pushSamples(samples: Float32Array): void;
  /** Resolves when every write has settled. */
  flushSamples(): Promise<void>;
}

function getSampleCount(fileBytes: number): number {
  return Math.floor((fileBytes - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE);
}

/**
 * Rewrites the header before each block, so every written sample is playable at every moment:
 * a player stops at the end of a file that is shorter than its header says, but ignores any excess.
 */
export function createWavStream(
  writer: FileWriter,
  rateHz: number,
  onError: (error: unknown) => void,
): WavStream {
  let lastWrite: Promise<unknown> = writer.write(0, encodeWavHeader(0, rateHz)).catch(onError);
  const appender = createAppender({
    startOffset: WAV_HEADER_BYTES,
    blockBytes: Math.round(BLOCK_SEC * rateHz) * BYTES_PER_SAMPLE,
    writeBlock(offset, bytes) {
      const header = encodeWavHeader(getSampleCount(offset + bytes.length), rateHz);
      lastWrite = Promise.all([writer.write(0, header), writer.write(offset, bytes)]).catch(
        onError,
      );
    },
  });
  return {
    pushSamples: (samples) => appender.appendBytes(encodePcm16(samples)),
    async flushSamples() {
      appender.flushBytes();
      await lastWrite;
    },
  };
}

/**
 * Takes the length from the file's size, not its header. Returns null only if a read finds no
 * sample: a phone reports a size that it cannot determine as null or 0.
 */
export async function readWavFormat(files: Files, path: string): Promise<WavFormat | null> {
  const byteCount = WAV_HEADER_BYTES + BYTES_PER_SAMPLE;
  const firstBytes = await files.read(path, { offset: 0, byteCount });
  if (firstBytes.length < byteCount) return null;
  const sampleCount = getSampleCount((await files.getSize(path)) ?? 0);
  if (sampleCount <= 0) throw new Error(`Cannot determine the size of ${path}`);
  return { rateHz: decodeWavRate(firstBytes) || FALLBACK_RATE_HZ, sampleCount };
}

export async function repairWavHeader(
  files: Files,
  path: string,
  format: WavFormat,
): Promise<void> {
  const header = encodeWavHeader(format.sampleCount, format.rateHz);
  const storedHeader = await files.read(path, HEADER_RANGE);
  if (header.every((byte, index) => byte === storedHeader[index])) return;
  const writer = await files.openWriter(path);
  try {
    await writer.write(0, header);
  } finally {
    await writer.close();
  }
}

export async function readWavSamples(
  files: Files,
  path: string,
  { startIndex, sampleCount }: { startIndex: number; sampleCount: number },
): Promise<Float32Array> {
  const offset = WAV_HEADER_BYTES + startIndex * BYTES_PER_SAMPLE;
  return decodePcm16(await files.read(path, { offset, byteCount: sampleCount * BYTES_PER_SAMPLE }));
}
