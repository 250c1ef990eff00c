import type { ReactNode } from 'react';

import type { MidiRange } from '../../core/graph/midi-range';
import { Row } from '../../ui/layout';
import { NoteText } from '../../ui/note-text';
import { Text } from '../../ui/text';
import { TYPOGRAPHY } from '../../ui/theme';
import { useHeadlineVariant } from '../../ui/use-headline-variant';
import { useNoteNames } from '../../widgets/use-note-names';

/** Two names with more characters than this, such as Sol♯ and Mi♭, fit one line only if smaller. */
const MAX_FULL_SIZE_LENGTH = 5;
const LONG_NAME_SCALE = 0.8;

export function RangeHeadline({ range }: { range: MidiRange }): ReactNode {
  const { getLabel } = useNoteNames();
  const variant = useHeadlineVariant();
  const [lowNote, highNote] = [getLabel(range.lowMidi), getLabel(range.highMidi)];
  const hasLongNames = lowNote.name.length + highNote.name.length > MAX_FULL_SIZE_LENGTH;
  const fontSize = TYPOGRAPHY[variant].fontSize * (hasLongNames ? LONG_NAME_SCALE : 1);
  return (
    <Row justify="center" canWrap>
      <NoteText variant={variant} fontSize={fontSize} note={lowNote} />
      <Text variant={variant} style={{ fontSize }} role="img" aria-label="to">
        –
      </Text>
      <NoteText variant={variant} fontSize={fontSize} note={highNote} />
    </Row>
  );
}
