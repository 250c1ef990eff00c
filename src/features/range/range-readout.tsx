import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  isNoteUnsteady,
  isSearching,
  RANGE_HOLD_SEC,
  type RangeCheckState,
  type RangeSearchState,
} from '../../core/exercises/range-check';
import { Column } from '../../ui/layout';
import { mapSignal } from '../../ui/signals/signal';
import { Text } from '../../ui/text';
import { NoteAndRing } from '../../widgets/exercise/note-and-ring';
import { PromptText } from '../../widgets/exercise/prompt-text';
import { useNoteNames } from '../../widgets/use-note-names';
import { STEP_TEXTS } from './step-texts';

interface RangeReadoutProps {
  store: StoreApi<RangeCheckState>;
  /** Label of the button that opens the microphone; null while it is open. */
  startLabel: string | null;
}

function getHint(state: RangeSearchState, startLabel: string | null): string {
  if (startLabel !== null) return `Tap ${startLabel} when you are ready.`;
  if (isNoteUnsteady(state)) return 'Keep the note steadier.';
  return STEP_TEXTS[state.phase].hint;
}

function getHeldFrames(state: RangeCheckState): number {
  return isSearching(state) ? state.noteWindow.hold.heldFrames : 0;
}

export function RangeReadout({ store, startLabel }: RangeReadoutProps): ReactNode {
  const { formatName } = useNoteNames();
  const step = useStore(
    store,
    useShallow((state) => {
      if (!isSearching(state)) return null;
      const needsHint = startLabel !== null || isNoteUnsteady(state);
      const furthestMidi = needsHint ? undefined : state.furthestNote?.targetMidi;
      const { phase, sungMidi } = state;
      return { phase, sungMidi, hint: getHint(state, startLabel), furthestMidi };
    }),
  );
  if (step === null) return null;
  const { caption, prompt, describeFurthest } = STEP_TEXTS[step.phase];
  return (
    <>
      <NoteAndRing
        caption={caption}
        midi={step.sungMidi}
        heldFrames={mapSignal(store, getHeldFrames)}
        goalSec={RANGE_HOLD_SEC}
      />
      <Column gap="xs">
        <PromptText>{prompt}</PromptText>
        {step.furthestMidi === undefined ? (
          <Text color="textMuted" align="center">
            {step.hint}
          </Text>
        ) : (
          <Text variant="label" color="inTune" align="center">
            {describeFurthest(formatName(step.furthestMidi))}
          </Text>
        )}
      </Column>
    </>
  );
}
