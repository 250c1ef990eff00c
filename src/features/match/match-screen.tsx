import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { SplitLayout } from '../../ui/split-layout';
import { ExerciseScreen } from '../../widgets/exercise/exercise-screen';
import { TargetGraph } from '../../widgets/exercise/target-graph';
import { ToleranceChips } from '../../widgets/exercise/tolerance-chips';
import { NotePicker } from '../../widgets/note-picker';
import { getMatchButtons } from './match-buttons';
import { MatchReadout } from './match-readout';
import { RangeSuggestion } from './range-suggestion';
import { TargetActions } from './target-actions';
import { usePitchMatch } from './use-pitch-match';

export function MatchScreen(): ReactNode {
  const match = usePitchMatch();
  const { session, runner, setup } = match;
  const phase = useStore(runner.store, (state) => state.phase);
  return (
    <ExerciseScreen
      session={session}
      tool="match"
      title="Pitch Match"
      buttons={getMatchButtons(match, phase)}
    >
      <SplitLayout
        summary={
          <>
            <MatchReadout match={match} />
            {phase === 'idle' ? <RangeSuggestion /> : <TargetActions match={match} />}
          </>
        }
      >
        {phase === 'idle' ? (
          <NotePicker midi={setup.targetMidi} onChange={match.selectTarget} />
        ) : (
          <TargetGraph target={setup} isOwnSoundAudible={runner.isOwnSoundAudible} />
        )}
        <ToleranceChips value={setup.toleranceCents} onChange={match.selectTolerance} />
      </SplitLayout>
    </ExerciseScreen>
  );
}
