import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Exercise } from '../../core/exercises/exercise';
import type { ResultIdentity } from '../../core/model/exercise-results';
import { createExerciseRunner, type ExerciseRunner } from '../../live/exercises/exercise-runner';
import { useRuntime } from '../../live/runtime-context';
import type { MonthlyTableDefinition } from '../../storage/monthly-table';
import { useVoiceSession, type VoiceSession } from '../voice-tool/use-voice-session';
import { createResultSaver, type SavedResult } from './result-saver';

interface ExerciseOptions<State, Command, Draft, Summary> {
  exercise: Exercise<State, Command, Draft>;
  table: MonthlyTableDefinition<NoInfer<Draft> & ResultIdentity, Summary>;
  /** Called each time a run starts, once the microphone is open. */
  createStartCommand: () => NoInfer<Command>;
  /** Whether the start command continues the run in `state`, which then keeps its one row. */
  isResumable?: (state: NoInfer<State>) => boolean;
  /** Whether a run starts when the screen gains focus. Defaults to false. */
  startsAutomatically?: boolean;
}

interface ExerciseControls<State, Command, Draft, Summary> {
  session: VoiceSession;
  runner: ExerciseRunner<State, Command, Draft>;
  /** Opens the microphone if necessary, and starts a run. */
  startExercise: () => void;
  /** The latest result. */
  saved: SavedResult<Draft, Summary> | null;
}

/** Connects an exercise to the screen's microphone session and to its result table. */
export function useExercise<State, Command, Draft, Summary>({
  exercise,
  table,
  createStartCommand,
  isResumable,
  startsAutomatically = false,
}: ExerciseOptions<State, Command, Draft, Summary>): ExerciseControls<
  State,
  Command,
  Draft,
  Summary
> {
  const runtime = useRuntime();
  const [saver] = useState(() => createResultSaver<Draft, Summary>(runtime, table));
  const saved = useStore(saver.store);
  const [runner] = useState(() => {
    const newRunner = createExerciseRunner(runtime, exercise);
    // Not an effect: leaving the screen produces a result while its effects are being cleaned up.
    newRunner.subscribeToResults(saver.saveDraft);
    return newRunner;
  });

  function startRun(): void {
    const isResumed = isResumable?.(runner.store.getState());
    runner.startRun();
    runner.dispatchCommand(createStartCommand());
    // After the command, which may save the run that it abandons.
    if (!isResumed) saver.startNewRun();
  }

  const session = useVoiceSession({
    startsAutomatically,
    onOpen: startRun,
    onEnd: runner.stopRun,
  });
  useEffect(() => runner.subscribeToFinish(session.stopListening), [runner, session.stopListening]);

  return {
    session,
    runner,
    startExercise: session.isListening ? startRun : session.startListening,
    saved,
  };
}
