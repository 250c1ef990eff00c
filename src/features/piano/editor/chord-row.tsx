import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  formatChordName,
  formatChordSymbol,
  formatNumeral,
  type ChordNamingOptions,
} from '../../../core/piano/chord-names';
import type { ChordRef } from '../../../core/piano/chords';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useLayoutSize } from '../../../ui/use-layout-size';

const ROW_GAP = SPACING.xs;
/** Smaller than a scroll view's touch slop, so the drag activates first. */
const DRAG_THRESHOLD = 2;

interface ChordRowProps {
  chord: ChordRef;
  index: number;
  isPlaying: boolean;
  isLast: boolean;
  namingOptions: ChordNamingOptions;
  onOpen: () => void;
  /** `rowOffset` is negative for a move up. */
  onMove: (rowOffset: number) => void;
  onRemove: () => void;
}

export function ChordRow({
  chord,
  index,
  isPlaying,
  isLast,
  namingOptions,
  onOpen,
  onMove,
  onRemove,
}: ChordRowProps): ReactNode {
  const colors = useColors();
  const [{ height }, handleLayout] = useLayoutSize();
  const [dragY, setDragY] = useState(0);
  const subject = `chord ${index + 1}, ${formatChordName(chord, namingOptions)}`;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .onUpdate(({ translationY }) => setDragY(translationY))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted) onMove(Math.round(translationY / (height + ROW_GAP)));
    })
    .onFinalize(() => setDragY(0));
  const surfaceStyle = {
    backgroundColor: colors.card,
    borderColor: isPlaying ? colors.accent : 'transparent',
  };
  const dragStyle = { zIndex: 1, backgroundColor: colors.line, transform: [{ translateY: dragY }] };

  return (
    <Row
      gap="none"
      onLayout={handleLayout}
      style={[styles.row, surfaceStyle, dragY !== 0 && dragStyle]}
    >
      <GestureDetector gesture={drag}>
        <View style={styles.handle}>
          <GripVertical aria-hidden size={20} color={colors.textMuted} />
        </View>
      </GestureDetector>
      <Touchable label={`Change ${subject}`} onPress={onOpen} style={styles.chord}>
        <View style={styles.names}>
          <Text variant="label">{formatChordSymbol(chord, namingOptions)}</Text>
          <Text variant="caption" color="textMuted">
            {formatNumeral(chord)}
          </Text>
        </View>
        <ChevronDown size={16} color={colors.textMuted} />
      </Touchable>
      <IconButton
        label={`Move up ${subject}`}
        icon={ArrowUp}
        isDisabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        label={`Move down ${subject}`}
        icon={ArrowDown}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
      <IconButton label={`Remove ${subject}`} icon={X} color="textMuted" onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: 2, borderRadius: RADIUS.small, marginBottom: ROW_GAP },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  chord: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  names: { flexShrink: 1, minWidth: 40 },
});
