import { useEffect, useState } from 'react';

import type { Exercise } from '../../core/exercises/exercise';
import type { ResultIdentity } from '../../core/model/exercise-results';
import { createExerciseRunner, type ExerciseRunner } from '../../live/exercises/exercise-runner';
import { saveResult } from '../../live/exercises/save-result';
import { useRuntime } from '../../live/runtime-context';
import type { MonthlyTableDefinition } from '../../storage/monthly-table';
import { useVoiceSession, type VoiceSession } from '../voice-tool/use-voice-session';

interface ExerciseOptions<State, Command, Draft, Summary> {
  exercise: Exercise<State, Command, Draft>;
  table: MonthlyTableDefinition<NoInfer<Draft> & ResultIdentity, Summary>;
  /** Called each time a run starts, once the microphone is open. */
  createStartCommand: () => NoInfer<Command>;
}

interface ExerciseControls<State, Command, Draft, Summary> {
  session: VoiceSession;
  runner: ExerciseRunner<State, Command, Draft>;
  /** Opens the microphone if necessary, and starts a run. */
  startExercise: () => void;
  /** The latest result, and the table's summary from just before it was saved. */
  saved: { row: Draft & ResultIdentity; previousSummary: Summary | null } | null;
}

/** Connects an exercise to the screen's microphone session and to its result table. */
export function useExercise<State, Command, Draft, Summary>({
  exercise,
  table,
  createStartCommand,
}: ExerciseOptions<State, Command, Draft, Summary>): ExerciseControls<
  State,
  Command,
  Draft,
  Summary
> {
  const runtime = useRuntime();
  const [saved, setSaved] =
    useState<ExerciseControls<State, Command, Draft, Summary>['saved']>(null);
  const [runner] = useState(() => {
    const newRunner = createExerciseRunner(runtime, exercise);
    // Not an effect: leaving the screen produces a result while its effects are being cleaned up.
    newRunner.subscribeToResults((draft) => {
      const previousSummary = runtime.storage.getSummary(table).get();
      setSaved({ row: saveResult(runtime, table, draft), previousSummary });
    });
    return newRunner;
  });

  function startRun(): void {
    runner.startRun();
    runner.dispatchCommand(createStartCommand());
  }

  const session = useVoiceSession({
    startsAutomatically: false,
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
