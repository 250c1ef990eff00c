import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import {
  SCALE_HOLD_SEC,
  type ScaleCommand,
  type ScaleDraft,
  type ScaleState,
} from '../../core/exercises/scale';
import type { ExerciseRunner } from '../../live/exercises/exercise-runner';
import { SplitLayout } from '../../ui/split-layout';
import { AttemptReadout } from '../../widgets/exercise/attempt-readout';
import { TargetGraph } from '../../widgets/exercise/target-graph';
import { ScaleLadder } from './scale-ladder';
import { useScaleSetup } from './use-scale-setup';

export interface ScaleRunnerProps {
  runner: ExerciseRunner<ScaleState, ScaleCommand, ScaleDraft>;
}

function Readout({ runner }: ScaleRunnerProps): ReactNode {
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

export function ScaleLive({ runner }: ScaleRunnerProps): ReactNode {
  const { key, targetMidis, toleranceCents } = useScaleSetup();
  const notes = useStore(runner.store, (state) =>
    state.phase === 'active' ? state.run.notes : null,
  );
  if (notes === null) return null;
  const summary = (
    <>
      <Readout runner={runner} />
      <View>
        <ScaleLadder
          musicalKey={key}
          targetMidis={targetMidis}
          notes={notes}
          currentIndex={notes.length}
        />
      </View>
    </>
  );
  return (
    <SplitLayout summary={summary}>
      <TargetGraph
        target={{ targetMidi: targetMidis[notes.length], toleranceCents }}
        musicalKey={key}
        isOwnSoundAudible={runner.isOwnSoundAudible}
      />
    </SplitLayout>
  );
}
