import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import type { Track } from '../../../core/tracks/track';
import { useTable } from '../../../live/storage/use-table';
import { tracksTable } from '../../../storage/tracks';
import { UnavailableItemScreen } from '../../../widgets/unavailable-item-screen';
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
    <UnavailableItemScreen
      itemType="Track"
      tableState={state}
      listHref="/tracks"
      listLabel="Choose a track"
    />
  );
}
