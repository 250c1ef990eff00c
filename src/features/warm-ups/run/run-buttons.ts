import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';

import type { WarmUpState } from '../../../core/warm-ups/warm-up-exercise';
import type { Action } from '../../../ui/button';
import type { ExerciseButtons } from '../../../widgets/exercise/exercise-screen';
import { navigateBack } from '../../../widgets/stack-screen';
import type { WarmUpControls } from './use-warm-up';

export function getRunButtons(
  { session, runner: { dispatchCommand }, parts, startExercise }: WarmUpControls,
  phase: WarmUpState['phase'],
): ExerciseButtons {
  const finishAction: Action = {
    label: 'Finish',
    icon: Square,
    onPress: () => dispatchCommand({ type: 'finish' }),
  };
  const skipAction: Action = {
    label: 'Skip',
    icon: SkipForward,
    onPress: () => dispatchCommand({ type: 'skip-part' }),
  };
  switch (phase) {
    case 'idle': {
      const isDisabled = parts.length === 0;
      return { primary: { label: 'Start', icon: Play, isDisabled, onPress: startExercise } };
    }
    case 'active':
      return {
        secondary: parts.length > 1 ? skipAction : finishAction,
        primary: { label: 'Pause', icon: Pause, onPress: session.stopListening },
      };
    case 'paused':
      return {
        secondary: finishAction,
        primary: { label: 'Continue', icon: Play, onPress: startExercise },
      };
    case 'finished':
      return {
        secondary: {
          label: 'Sing again',
          icon: RotateCcw,
          onPress: () => dispatchCommand({ type: 'reset' }),
        },
        primary: { label: 'Done', onPress: () => navigateBack('/warm-ups') },
      };
  }
}
