import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from '../../ui/text';
import { type ColorName, TYPOGRAPHY } from '../../ui/theme';
import { useWindowLayout } from '../../ui/use-window-layout';

/** Above this text scale, some prompts wrap on a phone and others do not. */
const MAX_ONE_LINE_FONT_SCALE = 1.15;

/** The one line that says what to do now, or how it went. */
export const PromptText = memo(function PromptText({
  color,
  children,
}: {
  color?: ColorName;
  children: string;
}): ReactNode {
  const { isCompact, isLarge } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const phoneVariant = isCompact ? 'subheading' : 'heading';
  const variant = isLarge ? 'title' : phoneVariant;
  // Reserving the second line keeps the screen still as the guidance changes.
  const lineCount = fontScale > MAX_ONE_LINE_FONT_SCALE ? 2 : 1;
  const minHeight = lineCount * TYPOGRAPHY[variant].lineHeight * fontScale;
  return (
    <Text variant={variant} color={color} align="center" style={{ minHeight }}>
      {children}
    </Text>
  );
});
