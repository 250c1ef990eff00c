import { memo, type ReactNode } from 'react';

import type { MusicalKey } from '../../core/music/keys';
import { Column } from '../../ui/layout';
import { NoteText } from '../../ui/note-text';
import { Text } from '../../ui/text';
import { useLayoutSize } from '../../ui/use-layout-size';
import { useNoteNames } from '../use-note-names';
import { useNoteVariant } from './use-note-variant';

interface CaptionedNoteProps {
  caption: string;
  midi: number | null;
  musicalKey?: MusicalKey;
}

export const CaptionedNote = memo(function CaptionedNote({
  caption,
  midi,
  musicalKey,
}: CaptionedNoteProps): ReactNode {
  const { getLabel } = useNoteNames(musicalKey);
  const [{ width }, handleLayout] = useLayoutSize();
  const variant = useNoteVariant(width);
  return (
    <Column gap="none" align="center" flex={1} onLayout={handleLayout}>
      <Text variant="caption" color="textMuted" align="center">
        {caption}
      </Text>
      <NoteText variant={variant} note={midi === null ? null : getLabel(midi)} />
    </Column>
  );
});
