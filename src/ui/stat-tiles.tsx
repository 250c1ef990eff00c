import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useCardStyle } from './card';
import { Row } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

export interface Stat {
  value: string;
  caption: string;
}

const MIN_TILE_WIDTH = 108;

export function StatTiles({ stats }: { stats: readonly Stat[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const tileStyle = [
    useCardStyle(),
    { padding: SPACING.md, flexGrow: 1, flexBasis: MIN_TILE_WIDTH * fontScale },
    // A browser then widens a tile to its longest word; a phone shrinks the value instead.
    { minWidth: 'auto' as const },
  ];
  return (
    <Row align="stretch" canWrap>
      {stats.map(({ value, caption }) => (
        <View key={caption} accessible style={tileStyle}>
          <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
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
