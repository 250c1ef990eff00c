import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { usePhoneAnnouncement } from './announcement';
import { Column } from './layout';
import { Text } from './text';
import { FONTS, RADIUS, SPACING, useColors } from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a search box, whose placeholder is its visible label. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const hasError = errorMessage !== undefined;
  const borderColor = hasError ? colors.record : colors.line;
  usePhoneAnnouncement(errorMessage ?? '');
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="caption" color="textMuted" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        {...inputProps}
        style={[styles.input, { color: colors.text, backgroundColor: colors.card, borderColor }]}
      />
      {hasError && (
        <Text role="alert" variant="caption" color="record">
          {errorMessage}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
    fontFamily: FONTS.regular,
    // Safari on iOS zooms the page when a smaller input receives focus.
    fontSize: 16,
  },
});
