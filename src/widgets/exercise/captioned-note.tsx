import { memo, type ReactNode } from 'react';

import type { MusicalKey } from '../../core/music/keys';
import { useSettings } from '../../live/storage/use-settings';
import { Column } from '../../ui/layout';
import { NoteText } from '../../ui/note-text';
import { Text } from '../../ui/text';
import { useNoteNames } from '../use-note-names';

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
  // Syllables such as Sol♯ do not fit a phone at the largest size.
  const variant = useSettings().naming === 'letters' ? undefined : 'hero';
  return (
    <Column gap="none" align="center" flex={1}>
      <Text variant="caption" color="textMuted" align="center">
        {caption}
      </Text>
      <NoteText variant={variant} note={midi === null ? null : getLabel(midi)} />
    </Column>
  );
});
