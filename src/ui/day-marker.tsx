import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { type ColorName, FONTS, RADIUS, useColors } from './theme';

interface DayMarkerProps {
  text: string;
  size: number;
  isFilled: boolean;
  isToday: boolean;
  /** Background when not filled. */
  backgroundColor: ColorName;
}

/** One day of a week or a month: filled if the user practiced, outlined if it is today. */
export function DayMarker({
  text,
  size,
  isFilled,
  isToday,
  backgroundColor,
}: DayMarkerProps): ReactNode {
  const colors = useColors();
  const fill = colors[isFilled ? 'accent' : backgroundColor];
  const surface = { backgroundColor: fill, borderColor: isToday ? colors.text : fill };
  return (
    <View style={[styles.circle, surface, { width: size, height: size }]}>
      <Text
        variant="caption"
        color={isFilled ? 'onAccent' : 'textMuted'}
        maxFontSizeMultiplier={1.3}
        style={(isFilled || isToday) && styles.emphasized}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  emphasized: { fontFamily: FONTS.semibold },
});
