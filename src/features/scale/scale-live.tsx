import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { convertSecToFrames } from '../../core/exercises/frame-count';
import {
  SCALE_HOLD_SEC,
  type ScaleCommand,
  type ScaleDraft,
  type ScaleRun,
  type ScaleState,
} from '../../core/exercises/scale';
import type { ExerciseRunner } from '../../live/exercises/exercise-runner';
import { Announcement } from '../../ui/announcement';
import { SplitLayout } from '../../ui/split-layout';
import { useWindowLayout } from '../../ui/use-window-layout';
import { AttemptReadout } from '../../widgets/exercise/attempt-readout';
import { NoteAndRing } from '../../widgets/exercise/note-and-ring';
import { PromptText } from '../../widgets/exercise/prompt-text';
import { TargetGraph } from '../../widgets/exercise/target-graph';
import { ScaleLadder } from './scale-ladder';

const HIT_MESSAGE = 'That’s it!';

export interface ScaleRunnerProps {
  runner: ExerciseRunner<ScaleState, ScaleCommand, ScaleDraft>;
}

/** A note that was hit stays on the screen until the next tone plays. */
function getDisplayedIndex({ notes, toneDelayFrames }: ScaleRun): number {
  return toneDelayFrames > 0 ? notes.length - 1 : notes.length;
}

function Readout({ runner }: ScaleRunnerProps): ReactNode {
  const state = useStore(runner.store);
  if (state.phase !== 'active') return null;
  const { attempt, key, targetMidis, toneDelayFrames } = state.run;
  const index = getDisplayedIndex(state.run);
  const noteProps = {
    caption: `Note ${index + 1} of ${targetMidis.length}`,
    goalSec: SCALE_HOLD_SEC,
    musicalKey: key,
  };
  if (toneDelayFrames === 0) return <AttemptReadout {...noteProps} attempt={attempt} />;
  return (
    <>
      <NoteAndRing
        {...noteProps}
        midi={targetMidis[index]}
        heldFrames={convertSecToFrames(SCALE_HOLD_SEC)}
      />
      <PromptText color="inTune">{HIT_MESSAGE}</PromptText>
    </>
  );
}

export function ScaleLive({ runner }: ScaleRunnerProps): ReactNode {
  const { isLarge } = useWindowLayout();
  const progress = useStore(
    runner.store,
    useShallow((state) => {
      if (state.phase !== 'active') return null;
      const { key, targetMidis, notes, attempt } = state.run;
      const index = getDisplayedIndex(state.run);
      return { key, targetMidis, notes, index, toleranceCents: attempt.toleranceCents };
    }),
  );
  if (progress === null) return null;
  const { key, targetMidis, notes, index, toleranceCents } = progress;
  const summary = (
    <>
      <Readout runner={runner} />
      <Announcement message={index < notes.length ? HIT_MESSAGE : ''} />
      <View style={isLarge && styles.largeLadder}>
        <ScaleLadder
          musicalKey={key}
          targetMidis={targetMidis}
          notes={notes}
          currentIndex={index}
        />
      </View>
    </>
  );
  return (
    <SplitLayout summary={summary}>
      <TargetGraph
        target={{ targetMidi: targetMidis[index], toleranceCents }}
        musicalKey={key}
        isOwnSoundAudible={runner.isOwnSoundAudible}
      />
    </SplitLayout>
  );
}

const styles = StyleSheet.create({ largeLadder: { height: 150 } });
