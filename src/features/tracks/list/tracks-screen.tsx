import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTable } from '../../../live/storage/use-table';
import { tracksTable } from '../../../storage/tracks';
import { Spinner } from '../../../ui/spinner';
import { LoadFailureNotice } from '../../../widgets/load-failure-notice';
import { TakeNotices } from '../../../widgets/recorder/take-notices';
import { StackScreen } from '../../../widgets/stack-screen';
import { ImportControls } from './import-controls';
import { TrackList } from './track-list';

function openTrack(trackId: string): void {
  router.navigate(`/tracks/${trackId}`);
}

export function TracksScreen(): ReactNode {
  const state = useTable(tracksTable);
  const isReady = state.status === 'ready';
  return (
    <StackScreen
      title="Sing with Track"
      isScrollable={isReady && state.rows.length === 0}
      footer={isReady && <ImportControls tracks={state.rows} onOpenTrack={openTrack} />}
    >
      <TakeNotices />
      {state.status === 'loading' && <Spinner label="Loading your tracks" />}
      {state.status === 'failed' && (
        <LoadFailureNotice subject="Your tracks" onRetry={state.retry} />
      )}
      {isReady && (
        <TrackList
          tracks={state.rows}
          onOpenTrack={openTrack}
          onUpdateTrack={state.table.updateRow}
        />
      )}
    </StackScreen>
  );
}
