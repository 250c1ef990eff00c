import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  canSkipNote,
  SCALE_HOLD_SEC,
  type ScaleCommand,
  type ScaleDraft,
  type ScaleState,
} from '../../core/exercises/scale';
import type { ExerciseRunner } from '../../live/exercises/exercise-runner';
import { Notice } from '../../ui/notice';
import { SplitLayout } from '../../ui/split-layout';
import { AttemptReadout } from '../../widgets/exercise/attempt-readout';
import { OctaveOffer } from '../../widgets/exercise/octave-offer';
import { TargetGraph } from '../../widgets/exercise/target-graph';
import { ScaleLadder } from './scale-ladder';
import { useScaleSetup } from './use-scale-setup';

interface ScaleLiveProps {
  runner: ExerciseRunner<ScaleState, ScaleCommand, ScaleDraft>;
}

function Readout({ runner }: ScaleLiveProps): ReactNode {
  const state = useStore(runner.store);
  if (state.phase !== 'active') return null;
  const { attempt, key, notes, targetMidis } = state.run;
  return (
    <AttemptReadout
      attempt={attempt}
      caption={`Note ${notes.length + 1} of ${targetMidis.length}`}
      goalSec={SCALE_HOLD_SEC}
      musicalKey={key}
    />
  );
}

export function ScaleLive({ runner }: ScaleLiveProps): ReactNode {
  const { key, targetMidis, toleranceCents, octave, availableOctaves, updateSetup } =
    useScaleSetup();
  const progress = useStore(
    runner.store,
    useShallow((state) => {
      if (state.phase !== 'active') return null;
      const { targetMidi, octaveOffset } = state.run.attempt;
      return { targetMidi, octaveOffset, notes: state.run.notes, canSkip: canSkipNote(state.run) };
    }),
  );
  if (progress === null) return null;
  const { targetMidi, octaveOffset, notes, canSkip } = progress;

  function moveOctave(): void {
    updateSetup({ octave: octave + octaveOffset });
    runner.dispatchCommand({ type: 'move-octave', octaveOffset });
  }

  return (
    <SplitLayout
      summary={
        <>
          <Readout runner={runner} />
          <View>
            <ScaleLadder musicalKey={key} targetMidis={targetMidis} notes={notes} />
          </View>
        </>
      }
    >
      <TargetGraph
        target={{ targetMidi, toleranceCents }}
        musicalKey={key}
        isOwnSoundAudible={runner.isOwnSoundAudible}
      >
        {octaveOffset !== 0 && availableOctaves.includes(octave + octaveOffset) && (
          <OctaveOffer
            targetMidi={targetMidi}
            octaveOffset={octaveOffset}
            musicalKey={key}
            onAccept={moveOctave}
          />
        )}
        {canSkip && (
          <Notice
            message="A tricky one? You can move on."
            action={{
              label: 'Skip',
              icon: SkipForward,
              onPress: () => runner.dispatchCommand({ type: 'skip-note' }),
            }}
          />
        )}
      </TargetGraph>
    </SplitLayout>
  );
}
