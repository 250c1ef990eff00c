import type { Files, FileWriter, ImportOptions } from '../../ports/files';
import { getDirectoryHandle, getFileHandle, removeFile } from './opfs.web';
import { createWriterClient } from './writer-client.web';

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function getFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

async function readBlob(blob: Blob): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function deleteFile(path: string): Promise<void> {
  await removeFile(path).catch(ignoreNotFound);
}

/** Streams the body, because `response.blob()` would first copy all of it. */
async function copyUrl(url: string, writer: FileWriter, options: ImportOptions): Promise<void> {
  const { body, headers } = await fetch(url, { signal: options.signal });
  if (body === null) throw new Error(`Response for ${url} has no body`);
  const byteCount = Number(headers.get('Content-Length'));
  const reader = body.getReader();
  let offset = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    await writer.write(offset, chunk.value);
    offset += chunk.value.length;
    options.signal?.throwIfAborted();
    options.onProgress?.(offset / byteCount);
  }
}

export function createFiles(): Files {
  const writerClient = createWriterClient();
  let persistenceRequest: Promise<boolean> | undefined;

  function openWriter(path: string, options: { shouldTruncate: boolean }): Promise<FileWriter> {
    // Not awaited, and not asked at launch, because Firefox shows a prompt.
    persistenceRequest ??= navigator.storage.persist();
    return writerClient.openWriter(path, options);
  }

  async function replaceFile(
    path: string,
    writeContent: (writer: FileWriter) => Promise<void>,
  ): Promise<void> {
    const writer = await openWriter(path, { shouldTruncate: true });
    try {
      await writeContent(writer);
    } finally {
      await writer.close();
    }
  }

  return {
    openWriter: (path) => openWriter(path, { shouldTruncate: false }),
    write: (path, bytes) => replaceFile(path, (writer) => writer.write(0, bytes)),
    async read(path, range) {
      const file = await getFile(path);
      return readBlob(range ? file.slice(range.offset, range.offset + range.byteCount) : file);
    },
    getSize: (path) => getFile(path).then((file) => file.size, ignoreNotFound),
    async list(directory) {
      const handle = await getDirectoryHandle(directory).catch(ignoreNotFound);
      const paths: string[] = [];
      for await (const name of handle?.keys() ?? []) paths.push(`${directory}/${name}`);
      return paths;
    },
    delete: deleteFile,
    async importFile(sourceUri, path, options = {}) {
      try {
        await replaceFile(path, (writer) => copyUrl(sourceUri, writer, options));
      } catch (error) {
        await deleteFile(path);
        throw error;
      }
    },
    async openUrl(path) {
      const url = URL.createObjectURL(await getFile(path));
      return { url, release: () => URL.revokeObjectURL(url) };
    },
    async getFreeBytes() {
      const { quota, usage = 0 } = await navigator.storage.estimate();
      return quota === undefined ? null : quota - usage;
    },
  };
}
