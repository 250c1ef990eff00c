import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { type LongToneCommand, longToneExercise } from '../../core/exercises/long-tone';
import { useRuntime } from '../../live/runtime-context';
import { useDocument } from '../../live/storage/use-document';
import { longToneSetupDocument } from '../../storage/exercise-setups';
import { longToneResultsTable } from '../../storage/results';
import { Announcement } from '../../ui/announcement';
import { type ExerciseButtons, ExerciseScreen } from '../../widgets/exercise/exercise-screen';
import { useExercise } from '../../widgets/exercise/use-exercise';
import { LongToneLive } from './long-tone-live';
import { LongToneSetup } from './long-tone-setup';
import { LongToneSummary } from './long-tone-summary';

export function LongToneScreen(): ReactNode {
  const { storage } = useRuntime();
  const [{ isAutoLock, targetMidi }] = useDocument(longToneSetupDocument);
  const { session, runner, startExercise, saved } = useExercise({
    exercise: longToneExercise,
    table: longToneResultsTable,
    createStartCommand: (): LongToneCommand => ({
      type: 'start',
      chosenMidi: isAutoLock ? null : targetMidi,
    }),
  });
  const phase = useStore(runner.store, (state) => state.phase);
  const finished = useStore(runner.store, (state) => (state.phase === 'finished' ? state : null));

  function closeSummary(): void {
    runner.dispatchCommand({ type: 'reset' });
  }

  function discardResult(): void {
    if (saved) storage.getMonthlyTable(longToneResultsTable).deleteRow(saved.row);
    closeSummary();
  }

  const buttonsByPhase: Record<typeof phase, ExerciseButtons> = {
    idle: { primary: { label: 'Start', icon: Play, onPress: startExercise } },
    active: {
      primary: {
        label: 'Stop',
        icon: Square,
        variant: 'secondary',
        onPress: session.stopListening,
      },
    },
    // The result was stored when the run ended, so Save only has to keep it.
    finished: {
      secondary: { label: 'Discard', onPress: discardResult },
      primary: { label: 'Save', onPress: closeSummary },
    },
  };

  return (
    <ExerciseScreen
      session={session}
      tool="longtone"
      title="Long Tone"
      buttons={buttonsByPhase[phase]}
      isShowingResult={phase === 'finished'}
    >
      <Announcement
        message={
          finished ? `You held the note for ${finished.result.durationSec.toFixed(1)} seconds` : ''
        }
      />
      {phase === 'idle' && <LongToneSetup />}
      {phase === 'active' && (
        <LongToneLive store={runner.store} isOwnSoundAudible={runner.isOwnSoundAudible} />
      )}
      {finished && (
        <LongToneSummary
          result={finished.result}
          frames={finished.frames}
          previousBestSec={saved?.previousSummary?.longest.durationSec}
        />
      )}
    </ExerciseScreen>
  );
}
