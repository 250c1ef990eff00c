import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useCardStyle } from '../../ui/card';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useWindowLayout } from '../../ui/use-window-layout';

const MIN_TILE_WIDTH = 130;
/** In a large window, a tile's minimum height as a share of the window's. */
const LARGE_HEIGHT_SHARE = 0.2;

export interface Tool {
  href: Href;
  icon: LucideIcon;
  title: string;
  /** The last result, or what the tool is for if there is none. */
  subtitle: string;
}

export function ToolTile({ href, icon: Icon, title, subtitle }: Tool): ReactNode {
  const colors = useColors();
  const { isLandscape, isLarge } = useWindowLayout();
  const { height, fontScale } = useWindowDimensions();
  const layout = {
    flexGrow: 1,
    // Three tiles fit in a row in landscape, two in portrait, and one with large text.
    flexBasis: isLandscape ? '30%' : '40%',
    minWidth: MIN_TILE_WIDTH * Math.min(fontScale, 2),
    minHeight: isLarge ? LARGE_HEIGHT_SHARE * height : undefined,
    justifyContent: isLarge ? 'space-between' : 'flex-start',
    gap: isLarge ? SPACING.xl : SPACING.sm,
    paddingVertical: isLarge ? SPACING.xl : SPACING.lg,
  } as const;
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      onPress={() => router.navigate(href)}
      style={[useCardStyle(), layout]}
    >
      <Icon size={isLarge ? 32 : 22} color={colors.accent} />
      <View>
        <Text variant={isLarge ? 'heading' : 'label'}>{title}</Text>
        <Text variant={isLarge ? 'body' : 'caption'} color="textMuted" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}
