import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../../ports/file-picker';

/** Some systems have no audio MIME type registered for these extensions. */
const FILE_TYPES = ['audio/*', '.mp3', '.m4a', '.aac', '.wav', '.flac', '.ogg', '.opus'];

export function createFilePicker(): FilePicker {
  return {
    async pickAudioFile() {
      // With `base64`, the picker reads the whole file into a string.
      const { assets } = await getDocumentAsync({ type: FILE_TYPES, base64: false });
      if (!assets?.[0]?.file) return null;
      const { uri, name, file } = assets[0];
      return {
        uri,
        name,
        byteCount: file.size,
        read: async ({ offset, byteCount }) =>
          new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
        release: () => URL.revokeObjectURL(uri),
      };
    },
    // A browser reads the user's file in place.
    clearCache: () => undefined,
  };
}
