import { useLocalSearchParams } from 'expo-router';
import { useLayoutEffect } from 'react';

import {
  type PitchMatchCommand,
  type PitchMatchDraft,
  pitchMatchExercise,
  type PitchMatchState,
} from '../../core/exercises/pitch-match';
import { DEFAULT_RANGE, parseTarget, pickRandomTarget } from '../../core/exercises/target-notes';
import type { ToleranceCents } from '../../core/model/exercise-setups';
import type { ExerciseRunner } from '../../live/exercises/exercise-runner';
import { useRuntime } from '../../live/runtime-context';
import { useDocument } from '../../live/storage/use-document';
import { pitchMatchSetupDocument } from '../../storage/exercise-setups';
import { pitchMatchResultsTable } from '../../storage/results';
import { useExercise } from '../../widgets/exercise/use-exercise';
import { useIsStartRequested } from '../../widgets/exercise/use-is-start-requested';
import { useSavedRange } from '../../widgets/exercise/use-saved-range';
import type { VoiceSession } from '../../widgets/voice-tool/use-voice-session';

export interface PitchMatch {
  session: VoiceSession;
  runner: ExerciseRunner<PitchMatchState, PitchMatchCommand, PitchMatchDraft>;
  setup: { targetMidi: number; toleranceCents: ToleranceCents };
  startAttempt: () => void;
  selectTarget: (targetMidi: number) => void;
  previewRandomTarget: () => void;
  startRandomTarget: () => void;
  replayTone: () => void;
  selectTolerance: (toleranceCents: ToleranceCents) => void;
  /** Starts again on `targetMidi`, without counting the attempt in progress. */
  moveTarget: (targetMidi: number) => void;
  returnToSetup: () => void;
}

export function usePitchMatch(): PitchMatch {
  const { storage, tonePlayer } = useRuntime();
  const [setup, updateSetup] = useDocument(pitchMatchSetupDocument);
  const range = useSavedRange() ?? DEFAULT_RANGE;
  const { session, runner, startExercise } = useExercise({
    exercise: pitchMatchExercise,
    table: pitchMatchResultsTable,
    startsAutomatically: useIsStartRequested(),
    // `setup` is stale when one tap both changes the target and starts.
    createStartCommand: (): PitchMatchCommand => ({
      type: 'start',
      ...storage.getDocument(pitchMatchSetupDocument).get(),
    }),
  });

  const linkedMidi = parseTarget(useLocalSearchParams<{ note?: string }>().note);
  useLayoutEffect(() => {
    if (linkedMidi !== null) updateSetup({ targetMidi: linkedMidi });
  }, [linkedMidi, updateSetup]);

  function selectRandomTarget(): number {
    const targetMidi = pickRandomTarget(range, setup.targetMidi, Math.random());
    updateSetup({ targetMidi });
    return targetMidi;
  }

  return {
    session,
    runner,
    setup,
    startAttempt: startExercise,
    selectTarget: (targetMidi) => updateSetup({ targetMidi }),
    previewRandomTarget: () => tonePlayer.playTone(selectRandomTarget()),
    startRandomTarget() {
      selectRandomTarget();
      startExercise();
    },
    replayTone: () => runner.dispatchCommand({ type: 'replay-tone' }),
    selectTolerance(toleranceCents) {
      updateSetup({ toleranceCents });
      if (toleranceCents !== setup.toleranceCents)
        runner.dispatchCommand({ type: 'set-tolerance', toleranceCents });
    },
    moveTarget(targetMidi) {
      updateSetup({ targetMidi });
      if (session.isListening) runner.dispatchCommand({ type: 'reset' });
      startExercise();
    },
    returnToSetup() {
      session.stopListening();
      runner.dispatchCommand({ type: 'reset' });
    },
  };
}
