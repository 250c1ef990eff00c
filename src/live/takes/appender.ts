import type { FileWriter } from '../../ports/files';

interface AppenderOptions {
  startOffset: number;
  blockBytes: number;
  /** Receives each write as it starts, with the file size that it will reach. */
  onWrite: (write: Promise<void>, endOffset: number) => void;
}

export interface Appender {
  appendBytes(bytes: Uint8Array): void;
  flushBytes(): void;
}

/** Collects small pieces into blocks, so that a file is written a few times a second. */
export function createAppender(writer: FileWriter, options: AppenderOptions): Appender {
  const block = new Uint8Array(options.blockBytes);
  let blockLength = 0;
  let fileOffset = options.startOffset;

  function flushBytes(): void {
    if (blockLength === 0) return;
    const write = writer.write(fileOffset, block.subarray(0, blockLength));
    fileOffset += blockLength;
    blockLength = 0;
    options.onWrite(write, fileOffset);
  }

  function appendBytes(bytes: Uint8Array): void {
    let rest = bytes;
    while (blockLength + rest.length >= block.length) {
      const freeBytes = block.length - blockLength;
      block.set(rest.subarray(0, freeBytes), blockLength);
      blockLength = block.length;
      flushBytes();
      rest = rest.subarray(freeBytes);
    }
    block.set(rest, blockLength);
    blockLength += rest.length;
  }

  return { appendBytes, flushBytes };
}
