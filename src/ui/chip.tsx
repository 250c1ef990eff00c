import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './text';
import { FONTS, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Accessible name, where `label` alone is ambiguous. */
  accessibleLabel?: string;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  accessibleLabel = label,
  trailingIcon: Icon,
  ...touchableProps
}: ChipProps): ReactNode {
  const colors = useColors();
  const { isSelected } = touchableProps;
  const contentColor = isSelected ? 'onAccent' : 'text';
  const surface = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.line };
  return (
    <Touchable {...touchableProps} label={accessibleLabel} style={[styles.chip, surface]}>
      <Text
        variant="caption"
        color={contentColor}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </Text>
      {Icon && <Icon size={16} color={colors[contentColor]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  selectedLabel: { fontFamily: FONTS.semibold },
});
