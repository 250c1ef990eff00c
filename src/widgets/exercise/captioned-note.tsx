import { memo, type ReactNode } from 'react';

import type { MusicalKey } from '../../core/music/keys';
import { useSettings } from '../../live/storage/use-settings';
import { Column } from '../../ui/layout';
import { NoteText } from '../../ui/note-text';
import { Text } from '../../ui/text';
import { useWindowLayout } from '../../ui/use-window-layout';
import { useNoteNames } from '../use-note-names';

interface CaptionedNoteProps {
  caption: string;
  midi: number | null;
  musicalKey?: MusicalKey;
}

const LETTER_VARIANTS = { large: 'poster', regular: undefined } as const;

/** Syllables such as Sol♯ are too wide for the letters' size. */
const SYLLABLE_VARIANTS = { large: 'display', regular: 'hero' } as const;

export const CaptionedNote = memo(function CaptionedNote({
  caption,
  midi,
  musicalKey,
}: CaptionedNoteProps): ReactNode {
  const { getLabel } = useNoteNames(musicalKey);
  const { naming } = useSettings();
  const { isLarge } = useWindowLayout();
  const variants = naming === 'letters' ? LETTER_VARIANTS : SYLLABLE_VARIANTS;
  return (
    <Column gap="none" align="center" flex={1}>
      <Text variant="caption" color="textMuted" align="center">
        {caption}
      </Text>
      <NoteText
        variant={isLarge ? variants.large : variants.regular}
        note={midi === null ? null : getLabel(midi)}
      />
    </Column>
  );
});
