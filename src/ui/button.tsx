import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Text } from './text';
import { type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

export const BUTTON_COLORS: Record<ButtonVariant, { fill?: ColorName; content: ColorName }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'line', content: 'text' },
  danger: { fill: 'record', content: 'onAccent' },
  text: { content: 'accent' },
};

export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  icon: Icon,
  variant = 'primary',
  isDisabled,
  isBusy = false,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      isDisabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.button, fill && [styles.filled, { backgroundColor: colors[fill] }]]}
    >
      {isBusy && <ActivityIndicator aria-label="Please wait" color={colors[content]} />}
      {!isBusy && Icon && <Icon size={20} color={colors[content]} />}
      <Text
        variant={fill ? 'subheading' : 'label'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  filled: {
    minHeight: 52,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
