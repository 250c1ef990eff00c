import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { type ScaleCommand, scaleExercise } from '../../core/exercises/scale';
import { SCALE_NOTE_COUNT } from '../../core/model/exercise-results';
import { scaleResultsTable } from '../../storage/results';
import { Announcement } from '../../ui/announcement';
import { type ExerciseButtons, ExerciseScreen } from '../../widgets/exercise/exercise-screen';
import { useExercise } from '../../widgets/exercise/use-exercise';
import { ScaleLive } from './scale-live';
import { ScaleOffers } from './scale-offers';
import { ScaleSetupForm } from './scale-setup-form';
import { ScaleSummary } from './scale-summary';
import { useScaleSetup } from './use-scale-setup';

export function ScaleScreen(): ReactNode {
  const { key, targetMidis, toleranceCents } = useScaleSetup();
  const { session, runner, startExercise } = useExercise({
    exercise: scaleExercise,
    table: scaleResultsTable,
    createStartCommand: (): ScaleCommand => ({ type: 'start', key, targetMidis, toleranceCents }),
    isResumable: (state) => state.phase === 'stopped',
  });
  const { store, dispatchCommand } = runner;
  const phase = useStore(store, (state) => state.phase);
  const ended = useStore(store, (state) => ('result' in state ? state : null));

  const newScaleButton = { label: 'New scale', onPress: () => dispatchCommand({ type: 'reset' }) };
  const buttonsByPhase: Record<typeof phase, ExerciseButtons> = {
    idle: { primary: { label: 'Start', icon: Play, onPress: startExercise } },
    active: {
      secondary: {
        label: 'Hear again',
        icon: Volume2,
        onPress: () => dispatchCommand({ type: 'replay-tone' }),
      },
      primary: {
        label: 'Stop',
        icon: Square,
        variant: 'secondary',
        onPress: session.stopListening,
      },
    },
    stopped: {
      secondary: newScaleButton,
      primary: { label: 'Continue', icon: Play, onPress: startExercise },
    },
    finished: {
      secondary: newScaleButton,
      primary: { label: 'Sing again', icon: RotateCcw, onPress: startExercise },
    },
  };

  return (
    <ExerciseScreen
      session={session}
      tool="scale"
      title="Scale"
      buttons={buttonsByPhase[phase]}
      isShowingResult={ended !== null}
      offers={<ScaleOffers runner={runner} />}
    >
      <Announcement
        message={ended ? `${ended.result.notesHit} of ${SCALE_NOTE_COUNT} notes in tune` : ''}
      />
      {phase === 'idle' && <ScaleSetupForm />}
      {phase === 'active' && <ScaleLive runner={runner} />}
      {ended && <ScaleSummary scale={ended} />}
    </ExerciseScreen>
  );
}
