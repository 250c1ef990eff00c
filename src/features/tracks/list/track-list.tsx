import Headphones from 'lucide-react-native/icons/headphones';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Track } from '../../../core/tracks/track';
import { useRuntime } from '../../../live/runtime-context';
import { EmptyState } from '../../../ui/empty-state';
import { Notice } from '../../../ui/notice';
import { SPACING } from '../../../ui/theme';
import { TrackRow } from './track-row';

interface TrackListProps {
  tracks: readonly Track[];
  onOpenTrack: (trackId: string) => void;
  onUpdateTrack: (trackId: string, changes: Partial<Track>) => void;
}

export function TrackList({ tracks, onOpenTrack, onUpdateTrack }: TrackListProps): ReactNode {
  const { trackLibrary } = useRuntime();
  const [hasDeleteFailed, setDeleteFailed] = useState(false);
  const recentTracks = useMemo(
    () => [...tracks].sort((left, right) => Date.parse(right.openedAt) - Date.parse(left.openedAt)),
    [tracks],
  );

  function deleteTrack(trackId: string): void {
    setDeleteFailed(false);
    trackLibrary.deleteTrack(trackId).catch(() => setDeleteFailed(true));
  }

  if (tracks.length === 0) {
    return (
      <EmptyState
        icon={Headphones}
        title="Add your first track"
        message="Choose a song or a rehearsal part from this device. Loop the hard bar, slow it down, and see your pitch as you sing."
      />
    );
  }
  return (
    <>
      {hasDeleteFailed && (
        <Notice severity="error" message="The track could not be deleted. Please try again." />
      )}
      <FlatList
        data={recentTracks}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        renderItem={({ item: track }) => (
          <TrackRow
            track={track}
            onOpen={() => onOpenTrack(track.id)}
            onRename={(displayName) => onUpdateTrack(track.id, { displayName })}
            onDelete={() => deleteTrack(track.id)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm } });
