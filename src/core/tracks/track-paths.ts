export const TRACKS_DIRECTORY = 'tracks';

/** Every file of a track is named `<id>.<extension>`. */
export function getTrackPath(trackId: string, extension: string): string {
  return `${TRACKS_DIRECTORY}/${trackId}.${extension}`;
}

export function parseTrackId(path: string): string {
  return path.slice(TRACKS_DIRECTORY.length + 1).split('.')[0];
}

/** Headerless mono 16-bit PCM at `TRACK_COPY_RATE_HZ`. */
export function getSampleCopyPath(trackId: string): string {
  return getTrackPath(trackId, 'pcm');
}

export function getPeaksPath(trackId: string): string {
  return getTrackPath(trackId, 'peaks');
}

export function getGuidePath(trackId: string): string {
  return getTrackPath(trackId, 'guide');
}
