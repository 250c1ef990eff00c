import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { MidiRange } from '../../../core/graph/midi-range';
import { getHitPercent } from '../../../core/model/note-result';
import type { Program } from '../../../core/warm-ups/routines';
import { getRunResult } from '../../../core/warm-ups/warm-up-run';
import { Announcement } from '../../../ui/announcement';
import { SplitLayout } from '../../../ui/split-layout';
import { ExerciseScreen } from '../../../widgets/exercise/exercise-screen';
import { SoundFailureNotice } from '../../../widgets/sound-failure-notice';
import { ProgramOverview } from './program-overview';
import { getRunButtons } from './run-buttons';
import { RunGraph } from './run-graph';
import { RunReadout } from './run-readout';
import { RunSummary } from './run-summary';
import { useWarmUp } from './use-warm-up';

export function RunScreen({ program, range }: { program: Program; range: MidiRange }): ReactNode {
  const controls = useWarmUp(program, range);
  const { session, runner, parts } = controls;
  const phase = useStore(runner.store, (state) => state.phase);
  const finishedRun = useStore(runner.store, (state) =>
    state.phase === 'finished' ? state.run : null,
  );
  const result = finishedRun && getRunResult(finishedRun);
  const outcome = result ? `${getHitPercent(result.notes)}% in tune` : 'Nothing was scored';

  return (
    <ExerciseScreen
      session={session}
      tool="warmup"
      title={program.name}
      parentHref="/warm-ups"
      buttons={getRunButtons(controls, phase)}
      isShowingResult={phase === 'finished'}
    >
      <Announcement message={finishedRun ? `Finished. ${outcome}.` : ''} />
      <SoundFailureNotice />
      {phase === 'idle' && <ProgramOverview program={program} parts={parts} range={range} />}
      {(phase === 'active' || phase === 'paused') && (
        <SplitLayout summary={<RunReadout runner={runner} />}>
          <RunGraph runner={runner} />
        </SplitLayout>
      )}
      {finishedRun && <RunSummary run={finishedRun} />}
    </ExerciseScreen>
  );
}
