import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, TYPOGRAPHY, useColors } from './theme';

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Large type and labels inside drawings grow less with the system's text size. */
const MAX_FONT_SCALE: Partial<Record<TextVariant, number>> = {
  poster: 1,
  display: 1,
  hero: 1,
  title: 1.5,
  axis: 1.3,
};

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...nativeProps
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant]}
      {...nativeProps}
      style={[styles[variant], styles.text, { color: colors[color], textAlign: align }, style]}
    />
  );
});

const styles = StyleSheet.create({ ...TYPOGRAPHY, text: { fontVariant: ['tabular-nums'] } });
