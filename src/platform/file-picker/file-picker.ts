import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { FilePicker, PickedFile } from '../../ports/file-picker';

/** A file with no extension has the type `application/octet-stream`. */
const MIME_TYPES = ['audio/*', 'application/ogg', 'application/octet-stream'];

function openPickedFile(uri: string, name: string): PickedFile {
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
}

export function createFilePicker(): FilePicker {
  let isPicking = false;
  return {
    async pickAudioFile() {
      // The picker rejects a second request, such as that of a double tap.
      if (isPicking) return null;
      isPicking = true;
      try {
        // expo-file-system would copy a piped `content://` source as an empty file.
        const { assets } = await getDocumentAsync({ type: MIME_TYPES, copyToCacheDirectory: true });
        return assets?.length ? openPickedFile(assets[0].uri, assets[0].name) : null;
      } finally {
        isPicking = false;
      }
    },
    clearCache() {
      const directory = new Directory(Paths.cache, 'DocumentPicker');
      if (directory.exists) directory.delete();
    },
  };
}
