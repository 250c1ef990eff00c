import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Playback } from '../../../live/playback/playback';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { ProgressBar } from '../../../ui/progress-bar';
import { Spinner } from '../../../ui/spinner';
import { Text } from '../../../ui/text';
import { ReviewGraph } from './review-graph';
import type { SummaryState } from './use-take-summary';

interface PitchPanelProps {
  takeId: string;
  state: SummaryState;
  playback: Playback;
}

/** The take's graph, or the reason why there is none yet. */
export function PitchPanel({ takeId, state, playback }: PitchPanelProps): ReactNode {
  switch (state.status) {
    case 'loading':
      return <Spinner label="Loading the pitch line" />;
    case 'analyzing':
      return (
        <Card style={styles.progress}>
          <Text variant="subheading" align="center">
            Working out your pitch line
          </Text>
          <ProgressBar label="Pitch line progress" fraction={state.progress} />
          <Text color="textMuted" align="center">
            You can listen in the meantime.
          </Text>
        </Card>
      );
    case 'failed':
      return (
        <EmptyState
          icon={CircleAlert}
          title="The pitch line couldn’t be drawn"
          message="Nothing has been deleted. If storage is full, free some space, then try again."
          action={{ label: 'Try again', onPress: state.retry }}
        />
      );
    case 'ready':
      return state.summary.singing === null ? (
        <EmptyState
          icon={MicOff}
          title="No sung notes in this take"
          message="Next time, sing a little closer to the microphone."
        />
      ) : (
        <ReviewGraph takeId={takeId} playback={playback} />
      );
  }
}

const styles = StyleSheet.create({ progress: { flexGrow: 1, justifyContent: 'center' } });
