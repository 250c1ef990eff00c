import type { SharedFile } from '../../src/ports/sharing';

export function createFakeSharing() {
  const sharedFiles: SharedFile[] = [];
  let nextError: Error | null = null;
  return {
    sharedFiles,
    failNextShare(error = new Error('Injected share failure')) {
      nextError = error;
    },
    async shareFile(file: SharedFile) {
      const error = nextError;
      nextError = null;
      if (error) throw error;
      sharedFiles.push(file);
    },
    deleteCopies: async () => undefined,
  };
}
