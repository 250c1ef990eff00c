export const TRACKS_DIRECTORY = 'tracks';

/** Every file of a track is named `<id>.<extension>`. */
export function getTrackPath(trackId: string, extension: string): string {
  return `${TRACKS_DIRECTORY}/${trackId}.${extension}`;
}

export function parseTrackId(path: string): string {
  return path.slice(TRACKS_DIRECTORY.length + 1).split('.')[0];
}

/** `mid` is the mono mix; `side` is half the difference of the left and right channels. */
export type CopyChannel = 'mid' | 'side';

/** Headerless 16-bit PCM at `TRACK_COPY_RATE_HZ`. The `side` file of a mono track is empty. */
export function getSampleCopyPath(trackId: string, channel: CopyChannel = 'mid'): string {
  return getTrackPath(trackId, channel === 'mid' ? 'pcm' : 'side');
}

export function getPeaksPath(trackId: string): string {
  return getTrackPath(trackId, 'peaks');
}

export function getGuidePath(trackId: string): string {
  return getTrackPath(trackId, 'guide');
}

/** Whether `path` is the file that the user imported, and not one that analysis derived from it. */
export function isImportedFilePath(path: string): boolean {
  const trackId = parseTrackId(path);
  const derivedPaths = [
    getSampleCopyPath(trackId, 'mid'),
    getSampleCopyPath(trackId, 'side'),
    getPeaksPath(trackId),
    getGuidePath(trackId),
  ];
  return !derivedPaths.includes(path);
}
