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
import { mapSignal } from '../../ui/signals/signal';
import { SplitLayout } from '../../ui/split-layout';
import { useWindowLayout } from '../../ui/use-window-layout';
import { NoteAndRing } from '../../widgets/exercise/note-and-ring';
import { LivePrompt } from '../../widgets/exercise/prompt-text';
import { getAttemptPrompt, type Prompt } from '../../widgets/exercise/prompts';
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

function getHeldFrames(state: ScaleState): number {
  if (state.phase !== 'active') return 0;
  const { attempt, toneDelayFrames } = state.run;
  return toneDelayFrames > 0 ? convertSecToFrames(SCALE_HOLD_SEC) : attempt.inTuneHold.heldFrames;
}

function getPrompt(state: ScaleState): Prompt {
  if (state.phase !== 'active') return { text: '' };
  const { attempt, toneDelayFrames } = state.run;
  return toneDelayFrames > 0 ? { text: HIT_MESSAGE, color: 'inTune' } : getAttemptPrompt(attempt);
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
      <NoteAndRing
        caption={`Note ${index + 1} of ${targetMidis.length}`}
        midi={targetMidis[index]}
        musicalKey={key}
        heldFrames={mapSignal(runner.store, getHeldFrames)}
        goalSec={SCALE_HOLD_SEC}
      />
      <LivePrompt key={index} prompt={mapSignal(runner.store, getPrompt)} />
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
