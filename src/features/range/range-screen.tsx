import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import {
  isSearching,
  type RangeCheckCommand,
  rangeCheckExercise,
} from '../../core/exercises/range-check';
import { rangeResultsTable } from '../../storage/results';
import { EmptyState } from '../../ui/empty-state';
import { SplitLayout } from '../../ui/split-layout';
import { Text } from '../../ui/text';
import { type ExerciseButtons, ExerciseScreen } from '../../widgets/exercise/exercise-screen';
import { useExercise } from '../../widgets/exercise/use-exercise';
import { LivePitchGraph } from '../../widgets/live-pitch-graph';
import { navigateBack } from '../../widgets/stack-screen';
import { RangeAnnouncement } from './range-announcement';
import { RangeReadout } from './range-readout';
import { RangeSummary } from './range-summary';
import { REJECTION_TITLE } from './step-texts';

export function RangeScreen(): ReactNode {
  const { session, runner, startExercise, saved } = useExercise({
    exercise: rangeCheckExercise,
    table: rangeResultsTable,
    createStartCommand: (): RangeCheckCommand => ({ type: 'start' }),
    isResumable: (state) => state.phase === 'high',
  });
  const { store, dispatchCommand } = runner;
  const phase = useStore(store, (state) => state.phase);
  const hasNote = useStore(store, (state) => isSearching(state) && state.furthestNote !== null);
  const hasProgress = hasNote || phase === 'high';
  const startLabel = hasProgress ? 'Continue' : 'Start';
  const hasEnded = phase === 'finished' || phase === 'rejected';

  function retryCheck(): void {
    dispatchCommand({ type: 'retry' });
    startExercise();
  }

  function getButtons(): ExerciseButtons {
    const retry = { label: 'Retry', onPress: retryCheck };
    if (phase === 'rejected') return { primary: retry };
    if (phase === 'finished')
      return { secondary: retry, primary: { label: 'Done', onPress: () => navigateBack() } };
    if (!session.isListening) {
      return { primary: { label: startLabel, icon: Play, onPress: startExercise } };
    }
    return {
      secondary: { ...retry, isDisabled: !hasProgress },
      primary: {
        label: 'Next',
        isDisabled: !hasNote,
        onPress: () => dispatchCommand({ type: 'next-step' }),
      },
    };
  }

  return (
    <ExerciseScreen
      session={session}
      tool="range"
      title="Range Check"
      buttons={getButtons()}
      isShowingResult={hasEnded}
    >
      {(session.isListening || hasEnded) && <RangeAnnouncement store={store} />}
      {!hasEnded && (
        <SplitLayout
          summary={
            <RangeReadout store={store} startLabel={session.isListening ? null : startLabel} />
          }
        >
          <LivePitchGraph />
          <Text variant="caption" color="textMuted" align="center">
            Never strain. If a note feels tight or scratchy, stop there.
          </Text>
        </SplitLayout>
      )}
      {phase === 'rejected' && (
        <EmptyState
          icon={ArrowUpDown}
          title={REJECTION_TITLE}
          message="Nothing was saved. Tap Retry, and sing the low note first."
        />
      )}
      {phase === 'finished' && saved && (
        <RangeSummary result={saved.row} previousResult={saved.previousSummary?.latest} />
      )}
    </ExerciseScreen>
  );
}
