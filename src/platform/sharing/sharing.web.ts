import type { Sharing } from '../../ports/sharing';

/** Returns false if the browser has no share sheet for files, or refuses this one. */
async function openShareSheet(file: File): Promise<boolean> {
  if (!('canShare' in navigator && navigator.canShare({ files: [file] }))) return false;
  try {
    await navigator.share({ files: [file] });
    return true;
  } catch (error) {
    // AbortError is a dismissal. Chromium rejects a file over 50 MB with NotAllowedError.
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

export function createSharing(): Sharing {
  // Kept after the click, because a browser reads it only once the user confirms the download.
  let downloadUrl = '';

  async function deleteCopies(): Promise<void> {
    URL.revokeObjectURL(downloadUrl);
  }

  return {
    async shareFile({ url, fileName, mimeType }) {
      const file = new File([await (await fetch(url)).blob()], fileName, { type: mimeType });
      if (await openShareSheet(file)) return;
      await deleteCopies();
      downloadUrl = URL.createObjectURL(file);
      const link = document.createElement('a');
      link.href = downloadUrl;
      link.download = fileName;
      link.click();
    },
    deleteCopies,
  };
}
