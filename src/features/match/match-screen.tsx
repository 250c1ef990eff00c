import Piano from 'lucide-react-native/icons/piano';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../ui/button';
import { SplitLayout } from '../../ui/split-layout';
import { ToleranceChips } from '../../widgets/exercise/tolerance-chips';
import { ToneFailureNotice } from '../../widgets/exercise/tone-failure-notice';
import { NotePicker } from '../../widgets/note-picker';
import { VoiceToolScreen } from '../../widgets/voice-tool/voice-tool-screen';
import { MatchButtons } from './match-buttons';
import { MatchGraph } from './match-graph';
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
      footer={<MatchButtons match={match} phase={phase} />}
    >
      <ToneFailureNotice />
      <SplitLayout
        summary={
          <>
            <MatchReadout match={match} />
            {phase === 'idle' ? (
              <RangeSuggestion />
            ) : (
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
          <MatchGraph match={match} />
        )}
        <ToleranceChips value={setup.toleranceCents} onChange={match.selectTolerance} />
      </SplitLayout>
    </VoiceToolScreen>
  );
}
