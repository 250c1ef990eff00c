import { getAlignmentPath } from '../../core/takes/take-paths';
import { decodeRows, encodeNumbers } from '../../core/tracks/number-file';
import { findPointIndex, type Timeline } from '../../core/tracks/timeline';
import type { Files } from '../../ports/files';
import type { Runtime } from '../runtime';
import type { TrackFollower } from './track-follower';

/** Appends each point as it arises, so a killed app keeps them. Returns a function that stops. */
function writeAlignment(
  files: Files,
  takeId: string,
  { store }: TrackFollower,
  takeStartSec: number,
): () => void {
  const opening = files.openWriter(getAlignmentPath(takeId));
  let fileOffset = 0;

  function appendPoints(points: Timeline): void {
    const bytes = encodeNumbers(
      points.flatMap(({ timeSec, trackSec, rate }) => [timeSec - takeStartSec, trackSec, rate]),
    );
    const offset = fileOffset;
    fileOffset += bytes.length;
    // A storage error also ends the take, and the recorder reports it.
    void Promise.allSettled([opening.then((writer) => writer.write(offset, bytes))]);
  }

  const { timeline } = store.getState();
  appendPoints(timeline.slice(Math.max(0, findPointIndex(timeline, takeStartSec))));
  const unsubscribe = store.subscribe((state) => appendPoints(state.timeline.slice(-1)));
  return () => {
    unsubscribe();
    void Promise.allSettled([opening.then((writer) => writer.close())]);
  };
}

/** Stores the track's timeline beside each take, until the returned function is called. */
export function recordAlignments(
  { services, listening, recorder }: Pick<Runtime, 'services' | 'listening' | 'recorder'>,
  follower: TrackFollower,
): () => void {
  let stopWriting: (() => void) | null = null;
  const unsubscribe = recorder.store.subscribe(({ status, takeId }) => {
    if (status === 'recording' && takeId !== null) {
      const takeStartSec = listening.getTimeSec() - recorder.getElapsedSec();
      stopWriting ??= writeAlignment(services.files, takeId, follower, takeStartSec);
    } else {
      stopWriting?.();
      stopWriting = null;
    }
  });
  return () => {
    unsubscribe();
    stopWriting?.();
  };
}

/** Returns the track's timeline on the take's clock. Rejects if the take has none. */
export async function readAlignment(files: Files, takeId: string): Promise<Timeline> {
  const rows = decodeRows(await files.read(getAlignmentPath(takeId)), 3);
  return rows.map(([timeSec, trackSec, rate]) => ({ timeSec, trackSec, rate }));
}
