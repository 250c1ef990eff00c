import type { PickedFile } from '../../src/ports/file-picker';

export function createFakeFilePicker() {
  const queuedFiles: PickedFile[] = [];
  const cachedUris = new Set<string>();
  let fileCount = 0;
  return {
    /** With no file queued, the user cancels. */
    async pickAudioFile() {
      const file = queuedFiles.shift() ?? null;
      if (file) cachedUris.add(file.uri);
      return file;
    },
    clearCache: () => cachedUris.clear(),
    getCachedFileCount: () => cachedUris.size,
    /** Sets the file that the user picks next, and returns its URI for `files.addPickedFile`. */
    queueFile(name: string, bytes: Uint8Array, byteCount = bytes.length) {
      const uri = `picked://${++fileCount}`;
      queuedFiles.push({
        uri,
        name,
        byteCount,
        read: async (range) => bytes.slice(range.offset, range.offset + range.byteCount),
        release: () => void cachedUris.delete(uri),
      });
      return uri;
    },
  };
}
