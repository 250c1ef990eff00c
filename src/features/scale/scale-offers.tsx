import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { canSkipNote } from '../../core/exercises/scale';
import { Announcement } from '../../ui/announcement';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Column } from '../../ui/layout';
import { useWindowLayout } from '../../ui/use-window-layout';
import { OctaveOffer } from '../../widgets/exercise/octave-offer';
import type { ScaleRunnerProps } from './scale-live';
import { useScaleSetup } from './use-scale-setup';

/** The actions for a note that the singer is not reaching. */
export function ScaleOffers({ runner }: ScaleRunnerProps): ReactNode {
  const { key, octave, availableOctaves, updateSetup } = useScaleSetup();
  const { isLandscape } = useWindowLayout();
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
  const canMove = octaveOffset !== 0 && availableOctaves.includes(octave + octaveOffset);

  function moveOctave(): void {
    updateSetup({ octave: octave + octaveOffset });
    runner.dispatchCommand({ type: 'move-octave', octaveOffset });
  }

  function skipNote(): void {
    runner.dispatchCommand({ type: 'skip-note' });
  }

  return (
    <>
      <Announcement message={canSkip ? 'You can skip this note' : ''} />
      {(canMove || canSkip) && (
        <Column flex={isLandscape ? 1 : undefined}>
          <ButtonRow>
            {canMove && (
              <OctaveOffer
                targetMidi={targetMidi}
                octaveOffset={octaveOffset}
                musicalKey={key}
                onAccept={moveOctave}
              />
            )}
            {canSkip && (
              <Button
                label="Skip"
                icon={SkipForward}
                variant={canMove ? 'secondary' : 'primary'}
                onPress={skipNote}
              />
            )}
          </ButtonRow>
        </Column>
      )}
    </>
  );
}
