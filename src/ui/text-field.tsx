import { type ReactNode, type RefObject, use, useEffect, useRef } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { usePhoneAnnouncement } from './announcement';
import { Column } from './layout';
import { ModalShownContext } from './modal-shown-context';
import { Text } from './text';
import { FONTS, RADIUS, SPACING, useColors } from './theme';

/** react-native-web does not implement `submitBehavior`. */
const KEEP_FOCUS_ON_SUBMIT_PROPS: TextInputProps =
  Platform.OS === 'web' ? { blurOnSubmit: false } : { submitBehavior: 'submit' };

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a search box, whose placeholder is its visible label. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  ref?: RefObject<TextInput | null>;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  ref,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const hasError = errorMessage !== undefined;
  const borderColor = hasError ? colors.record : colors.line;
  usePhoneAnnouncement(errorMessage ?? '');

  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;
  const shouldRefocus = use(ModalShownContext) && inputProps.autoFocus === true;
  // In a browser, the menu that opened a dialog takes focus back after `autoFocus`.
  useEffect(() => {
    if (shouldRefocus) inputRef.current?.focus();
  }, [shouldRefocus, inputRef]);

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="caption" color="textMuted" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={hasError}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        // A submit handler may reject the text, which must then remain editable.
        {...(inputProps.onSubmitEditing && KEEP_FOCUS_ON_SUBMIT_PROPS)}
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
