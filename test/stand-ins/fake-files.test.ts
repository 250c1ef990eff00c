import { FILES_CONTRACT } from '../contracts/files-contract';
import { createFakeFiles } from './fake-files';

test.each(FILES_CONTRACT)('$name', async ({ run, expected }) => {
  const files = createFakeFiles();

  const actual = await run({
    files,
    pickFile(bytes) {
      files.addPickedFile('picked://file', bytes);
      return 'picked://file';
    },
    fillStorage: () => files.disk.setFreeBytes(0),
  });

  expect(actual).toEqual(expected);
});
