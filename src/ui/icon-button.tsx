import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Action, BUTTON_COLORS, type ButtonVariant } from './button';
import { type ColorName, MIN_TOUCH_SIZE, RADIUS, useColors } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  variant?: ButtonVariant;
  /** Icon color of the unfilled `text` variant. */
  color?: ColorName;
  isLarge?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  variant = 'text',
  color = 'text',
  isLarge = false,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { fill, content } = BUTTON_COLORS[touchableProps.isSelected ? 'primary' : variant];
  const size = isLarge ? 64 : MIN_TOUCH_SIZE;
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, { width: size, height: size, backgroundColor: fill && colors[fill] }]}
    >
      <Icon size={isLarge ? 28 : 24} color={colors[fill ? content : color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
