/** Fakes the native module behind expo-file-system, so that the package's own TypeScript runs. */
import { dirname } from 'node:path/posix';
import { Platform } from 'react-native';

import { phoneDisk } from './phone-disk';

const DISK_FULL_MESSAGE = Platform.select({
  ios: 'Error Domain=NSCocoaErrorDomain Code=640 "Impossible d’enregistrer le fichier."',
  default: "Unable to write to a file handle: 'write failed: ENOSPC (No space left on device)'",
});

/** The printable ASCII characters that java.net.URI rejects in a path. */
const ILLEGAL_ANDROID_CHARACTER = /[ "<>[\\\]^`{|}]/;

function getPath(uri: string) {
  if (Platform.OS === 'android' && ILLEGAL_ANDROID_CHARACTER.test(uri)) {
    throw new Error(`Illegal character in path: ${uri}`);
  }
  return decodeURIComponent(new URL(uri).pathname).replace(/\/$/, '');
}

function requireParent(path: string, shouldCreate = false) {
  const parent = dirname(path);
  const isSystemDirectory = dirname(parent) === phoneDisk.containerPath;
  if (shouldCreate) phoneDisk.directories.add(parent);
  if (!isSystemDirectory && !phoneDisk.directories.has(parent))
    throw new Error(`ENOENT: ${parent}`);
}

function writeBytes(path: string, offset: number, bytes: Uint8Array) {
  if (!phoneDisk.files.write(path, offset, bytes)) throw new Error(DISK_FULL_MESSAGE);
}

function openHandle(path: string, mode: string) {
  if (phoneDisk.files.getSize(path) === null) throw new Error(`ENOENT: ${path}`);
  phoneDisk.openHandleCount += 1;
  let isOpen = true;
  return {
    offset: 0,
    readBytes(byteCount: number) {
      const bytes = phoneDisk.files.read(path, this.offset, byteCount);
      this.offset += bytes.length;
      return bytes;
    },
    writeBytes(bytes: Uint8Array) {
      if (!isOpen || mode === 'r') throw new Error(`Handle of ${path} is not writable`);
      writeBytes(path, this.offset, bytes);
      this.offset += bytes.length;
    },
    close() {
      if (isOpen) phoneDisk.openHandleCount -= 1;
      isOpen = false;
    },
  };
}

class FileSystemPath {
  uri: string;
  constructor(uri: string) {
    this.uri = uri;
  }
  get path() {
    return getPath(this.uri);
  }
  validatePath() {
    if (!this.uri.startsWith('file://')) throw new Error(`Not a file URI: ${this.uri}`);
  }
}

class FileSystemFile extends FileSystemPath {
  get exists() {
    return phoneDisk.files.getSize(this.path) !== null;
  }
  get size() {
    return phoneDisk.files.getSize(this.path) ?? 0;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    requireParent(this.path, intermediates);
    if (this.exists && !overwrite) throw new Error(`EEXIST: ${this.path}`);
    phoneDisk.files.delete(this.path);
    if (!phoneDisk.canCreateFiles) throw new Error(DISK_FULL_MESSAGE);
    phoneDisk.files.create(this.path);
  }
  write(bytes: Uint8Array) {
    requireParent(this.path);
    phoneDisk.files.delete(this.path);
    phoneDisk.files.create(this.path);
    writeBytes(this.path, 0, bytes);
  }
  async bytes() {
    return phoneDisk.files.read(this.path);
  }
  open(mode: string) {
    return openHandle(this.path, mode);
  }
  delete() {
    if (!this.exists) throw new Error(`ENOENT: ${this.path}`);
    phoneDisk.files.delete(this.path);
  }
  async copy(destination: FileSystemFile) {
    destination.create();
    writeBytes(destination.path, 0, phoneDisk.files.read(this.path));
  }
  async move(destination: FileSystemFile, { overwrite = false } = {}) {
    requireParent(destination.path);
    if (destination.exists && !overwrite) throw new Error(`EEXIST: ${destination.path}`);
    phoneDisk.files.move(this.path, destination.path);
    this.uri = destination.uri;
  }
}

class FileSystemDirectory extends FileSystemPath {
  get exists() {
    return phoneDisk.directories.has(this.path);
  }
  create({ intermediates = false, idempotent = false } = {}) {
    requireParent(this.path, intermediates);
    if (this.exists && !idempotent) throw new Error(`EEXIST: ${this.path}`);
    phoneDisk.directories.add(this.path);
  }
  delete() {
    if (!phoneDisk.directories.delete(this.path)) throw new Error(`ENOENT: ${this.path}`);
    const paths = phoneDisk.files.getPaths().filter((path) => path.startsWith(`${this.path}/`));
    for (const path of paths) phoneDisk.files.delete(path);
  }
}

export default {
  FileSystemFile,
  FileSystemDirectory,
  get documentDirectory() {
    return `file://${phoneDisk.containerPath}/Documents/`;
  },
  get cacheDirectory() {
    return `file://${phoneDisk.containerPath}/Caches/`;
  },
  get availableDiskSpace() {
    // Android's figure includes a reserve that an app cannot write to.
    return phoneDisk.files.getFreeBytes() + (Platform.OS === 'android' ? 100e6 : 0);
  },
};
