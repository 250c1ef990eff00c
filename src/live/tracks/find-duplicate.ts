import { areBytesEqual } from '../../core/tracks/compare-bytes';
import type { Track } from '../../core/tracks/track';
import type { PickedFile } from '../../ports/file-picker';
import type { Files, ImportOptions } from '../../ports/files';
import { runSlicedJob } from '../jobs/sliced-job';

/** Smaller blocks are slow in a browser, where each read is a round trip to another process. */
const BLOCK_BYTE_COUNT = 2 * 2 ** 20;

async function hasSameContent(
  files: Files,
  path: string,
  file: PickedFile,
  options: Required<ImportOptions>,
): Promise<boolean> {
  let isSame = (await files.getSize(path)) === file.byteCount;
  if (!isSame) return false;
  await runSlicedJob({
    ...options,
    stepCount: Math.ceil(file.byteCount / BLOCK_BYTE_COUNT),
    isSinging: () => false,
    async runStep(blockIndex) {
      const range = { offset: blockIndex * BLOCK_BYTE_COUNT, byteCount: BLOCK_BYTE_COUNT };
      isSame &&= areBytesEqual(...(await Promise.all([files.read(path, range), file.read(range)])));
    },
  });
  return isSame;
}

/**
 * Returns the track with the same bytes as `file`. Only tracks of the same size are read, so a new
 * file costs nothing; a hash would read every file in full.
 */
export async function findDuplicate(
  files: Files,
  tracks: readonly Track[],
  file: PickedFile,
  options: Required<ImportOptions>,
): Promise<Track | null> {
  for (const track of tracks) {
    if (await hasSameContent(files, track.fileUri, file, options)) return track;
  }
  return null;
}
