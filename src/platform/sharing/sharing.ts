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

export function createSharing(): Sharing {
  return {
    async shareFile({ url, fileName, mimeType }) {
      await deleteCopies();
      const directory = getCopyDirectory();
      directory.create();
      // The share sheet shows the name on disk. The copy outlives the sheet because an Android
      // receiver may read it later.
      const copy = new File(directory, fileName);
      await new File(url).copy(copy);
      await shareAsync(copy.uri, { mimeType, dialogTitle: fileName });
    },
    deleteCopies,
  };
}
