import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { FilePicker } from '../../ports/file-picker';

/** A file with no extension has the type `application/octet-stream`. */
const MIME_TYPES = ['audio/*', 'application/ogg', 'application/octet-stream'];

export function createFilePicker(): FilePicker {
  return {
    async pickAudioFile() {
      // expo-file-system copies a piped `content://` source as an empty file, so the picker copies.
      const { assets } = await getDocumentAsync({ type: MIME_TYPES, copyToCacheDirectory: true });
      if (!assets?.length) return null;
      const { uri, name } = assets[0];
      const file = new File(uri);
      return {
        uri,
        name,
        byteCount: file.size,
        async read({ offset, byteCount }) {
          const handle = file.open();
          try {
            handle.offset = offset;
            return handle.readBytes(Math.max(0, Math.min(byteCount, file.size - offset)));
          } finally {
            handle.close();
          }
        },
        release() {
          if (file.exists) file.delete();
        },
      };
    },
    clearCache() {
      const directory = new Directory(Paths.cache, 'DocumentPicker');
      if (directory.exists) directory.delete();
    },
  };
}
