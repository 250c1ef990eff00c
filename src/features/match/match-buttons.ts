import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Volume2 from 'lucide-react-native/icons/volume-2';

import type { PitchMatchState } from '../../core/exercises/pitch-match';
import type { ExerciseButtons } from '../../widgets/exercise/exercise-screen';
import type { PitchMatch } from './use-pitch-match';

export function getMatchButtons(
  match: PitchMatch,
  phase: PitchMatchState['phase'],
): ExerciseButtons {
  if (phase === 'idle') {
    return {
      secondary: { label: 'Random', icon: Shuffle, onPress: match.previewRandomTarget },
      primary: { label: 'Start', icon: Play, onPress: match.startAttempt },
    };
  }
  return {
    secondary:
      phase === 'active'
        ? { label: 'Hear again', icon: Volume2, onPress: match.replayTone }
        : { label: 'Try again', icon: RotateCcw, onPress: match.startAttempt },
    primary: { label: 'Next note', icon: Shuffle, onPress: match.startRandomTarget },
  };
}
