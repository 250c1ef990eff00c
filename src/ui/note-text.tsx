import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { expandAccidentals, type NoteLabel } from '../core/music/note-names';
import { Text } from './text';
import { TYPOGRAPHY } from './theme';
import { useWindowLayout } from './use-window-layout';

interface NoteTextProps {
  /** Null shows the dash that stands for silence. */
  note: NoteLabel | null;
  /** By default, the largest size that suits the window's height. */
  variant?: 'poster' | 'display' | 'hero' | 'title';
}

/** A large note name with a smaller octave number. */
export function NoteText({ note, variant }: NoteTextProps): ReactNode {
  const { isCompact } = useWindowLayout();
  const textVariant = variant ?? (isCompact ? 'hero' : 'display');
  const label = note ? expandAccidentals(`${note.name}${note.octave ?? ''}`) : 'No note';
  const { fontSize, lineHeight } = TYPOGRAPHY[textVariant];
  // In CSS, a smaller span with the full line height would make the line taller.
  const octaveStyle = {
    fontSize: fontSize / 2,
    lineHeight: Platform.OS === 'web' ? 0 : lineHeight,
  };
  return (
    <Text
      role="img"
      aria-label={label}
      variant={textVariant}
      color={note ? 'text' : 'textMuted'}
      numberOfLines={1}
    >
      {note?.name ?? '—'}
      <Text variant={textVariant} color="textMuted" style={octaveStyle}>
        {note?.octave}
      </Text>
    </Text>
  );
}
