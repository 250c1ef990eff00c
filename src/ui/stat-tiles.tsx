import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCardStyle } from './card';
import { Row } from './layout';
import { Text } from './text';
import { SPACING } from './theme';
import { useWindowLayout } from './use-window-layout';

export interface Stat {
  value: string;
  caption: string;
}

const MIN_TILE_WIDTH = 84;
/** In a narrower window, three values fit one row only in smaller type. */
const MIN_WIDTH_FOR_LARGE_VALUES = 375;

export function StatTiles({ stats }: { stats: readonly Stat[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isDense = useWindowLayout().isCompact || width / fontScale < MIN_WIDTH_FOR_LARGE_VALUES;
  const tileStyle = [
    useCardStyle(),
    isDense ? styles.denseTile : styles.tile,
    { flexGrow: 1, flexBasis: MIN_TILE_WIDTH * fontScale },
    // A browser then widens a tile to its longest word; a phone shrinks the value instead.
    { minWidth: 'auto' as const },
  ];
  return (
    <Row align="stretch" canWrap>
      {stats.map(({ value, caption }) => (
        <View key={caption} accessible style={tileStyle}>
          <Text variant={isDense ? 'subheading' : 'heading'} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACING.md },
  denseTile: { padding: 10, paddingRight: SPACING.xs },
});
