import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCardStyle } from '../../ui/card';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useWindowLayout } from '../../ui/use-window-layout';

const MIN_TILE_WIDTH = 130;

export interface Tool {
  href: Href;
  icon: LucideIcon;
  title: string;
  /** The last result, or what the tool is for if there is none. */
  subtitle: string;
}

export function ToolTile({ href, icon: Icon, title, subtitle }: Tool): ReactNode {
  const colors = useColors();
  const { isLandscape, isCompact, isLarge } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const layout = {
    // Three tiles fit in a row in landscape, two in portrait, and one with large text.
    flexBasis: isLandscape ? '30%' : '40%',
    minWidth: MIN_TILE_WIDTH * Math.min(fontScale, 2),
  } as const;
  const compactStyle = isLandscape ? styles.lowTile : styles.smallTile;
  const phoneIconSize = isCompact ? 22 : 28;
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      onPress={() => router.navigate(href)}
      style={[
        useCardStyle(),
        styles.tile,
        layout,
        isCompact && compactStyle,
        isLarge && styles.largeTile,
      ]}
    >
      <Icon size={isLarge ? 44 : phoneIconSize} color={colors.accent} />
      <View style={styles.text}>
        <Text variant={isLarge ? 'heading' : 'label'}>{title}</Text>
        <Text variant={isLarge ? 'body' : 'caption'} color="textMuted" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.sm },
  smallTile: { gap: SPACING.xs, paddingVertical: SPACING.md },
  largeTile: { padding: SPACING.xl },
  lowTile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
