import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';

import type { PitchMatchState } from '../../core/exercises/pitch-match';
import { useRuntime } from '../../live/runtime-context';
import { ActionPair } from '../../widgets/exercise/action-pair';
import type { PitchMatch } from './use-pitch-match';

interface MatchButtonsProps {
  match: PitchMatch;
  phase: PitchMatchState['phase'];
}

export function MatchButtons({ match, phase }: MatchButtonsProps): ReactNode {
  const { tonePlayer } = useRuntime();

  if (phase === 'idle') {
    return (
      <ActionPair
        secondary={{
          label: 'Random',
          icon: Shuffle,
          onPress: () => tonePlayer.playTone(match.selectRandomTarget()),
        }}
        primary={{ label: 'Start', icon: Play, onPress: match.startAttempt }}
      />
    );
  }

  function startNextNote(): void {
    match.selectRandomTarget();
    match.startAttempt();
  }

  return (
    <ActionPair
      secondary={
        phase === 'active'
          ? {
              label: 'Hear again',
              icon: Volume2,
              onPress: () => match.runner.dispatchCommand({ type: 'replay-tone' }),
            }
          : { label: 'Try again', icon: RotateCcw, onPress: match.startAttempt }
      }
      primary={{ label: 'Next note', icon: Shuffle, onPress: startNextNote }}
    />
  );
}
