import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';

import { usePlayback } from '../../live/playback/use-playback';
import { Button } from '../../ui/button';
import { Spinner } from '../../ui/spinner';
import { LoadFailureNotice } from '../../widgets/load-failure-notice';
import { TakePlaybackError } from '../../widgets/recorder/take-play-button';
import { StackScreen } from '../../widgets/stack-screen';
import { TakeList } from './take-list';
import { useTakeActions } from './use-take-actions';
import { useTakes } from './use-takes';

export function RecordingsScreen(): ReactNode {
  const takes = useTakes();
  const playback = usePlayback();
  const { openDialog, feedback } = useTakeActions(playback);
  return (
    <StackScreen
      title="Recordings"
      isScrollable={false}
      footer={
        <Button
          label="Record"
          icon={CircleDot}
          variant="danger"
          onPress={() => router.navigate('/record')}
        />
      }
    >
      <TakePlaybackError playback={playback} />
      {feedback}
      {takes.status === 'loading' && <Spinner label="Loading your takes" />}
      {takes.status === 'failed' && (
        <LoadFailureNotice subject="Your takes" onRetry={takes.retry} />
      )}
      {takes.status === 'ready' && (
        <TakeList takes={takes.rows} playback={playback} openDialog={openDialog} />
      )}
    </StackScreen>
  );
}
