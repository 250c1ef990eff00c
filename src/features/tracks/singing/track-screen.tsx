import { useLocalSearchParams } from 'expo-router';
import FileMusic from 'lucide-react-native/icons/file-music';
import { useCallback, type ReactNode } from 'react';

import type { Track } from '../../../core/tracks/track';
import { useTable } from '../../../live/storage/use-table';
import { tracksTable } from '../../../storage/tracks';
import { EmptyState } from '../../../ui/empty-state';
import { Spinner } from '../../../ui/spinner';
import { LoadFailureNotice } from '../../../widgets/load-failure-notice';
import { StackScreen } from '../../../widgets/stack-screen';
import { showTrackList } from './show-track-list';
import { SingingScreen } from './singing-screen';

/** Loads the track that the route names. */
export function TrackScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useTable(tracksTable);
  const table = state.status === 'ready' ? state.table : null;
  const track = state.status === 'ready' && state.rows.find((row) => row.id === id);
  const updateTrack = useCallback(
    (changes: Partial<Track>) => table?.updateRow(id, changes),
    [table, id],
  );

  if (track) return <SingingScreen key={id} track={track} onUpdateTrack={updateTrack} />;
  return (
    <StackScreen title="Sing with Track" parentHref="/tracks">
      {state.status === 'loading' && <Spinner label="Loading your track" />}
      {state.status === 'failed' && (
        <LoadFailureNotice subject="This track" onRetry={state.retry} />
      )}
      {state.status === 'ready' && (
        <EmptyState
          icon={FileMusic}
          title="This track is not here"
          message="It may have been deleted."
          action={{ label: 'Choose a track', onPress: showTrackList }}
        />
      )}
    </StackScreen>
  );
}
