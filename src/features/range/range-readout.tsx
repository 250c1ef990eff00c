import type { ReactNode } from 'react';
import { type StoreApi, useStore } from 'zustand';

import {
  isSearching,
  RANGE_HOLD_SEC,
  type RangeCheckState,
} from '../../core/exercises/range-check';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { NoteAndRing } from '../../widgets/exercise/note-and-ring';
import { PromptText } from '../../widgets/exercise/prompt-text';
import { useNoteNames } from '../../widgets/use-note-names';
import { STEP_TEXTS } from './step-texts';

export function RangeReadout({ store }: { store: StoreApi<RangeCheckState> }): ReactNode {
  const state = useStore(store);
  const { formatName } = useNoteNames();
  if (!isSearching(state)) return null;
  const { caption, prompt, hint, describeFurthest } = STEP_TEXTS[state.phase];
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
        {furthestNote ? (
          <Text variant="label" color="inTune" align="center">
            {describeFurthest(formatName(furthestNote.targetMidi))}
          </Text>
        ) : (
          <Text color="textMuted" align="center">
            {hint}
          </Text>
        )}
      </Column>
    </>
  );
}
