import { StorageFullError } from '../../core/errors/storage-full-error';
import type { FileWriter } from '../../ports/files';
import type { WriterCommand, WriterReply } from './writer-worker.web';

export interface WriterClient {
  openWriter(path: string, options: { shouldTruncate: boolean }): Promise<FileWriter>;
}

/** Starts the worker at once, so that the first take does not depend on the network. */
export function createWriterClient(): WriterClient {
  const replyListeners: ((reply: WriterReply) => void)[] = [];
  let worker: Worker | null = startWorker();

  function startWorker(): Worker {
    const started = new Worker(new URL('./writer-worker.web', window.location.href));
    started.addEventListener('message', ({ data }: MessageEvent<WriterReply>) => {
      replyListeners.shift()?.(data);
    });
    started.addEventListener('error', () => {
      started.terminate();
      worker = null;
      const error = { isStorageFull: false, message: 'The file writer worker failed to load' };
      for (const listener of replyListeners.splice(0)) listener({ error });
    });
    return started;
  }

  async function sendCommand(command: WriterCommand, transfer: Transferable[] = []): Promise<void> {
    const { error } = await new Promise<WriterReply>((resolve) => {
      worker ??= startWorker();
      worker.postMessage(command, transfer);
      replyListeners.push(resolve);
    });
    if (error?.isStorageFull) throw new StorageFullError(command.path);
    if (error) throw new Error(`Cannot ${command.type} ${command.path}: ${error.message}`);
  }

  return {
    async openWriter(path, { shouldTruncate }) {
      await sendCommand({ type: 'open', path, shouldTruncate });
      return {
        write(offset, bytes) {
          const copy = bytes.slice();
          return sendCommand({ type: 'write', path, offset, bytes: copy }, [copy.buffer]);
        },
        close: () => sendCommand({ type: 'close', path }),
      };
    },
  };
}
