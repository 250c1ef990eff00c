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
  /** Overrides the variant's size, but not its line height. */
  fontSize?: number;
}

/** A large note name with a smaller octave number. */
export function NoteText({ note, variant, fontSize }: NoteTextProps): ReactNode {
  const { isCompact } = useWindowLayout();
  const textVariant = variant ?? (isCompact ? 'hero' : 'display');
  const label = note ? expandAccidentals(`${note.name}${note.octave ?? ''}`) : 'No note';
  const typography = TYPOGRAPHY[textVariant];
  const nameFontSize = fontSize ?? typography.fontSize;
  // In CSS, a smaller span with the full line height would make the line taller.
  const octaveStyle = {
    fontSize: nameFontSize / 2,
    lineHeight: Platform.OS === 'web' ? 0 : typography.lineHeight,
  };
  return (
    <Text
      role="img"
      aria-label={label}
      variant={textVariant}
      color={note ? 'text' : 'textMuted'}
      numberOfLines={1}
      style={{ fontSize: nameFontSize }}
    >
      {note?.name ?? '—'}
      <Text variant={textVariant} color="textMuted" style={octaveStyle}>
        {note?.octave}
      </Text>
    </Text>
  );
}
