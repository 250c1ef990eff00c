import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatClockTime } from '../../core/text/quantities';
import { useRuntime } from '../../live/runtime-context';
import { useCardStyle } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { RemainingTime } from './remaining-time';
import type { TakePlayProps } from './saved-take-card';
import { TakeNotices } from './take-notices';

/** A voice tool's strip: the time while recording, then the saved take. */
export function RecorderStatus(playProps: TakePlayProps): ReactNode {
  const { status, elapsedSec } = useStore(useRuntime().recorder.store);
  const colors = useColors();
  const cardStyle = useCardStyle();
  if (status === 'idle') return <TakeNotices {...playProps} />;
  return (
    <Row justify="space-between" canWrap style={[cardStyle, styles.strip]}>
      <Row>
        <View style={[styles.dot, { backgroundColor: colors.record }]} />
        <Text role="timer" variant="label">
          Recording {formatClockTime(elapsedSec)}
        </Text>
      </Row>
      <RemainingTime />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: SPACING.sm, rowGap: 0 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
