const BLOCK_BYTES = 1 << 16;

interface StoredFile {
  blocks: Uint8Array[];
  size: number;
}

/** Calls `visit` for each part of the range that lies within one block. */
function visitBlocks(
  offset: number,
  byteCount: number,
  visit: (blockIndex: number, blockOffset: number, start: number, end: number) => void,
) {
  for (let start = 0; start < byteCount;) {
    const blockOffset = (offset + start) % BLOCK_BYTES;
    const end = Math.min(byteCount, start + BLOCK_BYTES - blockOffset);
    visit(Math.floor((offset + start) / BLOCK_BYTES), blockOffset, start, end);
    start = end;
  }
}

/** Files in memory with a capacity. Backs the `Files` stand-in and the native file system fake. */
export function createMemoryDisk() {
  const files = new Map<string, StoredFile>();
  let freeBytes = 64e9;

  function getFile(path: string) {
    const file = files.get(path);
    if (!file) throw new Error(`No such file: ${path}`);
    return file;
  }

  function deleteFile(path: string) {
    freeBytes += files.get(path)?.size ?? 0;
    files.delete(path);
  }

  return {
    getFreeBytes: () => freeBytes,
    setFreeBytes(byteCount: number) {
      freeBytes = byteCount;
    },
    getPaths: () => [...files.keys()].sort(),
    getSize: (path: string) => files.get(path)?.size ?? null,
    create(path: string) {
      if (!files.has(path)) files.set(path, { blocks: [], size: 0 });
    },
    delete: deleteFile,
    move(sourcePath: string, path: string) {
      const file = getFile(sourcePath);
      files.delete(sourcePath);
      deleteFile(path);
      files.set(path, file);
    },
    /** Writes as much as fits, as a real disk does, and returns whether all of it did. */
    write(path: string, offset: number, bytes: Uint8Array) {
      const file = getFile(path);
      const byteCount = Math.max(0, Math.min(bytes.length, file.size + freeBytes - offset));
      visitBlocks(offset, byteCount, (blockIndex, blockOffset, start, end) => {
        file.blocks[blockIndex] ??= new Uint8Array(BLOCK_BYTES);
        file.blocks[blockIndex].set(bytes.subarray(start, end), blockOffset);
      });
      const addedBytes = byteCount === 0 ? 0 : Math.max(0, offset + byteCount - file.size);
      file.size += addedBytes;
      freeBytes -= addedBytes;
      return byteCount === bytes.length;
    },
    read(path: string, offset = 0, byteCount = Infinity) {
      const file = getFile(path);
      const bytes = new Uint8Array(Math.max(0, Math.min(byteCount, file.size - offset)));
      visitBlocks(offset, bytes.length, (blockIndex, blockOffset, start, end) => {
        const block = file.blocks[blockIndex];
        if (block) bytes.set(block.subarray(blockOffset, blockOffset + end - start), start);
      });
      return bytes;
    },
  };
}
