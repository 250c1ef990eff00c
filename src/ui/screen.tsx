import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutBoundaryStyle } from './compositing';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { SPACING, useColors } from './theme';
import { useWindowLayout } from './use-window-layout';

export interface ScreenProps extends ScreenHeaderProps {
  /** Fixed under the content: the screen's main action. */
  footer?: ReactNode;
  /** Set to false when `children` contain their own list. */
  isScrollable?: boolean;
  /** Uses more of a large window, for a graph or a keyboard. */
  isWide?: boolean;
  children: ReactNode;
}

const MAX_WIDTH = 860;
const MAX_WIDE_WIDTH = 1280;
/** Keeps the buttons of a wide screen from spanning a desktop window. */
const MAX_DESKTOP_FOOTER_WIDTH = 700;

/** The frame of every screen. Without `onBack` it is a tab, whose bar covers the bottom inset. */
export function Screen({
  footer,
  isScrollable = true,
  isWide = false,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isLandscape, isLarge } = useWindowLayout();
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: headerProps.onBack ? insets.bottom : 0,
  };
  const columnStyle = [
    styles.column,
    {
      maxWidth: isWide ? MAX_WIDE_WIDTH : MAX_WIDTH,
      paddingHorizontal: isLarge ? SPACING.xl : SPACING.lg,
    },
  ];
  const footerStyle = [
    columnStyle,
    styles.footer,
    isLarge && styles.largeBottomPadding,
    isWide && isLarge && isLandscape && { maxWidth: MAX_DESKTOP_FOOTER_WIDTH },
  ];
  // Keyboard users must be able to scroll content that has no focusable element.
  const scrollRegionProps = {
    tabIndex: 0,
    role: 'region',
    'aria-label': headerProps.title,
  } as const;
  return (
    <View role="main" style={[layoutBoundaryStyle, frameStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={columnStyle}>
          <ScreenHeader {...headerProps} />
        </View>
        {isScrollable ? (
          <ScrollView
            {...(Platform.OS === 'web' && scrollRegionProps)}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[
              columnStyle,
              styles.scrollContent,
              isLarge && styles.largeBottomPadding,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={footerStyle}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', gap: SPACING.md },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  largeBottomPadding: { paddingBottom: SPACING.lg },
});
