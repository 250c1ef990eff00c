/**
 * Writes through synchronous access handles, which exist only in a worker. The page's own
 * `createWritable` commits nothing until it is closed, so its data would die with the tab.
 */
import { getFileHandle } from './opfs.web';

export type WriterCommand =
  | { type: 'open'; path: string; shouldTruncate: boolean }
  | { type: 'write'; path: string; offset: number; bytes: Uint8Array }
  | { type: 'close'; path: string };

/** Replies are sent in the order of the commands. */
export interface WriterReply {
  error: { isStorageFull: boolean; message: string } | null;
}

/** Declared here because TypeScript's DOM and WebWorker libraries cannot be loaded together. */
interface SyncAccessHandle {
  write(bytes: Uint8Array, options: { at: number }): number;
  truncate(size: number): void;
  flush(): void;
  close(): void;
}

interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<SyncAccessHandle>;
}

const handles = new Map<string, SyncAccessHandle>();

function getOpenHandle(path: string): SyncAccessHandle {
  const handle = handles.get(path);
  if (!handle) throw new Error(`No open writer for ${path}`);
  return handle;
}

async function openFile(path: string, shouldTruncate: boolean): Promise<void> {
  const file = (await getFileHandle(path, { create: true })) as WorkerFileHandle;
  const handle = await file.createSyncAccessHandle();
  handles.set(path, handle);
  if (shouldTruncate) handle.truncate(0);
}

function writeFile(path: string, offset: number, bytes: Uint8Array): void {
  const writtenCount = getOpenHandle(path).write(bytes, { at: offset });
  // A full disk, as opposed to an exceeded quota, shows only in the count.
  if (writtenCount !== bytes.length) {
    throw new DOMException(`Wrote ${writtenCount} of ${bytes.length} bytes`, 'QuotaExceededError');
  }
}

function closeFile(path: string): void {
  const handle = getOpenHandle(path);
  handles.delete(path);
  try {
    handle.flush();
  } finally {
    handle.close();
  }
}

async function runCommand(command: WriterCommand): Promise<WriterReply> {
  try {
    if (command.type === 'open') await openFile(command.path, command.shouldTruncate);
    else if (command.type === 'write') writeFile(command.path, command.offset, command.bytes);
    else closeFile(command.path);
    return { error: null };
  } catch (error) {
    const isStorageFull = error instanceof DOMException && error.name === 'QuotaExceededError';
    return { error: { isStorageFull, message: String(error) } };
  }
}

let queue = Promise.resolve();

self.addEventListener('message', ({ data }: MessageEvent<WriterCommand>) => {
  queue = queue.then(async () => self.postMessage(await runCommand(data)));
});
