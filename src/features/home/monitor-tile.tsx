import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useCardStyle } from '../../ui/card';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useWindowLayout } from '../../ui/use-window-layout';

/** A slide up to a note with vibrato. */
const PITCH_LINE = 'M2 34H20C34 34 32 12 44 10Q48 2 53 10T63 10T73 10T83 10T93 10T103 10T113 10';

export function MonitorTile(): ReactNode {
  const colors = useColors();
  const { isCompact, isLarge } = useWindowLayout();
  return (
    <Touchable
      label="Pitch Monitor, See the note you sing"
      onPress={() => router.navigate('/monitor')}
      style={[
        useCardStyle(),
        styles.tile,
        isCompact && styles.compactTile,
        isLarge && styles.largeTile,
        { backgroundColor: colors.accent },
      ]}
    >
      <View style={styles.text}>
        <Text variant={isLarge ? 'title' : 'heading'} color="onAccent">
          Pitch Monitor
        </Text>
        <Text color="onAccent">See the note you sing</Text>
      </View>
      <Svg
        width="36%"
        height={isLarge ? 88 : 44}
        viewBox="0 0 116 40"
        preserveAspectRatio="xMaxYMid meet"
      >
        <Path
          d={PITCH_LINE}
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  compactTile: { paddingVertical: SPACING.md },
  largeTile: { minHeight: 180, paddingHorizontal: SPACING.xl },
  text: { flex: 1 },
});
