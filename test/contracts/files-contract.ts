import type { Files } from '../../src/ports/files';

interface FilesContractContext {
  files: Files;
  /** Returns a URI for `bytes`, as the system file picker does. */
  pickFile(bytes: Uint8Array<ArrayBuffer>): string;
  /** Leaves less than a megabyte free. */
  fillStorage(): void | Promise<void>;
}

interface FilesContractCase {
  name: string;
  run(context: FilesContractContext): Promise<unknown>;
  expected: unknown;
}

const PATH = 'contract/a.bin';

async function readValues(files: Files, offset?: number, byteCount = 0) {
  return [...(await files.read(PATH, offset === undefined ? undefined : { offset, byteCount }))];
}

function getOutcome(promise: Promise<unknown>) {
  return promise.then(
    () => 'resolved',
    (error) => (error.name === 'StorageFullError' ? 'storage-full' : 'rejected'),
  );
}

/** Plain data without a test framework, because the browser adapter runs it inside a page. */
export const FILES_CONTRACT: FilesContractCase[] = [
  {
    name: 'write replaces a longer file',
    async run({ files }) {
      await files.write(PATH, Uint8Array.of(1, 2, 3));
      await files.write(PATH, Uint8Array.of(4));
      return readValues(files);
    },
    expected: [4],
  },
  {
    name: 'read cuts a range at the end of the file',
    async run({ files }) {
      await files.write(PATH, Uint8Array.of(1, 2, 3, 4));
      return Promise.all([1, 3, 9].map((offset) => readValues(files, offset, 2)));
    },
    expected: [[2, 3], [4], []],
  },
  {
    name: 'a writer keeps existing content',
    async run({ files }) {
      await files.write(PATH, Uint8Array.of(1, 2, 3));
      const writer = await files.openWriter(PATH);
      await writer.write(1, Uint8Array.of(9));
      await writer.close();
      return readValues(files);
    },
    expected: [1, 9, 3],
  },
  {
    name: 'a writer applies unawaited writes of a reused buffer in order',
    async run({ files }) {
      const writer = await files.openWriter(PATH);
      const buffer = new Uint8Array(4).subarray(1, 3);
      const writes = [0, 1, 2].map((offset) => writer.write(offset, buffer.fill(offset + 1)));
      await Promise.all([...writes, writer.close()]);
      return readValues(files);
    },
    expected: [1, 2, 3, 3],
  },
  {
    name: 'getSize tells an empty file from a missing one',
    async run({ files }) {
      await files.write(PATH, new Uint8Array(0));
      return [await files.getSize(PATH), await files.getSize('contract/missing.bin')];
    },
    expected: [0, null],
  },
  {
    name: 'list returns the paths of one directory',
    async run({ files }) {
      for (const path of [PATH, 'contract/b.bin', 'contract-2/c.bin']) {
        await files.write(path, Uint8Array.of(1));
      }
      return [(await files.list('contract')).sort(), await files.list('missing')];
    },
    expected: [[PATH, 'contract/b.bin'], []],
  },
  {
    name: 'delete is idempotent',
    async run({ files }) {
      await files.delete(PATH);
      await files.write(PATH, Uint8Array.of(1));
      await files.delete(PATH);
      await files.delete(PATH);
      return files.list('contract');
    },
    expected: [],
  },
  {
    name: 'read and openUrl reject for a missing file',
    run: ({ files }) => Promise.all([files.read(PATH), files.openUrl(PATH)].map(getOutcome)),
    expected: ['rejected', 'rejected'],
  },
  {
    name: 'importFile stores the picked file and reports completion',
    async run({ files, pickFile }) {
      let progress = 0;
      const onProgress = (fraction: number) => (progress = fraction);
      await files.importFile(pickFile(Uint8Array.of(7, 8)), PATH, { onProgress });
      return { progress, values: await readValues(files) };
    },
    expected: { progress: 1, values: [7, 8] },
  },
  {
    name: 'an aborted import leaves no file',
    async run({ files, pickFile }) {
      const controller = new AbortController();
      controller.abort();
      const importing = files.importFile(pickFile(Uint8Array.of(7)), PATH, controller);
      return [await getOutcome(importing), await files.list('contract')];
    },
    expected: ['rejected', []],
  },
  {
    name: 'a write to full storage rejects with StorageFullError',
    async run({ files, fillStorage }) {
      await fillStorage();
      return getOutcome(files.write(PATH, new Uint8Array(5_000_000)));
    },
    expected: 'storage-full',
  },
];
