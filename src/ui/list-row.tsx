import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useCardStyle } from './card';
import { Row } from './layout';
import { Text } from './text';
import { SPACING, useColors } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle: string;
  onPress?: () => void;
  /** Controls here are siblings of the pressable text, so screen readers reach each one. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Larger text and padding, to match the tiles of a large window. */
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  onPress,
  leading,
  trailing,
  isLarge = false,
  style,
}: ListRowProps): ReactNode {
  const colors = useColors();
  const text = (
    <View style={styles.text}>
      <Text variant={isLarge ? 'heading' : 'label'}>{title}</Text>
      <Text variant={isLarge ? 'body' : 'caption'} color="textMuted">
        {subtitle}
      </Text>
    </View>
  );
  return (
    <Row gap="none" style={[useCardStyle(), styles.row, isLarge && styles.largeRow, style]}>
      {leading}
      {onPress ? (
        <Touchable label={`${title}, ${subtitle}`} onPress={onPress} style={styles.pressable}>
          {text}
          {trailing === undefined && <ChevronRight size={20} color={colors.textMuted} />}
        </Touchable>
      ) : (
        text
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0, paddingHorizontal: SPACING.sm },
  largeRow: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
  pressable: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  text: { flex: 1, paddingVertical: SPACING.md, paddingHorizontal: SPACING.sm },
});
