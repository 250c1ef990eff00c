import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILES_CONTRACT } from '../../../test/contracts/files-contract';
import { phoneDisk, resetPhoneDisk } from '../../../test/native/phone-disk';
import { createSharing } from '../sharing/sharing';
import { createFiles } from './files';

jest.mock('../../../node_modules/expo-file-system/src/ExpoFileSystem', () =>
  jest.requireActual('../../../test/native/expo-file-system'),
);
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/native/react-native-fs'),
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(resetPhoneDisk);

function pickFile(bytes: Uint8Array) {
  const file = new File(Paths.cache, 'picked #1 100%.mp3');
  file.write(bytes);
  return file.uri;
}

test.each(FILES_CONTRACT)('$name', async ({ run, expected }) => {
  const fillStorage = () => phoneDisk.files.setFreeBytes(0);

  expect(await run({ files: createFiles(), pickFile, fillStorage })).toEqual(expected);
  expect(phoneDisk.openHandleCount).toBe(0);
});

test('files are stored under a directory that is excluded from backup', async () => {
  await createFiles().write('takes/a.wav', Uint8Array.of(1));

  const [excludedDirectory] = phoneDisk.directoriesExcludedFromBackup;
  expect(phoneDisk.files.getPaths()).toEqual([`${excludedDirectory}/takes/a.wav`]);
});

describe('sharing', () => {
  async function shareAs(fileName: string) {
    const files = createFiles();
    await files.write('takes/a.wav', Uint8Array.of(1, 2));
    const { url } = await files.openUrl('takes/a.wav');
    await createSharing().shareFile({ url, fileName, mimeType: 'audio/wav' });
    return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
  }

  test.each(['Étude.wav', 'Take #1 at 100%.wav', '🎤 שיר.wav', 'Aria [live] {2} ^.wav'])(
    'the share sheet receives a copy named %s',
    async (fileName) => {
      const copy = await shareAs(fileName);

      expect(copy.name).toBe(fileName);
      expect([...(await copy.bytes())]).toEqual([1, 2]);
    },
  );

  test('the next share removes the previous copy', async () => {
    const firstCopy = await shareAs('First.wav');
    await shareAs('Second.wav');

    expect(firstCopy.exists).toBe(false);
  });
});
