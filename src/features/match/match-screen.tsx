import Piano from 'lucide-react-native/icons/piano';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../ui/button';
import { SplitLayout } from '../../ui/split-layout';
import { ExerciseScreen } from '../../widgets/exercise/exercise-screen';
import { TargetGraph } from '../../widgets/exercise/target-graph';
import { ToleranceChips } from '../../widgets/exercise/tolerance-chips';
import { NotePicker } from '../../widgets/note-picker';
import { getMatchButtons } from './match-buttons';
import { MatchOctaveOffer } from './match-octave-offer';
import { MatchReadout } from './match-readout';
import { RangeSuggestion } from './range-suggestion';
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
      offers={<MatchOctaveOffer match={match} />}
    >
      <SplitLayout
        summary={
          <>
            <MatchReadout match={match} />
            {phase !== 'idle' && (
              <Button
                variant="text"
                label="Choose another note"
                icon={Piano}
                onPress={match.returnToSetup}
              />
            )}
          </>
        }
      >
        {phase === 'idle' ? (
          <NotePicker midi={setup.targetMidi} onChange={match.selectTarget} />
        ) : (
          <TargetGraph target={setup} isOwnSoundAudible={runner.isOwnSoundAudible} />
        )}
        <ToleranceChips value={setup.toleranceCents} onChange={match.selectTolerance} />
        {phase === 'idle' && <RangeSuggestion />}
      </SplitLayout>
    </ExerciseScreen>
  );
}
