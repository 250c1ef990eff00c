import Piano from 'lucide-react-native/icons/piano';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../ui/button';
import { SplitLayout } from '../../ui/split-layout';
import { TargetGraph } from '../../widgets/exercise/target-graph';
import { ToleranceChips } from '../../widgets/exercise/tolerance-chips';
import { ToneFailureNotice } from '../../widgets/exercise/tone-failure-notice';
import { NotePicker } from '../../widgets/note-picker';
import { VoiceToolScreen } from '../../widgets/voice-tool/voice-tool-screen';
import { MatchButtons } from './match-buttons';
import { MatchOctaveOffer } from './match-octave-offer';
import { MatchReadout } from './match-readout';
import { RangeSuggestion } from './range-suggestion';
import { usePitchMatch } from './use-pitch-match';

export function MatchScreen(): ReactNode {
  const match = usePitchMatch();
  const { session, runner, setup } = match;
  const phase = useStore(runner.store, (state) => state.phase);
  return (
    <VoiceToolScreen
      session={session}
      tool="match"
      title="Pitch Match"
      footer={
        <>
          <MatchOctaveOffer match={match} />
          <MatchButtons match={match} phase={phase} />
        </>
      }
    >
      <ToneFailureNotice />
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
    </VoiceToolScreen>
  );
}
