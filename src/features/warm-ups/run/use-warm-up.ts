import { useEffect } from 'react';

import type { MidiRange } from '../../../core/graph/midi-range';
import { type PlanPart, planProgram } from '../../../core/warm-ups/plan';
import { isRoutine, type Program } from '../../../core/warm-ups/routines';
import {
  type WarmUpCommand,
  warmUpExercise,
  type WarmUpState,
} from '../../../core/warm-ups/warm-up-exercise';
import type { WarmUpDraft } from '../../../core/warm-ups/warm-up-run';
import type { ExerciseRunner } from '../../../live/exercises/exercise-runner';
import { useRuntime } from '../../../live/runtime-context';
import { useDocument } from '../../../live/storage/use-document';
import { warmUpResultsTable } from '../../../storage/results';
import { warmUpSetupDocument } from '../../../storage/warm-ups';
import { useExercise } from '../../../widgets/exercise/use-exercise';
import { useIsStartRequested } from '../../../widgets/exercise/use-is-start-requested';
import type { VoiceSession } from '../../../widgets/voice-tool/use-voice-session';

export type WarmUpRunner = ExerciseRunner<WarmUpState, WarmUpCommand, WarmUpDraft>;

export interface WarmUpControls {
  session: VoiceSession;
  runner: WarmUpRunner;
  /** Empty if the pattern does not fit the range. */
  parts: PlanPart[];
  /** Starts a run, or resumes a paused one. */
  startExercise: () => void;
}

export function useWarmUp(program: Program, range: MidiRange): WarmUpControls {
  const { piano } = useRuntime();
  const [{ notesPerMinute, toleranceCents }, updateSetup] = useDocument(warmUpSetupDocument);
  const parts = planProgram(program, { range, notesPerMinute });
  const isStartRequested = useIsStartRequested();
  useEffect(() => void piano.preloadSamples(), [piano]);

  const { session, runner, startExercise } = useExercise({
    exercise: warmUpExercise,
    table: warmUpResultsTable,
    startsAutomatically: isStartRequested && parts.length > 0,
    isResumable: ({ phase }) => phase === 'paused',
    createStartCommand(): WarmUpCommand {
      if (isRoutine(program)) updateSetup({ routineId: program.id });
      const settings = { name: program.name, notesPerMinute, toleranceCents, parts };
      return { type: 'start-or-resume', settings };
    },
  });

  return { session, runner, parts, startExercise };
}
