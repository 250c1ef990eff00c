import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Recording } from '../core/model/recording';
import type { Timeline } from '../core/tracks/timeline';
import type { Playback } from '../live/playback/playback';
import { usePlayback } from '../live/playback/use-playback';
import { useRuntime } from '../live/runtime-context';
import { useQuery, type Query } from '../live/storage/use-query';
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
        return timeline.some(({ rate }) => rate > 0) ? { path: track.fileUri, timeline } : null;
      },
      [files, id, trackId],
    ),
  );
  return state.status === 'ready' ? state.value : null;
}

interface TakeTrackSwitchProps {
  take: Recording;
  /** The take's own playback. */
  playback: Playback;
}

/** Plays a take with the track that it was sung to, or alone. */
export function TakeTrackSwitch({ take, playback }: TakeTrackSwitchProps): ReactNode {
  const accompaniment = useAccompaniment(take);
  const trackPlayback = usePlayback();
  const hasFailed = useStore(trackPlayback.store, ({ status }) => status === 'failed');
  // Off at first, because a take sung over the loudspeaker already holds the track.
  const [isTrackOn, setTrackOn] = useState(false);

  useEffect(() => {
    if (accompaniment === null || !isTrackOn) return undefined;
    void trackPlayback.load(accompaniment.path);
    return synchronizeTrack(playback, trackPlayback, accompaniment.timeline);
  }, [accompaniment, isTrackOn, playback, trackPlayback]);

  if (accompaniment === null) return null;
  if (hasFailed) return <Notice message="The track can't be played, so this take plays alone." />;
  return <ChipGroup label="Playback" options={OPTIONS} value={isTrackOn} onChange={setTrackOn} />;
}
