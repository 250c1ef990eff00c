import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatCentsSpread } from '../../core/history/result-descriptions';
import { formatSeconds } from '../../core/text/quantities';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useWindowLayout } from '../../ui/use-window-layout';
import { CaptionedNote } from '../../widgets/exercise/captioned-note';
import { ReadoutRow } from '../../widgets/exercise/readout-row';

interface NoteAndTimerProps {
  midi: number | null;
  durationSec: number;
  stdCents?: number;
}

/** The timer must leave room for the note. */
const MAX_FONT_SCALE = 1.2;

export function NoteAndTimer({ midi, durationSec, stdCents }: NoteAndTimerProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { isLarge } = useWindowLayout();
  // A fixed width keeps the note still while the figures change.
  const width = (isLarge ? 176 : 132) * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <ReadoutRow>
      <CaptionedNote caption="Target" midi={midi} />
      <Column gap="none" align="center" style={[styles.timer, { width }]}>
        <Text
          role="timer"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant={isLarge ? 'hero' : 'title'}
          style={!isLarge && styles.time}
        >
          {formatSeconds(durationSec)}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {stdCents === undefined ? 'Stability —' : `Stability ${formatCentsSpread(stdCents)}`}
        </Text>
      </Column>
    </ReadoutRow>
  );
}

const styles = StyleSheet.create({
  timer: { maxWidth: '55%' },
  time: { fontSize: 36, lineHeight: 44 },
});
