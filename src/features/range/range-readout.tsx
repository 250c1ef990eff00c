import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';

import {
  isNoteUnsteady,
  isSearching,
  RANGE_HOLD_SEC,
  type RangeCheckState,
  type RangeSearchState,
} from '../../core/exercises/range-check';
import { Column } from '../../ui/layout';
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

export function RangeReadout({ store, startLabel }: RangeReadoutProps): ReactNode {
  const state = useStore(store);
  const { formatName } = useNoteNames();
  if (!isSearching(state)) return null;
  const { caption, prompt, describeFurthest } = STEP_TEXTS[state.phase];
  const { sungMidi, noteWindow, furthestNote } = state;
  return (
    <>
      <NoteAndRing
        caption={caption}
        midi={sungMidi}
        heldFrames={noteWindow.hold.heldFrames}
        goalSec={RANGE_HOLD_SEC}
      />
      <Column gap="xs">
        <PromptText>{prompt}</PromptText>
        {furthestNote && startLabel === null && !isNoteUnsteady(state) ? (
          <Text variant="label" color="inTune" align="center">
            {describeFurthest(formatName(furthestNote.targetMidi))}
          </Text>
        ) : (
          <Text color="textMuted" align="center">
            {getHint(state, startLabel)}
          </Text>
        )}
      </Column>
    </>
  );
}
