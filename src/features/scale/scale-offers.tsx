import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { canSkipNote } from '../../core/exercises/scale';
import { Notice } from '../../ui/notice';
import { OctaveOffer } from '../../widgets/exercise/octave-offer';
import type { ScaleRunnerProps } from './scale-live';
import { useScaleSetup } from './use-scale-setup';

/** The ways past a note that the singer is not reaching. */
export function ScaleOffers({ runner }: ScaleRunnerProps): ReactNode {
  const { key, octave, availableOctaves, updateSetup } = useScaleSetup();
  const currentNote = useStore(
    runner.store,
    useShallow((state) => {
      if (state.phase !== 'active') return null;
      const { targetMidi, octaveOffset } = state.run.attempt;
      return { targetMidi, octaveOffset, canSkip: canSkipNote(state.run) };
    }),
  );
  if (currentNote === null) return null;
  const { targetMidi, octaveOffset, canSkip } = currentNote;

  function moveOctave(): void {
    updateSetup({ octave: octave + octaveOffset });
    runner.dispatchCommand({ type: 'move-octave', octaveOffset });
  }

  function skipNote(): void {
    runner.dispatchCommand({ type: 'skip-note' });
  }

  return (
    <>
      {octaveOffset !== 0 && availableOctaves.includes(octave + octaveOffset) && (
        <OctaveOffer
          targetMidi={targetMidi}
          octaveOffset={octaveOffset}
          musicalKey={key}
          onAccept={moveOctave}
        />
      )}
      {canSkip && (
        <Notice
          message="A tricky one?"
          action={{ label: 'Skip', icon: SkipForward, onPress: skipNote }}
        />
      )}
    </>
  );
}
