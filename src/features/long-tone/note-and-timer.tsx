import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCentsSpread } from '../../core/history/result-descriptions';
import { formatSeconds } from '../../core/text/quantities';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CaptionedNote } from '../../widgets/exercise/captioned-note';

interface NoteAndTimerProps {
  midi: number | null;
  durationSec: number;
  stdCents?: number;
}

export function NoteAndTimer({ midi, durationSec, stdCents }: NoteAndTimerProps): ReactNode {
  return (
    <Row>
      <CaptionedNote caption="Target" midi={midi} />
      <Column gap="none" align="center" style={styles.timer}>
        <Text role="timer" variant="title" style={styles.time}>
          {formatSeconds(durationSec)}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {stdCents === undefined ? 'Stability —' : `Stability ${formatCentsSpread(stdCents)}`}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  timer: { minWidth: 132, maxWidth: '55%' },
  time: { fontSize: 36, lineHeight: 44 },
});
