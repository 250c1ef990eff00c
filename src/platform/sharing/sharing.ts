import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../../ports/sharing';

function getCopyDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

async function deleteCopies(): Promise<void> {
  const directory = getCopyDirectory();
  if (directory.exists) directory.delete();
}

/** `new File(directory, name)` leaves `[` and `]` unescaped, and Android's URI parser rejects them. */
function getCopyFile(fileName: string): File {
  return new File(`${getCopyDirectory().uri}/${encodeURIComponent(fileName)}`);
}

export function createSharing(): Sharing {
  return {
    async shareFile({ url, fileName, mimeType }) {
      await deleteCopies();
      getCopyDirectory().create();
      // The share sheet shows the name on disk. The copy outlives the sheet because an Android
      // receiver may read it later.
      const copy = getCopyFile(fileName);
      await new File(url).copy(copy);
      await shareAsync(copy.uri, { mimeType, dialogTitle: fileName });
    },
    deleteCopies,
  };
}
