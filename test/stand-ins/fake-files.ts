import { StorageFullError } from '../../src/core/errors/storage-full-error';
import type { Files } from '../../src/ports/files';
import { createMemoryDisk } from './memory-disk';

const URL_PREFIX = 'fake-files://';

type Operation = 'read' | 'write' | 'delete';

/** To relaunch the app, call `kill()` and pass this one's `disk` to a new stand-in. */
export function createFakeFiles(disk = createMemoryDisk()) {
  const pickedFiles = new Map<string, Uint8Array>();
  let shouldFail: (operation: Operation, path: string) => boolean = () => false;
  let remainingMutationCount = Infinity;
  let openUrlCount = 0;
  let openWriterCount = 0;

  /** Applies `action` synchronously, like the phone. After a kill, the promise never settles. */
  async function runOperation<T>(operation: Operation, path: string, action: () => T) {
    if (remainingMutationCount <= 0) return new Promise<never>(() => undefined);
    if (shouldFail(operation, path)) throw new Error(`Injected ${operation} failure: ${path}`);
    if (operation !== 'read') remainingMutationCount -= 1;
    return action();
  }

  function writeBytes(path: string, offset: number, bytes: Uint8Array) {
    if (!disk.write(path, offset, bytes)) throw new StorageFullError(path);
  }

  function replaceFile(path: string, bytes: Uint8Array) {
    disk.delete(path);
    disk.create(path);
    writeBytes(path, 0, bytes);
  }

  const files: Files = {
    openWriter: (path) =>
      runOperation('write', path, () => {
        disk.create(path);
        openWriterCount += 1;
        return {
          write: (offset: number, bytes: Uint8Array) =>
            runOperation('write', path, () => writeBytes(path, offset, bytes)),
          async close() {
            openWriterCount -= 1;
          },
        };
      }),
    write: (path, bytes) => runOperation('write', path, () => replaceFile(path, bytes)),
    read: (path, range) =>
      runOperation('read', path, () => disk.read(path, range?.offset, range?.byteCount)),
    getSize: (path) => runOperation('read', path, () => disk.getSize(path)),
    list: (directory) =>
      runOperation('read', directory, () =>
        disk.getPaths().filter((path) => path.startsWith(`${directory}/`)),
      ),
    delete: (path) => runOperation('delete', path, () => disk.delete(path)),
    importFile: (sourceUri, path, { onProgress, signal } = {}) =>
      runOperation('write', path, () => {
        const bytes = pickedFiles.get(sourceUri);
        if (!bytes) throw new Error(`No picked file at ${sourceUri}`);
        if (signal?.aborted) throw new Error(`Import of ${path} was aborted`);
        if (bytes.length > disk.getFreeBytes()) throw new StorageFullError(path);
        replaceFile(path, bytes);
        onProgress?.(1);
      }),
    openUrl: (path) =>
      runOperation('read', path, () => {
        if (disk.getSize(path) === null) throw new Error(`No such file: ${path}`);
        openUrlCount += 1;
        return { url: URL_PREFIX + path, release: () => void (openUrlCount -= 1) };
      }),
    getFreeBytes: async () => disk.getFreeBytes(),
  };

  return {
    ...files,
    disk,
    /** Makes `sourceUri` importable, as the system picker does. */
    addPickedFile: (sourceUri: string, bytes: Uint8Array) => void pickedFiles.set(sourceUri, bytes),
    readUrl: (url: string) => disk.read(url.slice(URL_PREFIX.length)),
    getOpenUrlCount: () => openUrlCount,
    getOpenWriterCount: () => openWriterCount,
    /** Rejects every call for which `predicate` holds, until it is replaced. */
    failWhen: (predicate: typeof shouldFail) => void (shouldFail = predicate),
    /** Stops the process after `mutationCount` more writes or deletions. */
    kill: (mutationCount = 0) => void (remainingMutationCount = mutationCount),
    isKilled: () => remainingMutationCount <= 0,
  };
}
