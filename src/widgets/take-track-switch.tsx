import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Recording } from '../core/model/recording';
import { PEAK_SCALE } from '../core/takes/level-overview';
import type { Timeline } from '../core/tracks/timeline';
import { hasSampleCopy } from '../core/tracks/track';
import { getTrackVolume } from '../core/tracks/track-volume';
import type { Playback } from '../live/playback/playback';
import { usePlayback } from '../live/playback/use-playback';
import { useRuntime } from '../live/runtime-context';
import { useQuery, type Query } from '../live/storage/use-query';
import { readPeaks } from '../live/tracks/sample-copy';
import { synchronizeTrack } from '../live/tracks/synchronize-track';
import { readAlignment } from '../live/tracks/take-alignment';
import { tracksTable } from '../storage/tracks';
import { ChipGroup } from '../ui/chip-group';
import { Notice } from '../ui/notice';

const OPTIONS = [
  { value: false, label: 'Take alone' },
  { value: true, label: 'With track' },
];

interface Accompaniment {
  path: string;
  timeline: Timeline;
  /** Empty if the track has not been decoded. */
  peaks: number[];
}

/** Null if the take has no track, or the track has been deleted or did not play during it. */
function useAccompaniment({ id, trackId }: Recording): Accompaniment | null {
  const { files } = useRuntime().services;
  const state = useQuery(
    useCallback<Query<Accompaniment | null>>(
      async (storage) => {
        const track = trackId && (await storage.loadTable(tracksTable)).getRow(trackId);
        if (!track) return null;
        const timeline = await readAlignment(files, id);
        if (timeline.every(({ rate }) => rate === 0)) return null;
        const peaks = hasSampleCopy(track) ? await readPeaks(files, track.id) : [];
        return { path: track.fileUri, timeline, peaks };
      },
      [files, id, trackId],
    ),
  );
  return state.status === 'ready' ? state.value : null;
}

interface TakeTrackSwitchProps {
  take: Recording;
  /** Undefined until the take has been analyzed. */
  takePeaks?: readonly number[];
  /** The take's own playback. */
  playback: Playback;
}

/** Plays a take with the track that it was sung to, or alone. */
export function TakeTrackSwitch({ take, takePeaks, playback }: TakeTrackSwitchProps): ReactNode {
  const accompaniment = useAccompaniment(take);
  const trackPlayback = usePlayback();
  const hasFailed = useStore(trackPlayback.store, ({ status }) => status === 'failed');
  const isLoaded = useStore(trackPlayback.store, ({ durationSec }) => durationSec > 0);
  // Off at first, because a take sung over the loudspeaker already holds the track.
  const [isTrackOn, setTrackOn] = useState(false);

  useEffect(() => {
    if (accompaniment === null || !isTrackOn) return undefined;
    if (trackPlayback.store.getState().status === 'idle')
      void trackPlayback.load(accompaniment.path);
    return synchronizeTrack(playback, trackPlayback, accompaniment.timeline);
  }, [accompaniment, isTrackOn, playback, trackPlayback]);

  useEffect(() => {
    if (!isLoaded || !accompaniment || !takePeaks) return;
    const takeLevels = takePeaks.map((peak) => peak / PEAK_SCALE);
    trackPlayback.setVolume(getTrackVolume(takeLevels, accompaniment.peaks));
  }, [isLoaded, accompaniment, takePeaks, trackPlayback]);

  if (accompaniment === null) return null;
  if (hasFailed) return <Notice message="The track can't be played, so this take plays alone." />;
  return <ChipGroup label="Playback" options={OPTIONS} value={isTrackOn} onChange={setTrackOn} />;
}
