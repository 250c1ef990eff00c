import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { expandAccidentals } from '../../core/music/note-names';
import { isBlackKey } from '../../core/music/tuning';
import type { KeyLayout } from '../../core/piano/keyboard-layout';
import { Text } from '../text';
import { COLORS_BY_SCHEME, RADIUS, SPACING, TYPOGRAPHY } from '../theme';

export interface KeyMark {
  midi: number;
  /** One or two characters, such as a finger number. */
  label?: string;
  /** Spoken after the note name, such as `finger 1`. */
  description?: string;
  color?: 'accent' | 'inTune' | 'flat' | 'sharp';
}

interface PianoKeyProps {
  layout: KeyLayout;
  name: string;
  /** Printed on each C. */
  octaveLabel: string | null;
  mark: KeyMark | undefined;
  hasLargeMark: boolean;
  pressedMidisStore: StoreApi<number[]>;
  isUpcoming: boolean;
  /** From `useRovingFocus`. */
  focusProps: object;
  /** Called by a screen reader, Enter or Space. The keyboard's gesture handles touch and mouse. */
  onActivate: () => void;
}

const { dark: DARK, light: LIGHT } = COLORS_BY_SCHEME;

// Keys are white and black in both themes, so each takes its marks from the palette that suits it.
const WHITE_KEY = { fill: LIGHT.card, pressedFill: LIGHT.line, text: LIGHT.text, marks: DARK };
const BLACK_KEY = { fill: DARK.card, pressedFill: LIGHT.textMuted, text: LIGHT.card, marks: LIGHT };

function getActivationProps(onActivate: () => void): object {
  if (Platform.OS === 'web') {
    // `detail` counts pointer clicks; it is 0 for a keyboard or a screen reader.
    return { onClick: ({ detail }: { detail: number }) => detail === 0 && onActivate() };
  }
  return {
    accessible: true,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
  } satisfies ViewProps;
}

export function PianoKey({
  layout,
  name,
  octaveLabel,
  mark,
  hasLargeMark,
  pressedMidisStore,
  isUpcoming,
  focusProps,
  onActivate,
}: PianoKeyProps): ReactNode {
  const isPressed = useStore(pressedMidisStore, (midis) => midis.includes(layout.midi));
  const markVariant = hasLargeMark ? 'title' : 'label';
  const isBlack = isBlackKey(layout.midi);
  const palette = isBlack ? BLACK_KEY : WHITE_KEY;
  const restingFill = mark ? palette.marks[mark.color ?? 'accent'] : palette.fill;
  const accessibleName = mark ? `${name}, ${mark.description ?? 'selected'}` : name;

  return (
    <View
      role="button"
      aria-label={expandAccidentals(accessibleName)}
      {...focusProps}
      {...getActivationProps(onActivate)}
      style={[
        styles.key,
        isBlack && styles.blackKey,
        {
          left: `${100 * layout.left}%`,
          width: `${100 * layout.width}%`,
          height: `${100 * layout.height}%`,
          backgroundColor: isPressed ? palette.pressedFill : restingFill,
          outlineColor: palette.text,
        },
      ]}
    >
      <View style={styles.face}>
        {isUpcoming && (
          <View
            style={[
              styles.upcomingRing,
              hasLargeMark && styles.largeRing,
              { borderColor: palette.text },
            ]}
          />
        )}
        <Text
          variant={markVariant}
          maxFontSizeMultiplier={1.2}
          style={{ minHeight: TYPOGRAPHY[markVariant].lineHeight, color: palette.text }}
        >
          {mark?.label}
        </Text>
        {!isBlack && (
          <Text variant="axis" allowFontScaling={false} style={styles.octaveLabel}>
            {octaveLabel}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    justifyContent: 'flex-end',
    outlineOffset: -4,
    borderWidth: 0.5,
    borderColor: DARK.textMuted,
    borderBottomLeftRadius: 5,
    borderBottomRightRadius: 5,
  },
  blackKey: { zIndex: 1, borderColor: DARK.background },
  // A browser cancels a touch whose target element is removed, as a mark can be.
  face: { alignItems: 'center', paddingBottom: SPACING.xs, pointerEvents: 'none' },
  upcomingRing: { width: 10, height: 10, borderRadius: RADIUS.pill, borderWidth: 2 },
  largeRing: { width: 16, height: 16, borderWidth: 3 },
  octaveLabel: { minHeight: 14, width: 30, fontSize: 10, textAlign: 'center', color: LIGHT.text },
});
