import { readdir } from '@dr.pogodin/react-native-fs';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { StorageFullError } from '../../core/errors/storage-full-error';
import type { ByteRange, Files, FileWriter } from '../../ports/files';
import { APP_DIRECTORY_NAME, prepareAppDirectory } from './app-directory';

/** Android reports the errno name; iOS reports the POSIX text or Cocoa error 640. */
const DISK_FULL_MESSAGE = /ENOSPC|No space left|out of space|Code=640/i;

/** iOS may translate its message, so a failure with less than this free also counts as full. */
const NEARLY_FULL_BYTES = 1_000_000;

function getFreeBytes(): number | null {
  // Typed as a number, but nil on iOS when the volume cannot be queried.
  return Paths.availableDiskSpace ?? null;
}

async function runWrite<T>(path: string, write: () => T | Promise<T>): Promise<T> {
  try {
    return await write();
  } catch (error) {
    const isFull =
      DISK_FULL_MESSAGE.test(String(error)) || (getFreeBytes() ?? Infinity) < NEARLY_FULL_BYTES;
    throw isFull ? new StorageFullError(path, { cause: error }) : error;
  }
}

/** Avoids `overwrite`, which deletes the file first: a kill or a full disk could leave none. */
function ensureFile(file: File): void {
  if (!file.exists) file.create({ intermediates: true });
}

function openWriter(file: File, path: string): FileWriter {
  ensureFile(file);
  const handle = file.open(FileMode.ReadWrite);
  return {
    write: (offset, bytes) =>
      runWrite(path, () => {
        handle.offset = offset;
        handle.writeBytes(bytes);
      }),
    close: async () => handle.close(),
  };
}

function readRange(file: File, { offset, byteCount }: ByteRange): Uint8Array<ArrayBuffer> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

export function createFiles(): Files {
  let appDirectoryPath: string | undefined;

  async function getAppDirectory(): Promise<Directory> {
    appDirectoryPath ??= await prepareAppDirectory();
    return new Directory(Paths.document, APP_DIRECTORY_NAME);
  }

  async function getFile(path: string): Promise<File> {
    return new File(await getAppDirectory(), path);
  }

  return {
    openWriter: (path) => runWrite(path, async () => openWriter(await getFile(path), path)),
    write: (path, bytes) =>
      runWrite(path, async () => {
        const file = await getFile(path);
        ensureFile(file);
        file.write(bytes);
      }),
    async read(path, range) {
      const file = await getFile(path);
      return range ? readRange(file, range) : file.bytes();
    },
    async getSize(path) {
      const file = await getFile(path);
      return file.exists ? file.size : null;
    },
    async list(directory) {
      if (!new Directory(await getAppDirectory(), directory).exists) return [];
      // Directory.list blocks the JS thread to build a native object for each entry.
      const names = await readdir(`${appDirectoryPath}/${directory}`);
      return names.map((name) => `${directory}/${name}`);
    },
    delete: async (path) => deleteFile(await getFile(path)),
    importFile: (sourceUri, path, { onProgress, signal } = {}) =>
      runWrite(path, async () => {
        const file = await getFile(path);
        try {
          file.parentDirectory.create({ intermediates: true, idempotent: true });
          await new File(sourceUri).move(file, { overwrite: true });
          if (signal?.aborted) throw new Error(`Import of ${path} was aborted`);
          onProgress?.(1);
        } catch (error) {
          deleteFile(file);
          throw error;
        }
      }),
    async openUrl(path) {
      const file = await getFile(path);
      if (!file.exists) throw new Error(`No such file: ${path}`);
      return { url: file.uri, release: () => undefined };
    },
    getFreeBytes: async () => getFreeBytes(),
  };
}
