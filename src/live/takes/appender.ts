interface AppenderOptions {
  startOffset: number;
  blockBytes: number;
  /** `bytes` is reused once this returns. */
  writeBlock: (offset: number, bytes: Uint8Array) => void;
}

export interface Appender {
  appendBytes(bytes: Uint8Array): void;
  flushBytes(): void;
}

/** Collects small pieces into blocks, so that a file is written a few times a second. */
export function createAppender(options: AppenderOptions): Appender {
  const block = new Uint8Array(options.blockBytes);
  let blockLength = 0;
  let fileOffset = options.startOffset;

  function flushBytes(): void {
    if (blockLength === 0) return;
    options.writeBlock(fileOffset, block.subarray(0, blockLength));
    fileOffset += blockLength;
    blockLength = 0;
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
