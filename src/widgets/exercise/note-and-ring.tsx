import type { ComponentProps, ReactNode } from 'react';

import { CaptionedNote } from './captioned-note';
import { HoldRing } from './hold-ring';
import { ReadoutRow } from './readout-row';

type NoteAndRingProps = ComponentProps<typeof CaptionedNote> & ComponentProps<typeof HoldRing>;

export function NoteAndRing({ heldFrames, goalSec, ...noteProps }: NoteAndRingProps): ReactNode {
  return (
    <ReadoutRow>
      <CaptionedNote {...noteProps} />
      <HoldRing heldFrames={heldFrames} goalSec={goalSec} />
    </ReadoutRow>
  );
}
