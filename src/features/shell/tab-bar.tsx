import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Piano from 'lucide-react-native/icons/piano';
import { type ReactNode, useRef } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FONTS, MIN_TOUCH_SIZE, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useWindowLayout } from '../../ui/use-window-layout';
import { useDocumentTitle } from '../../widgets/use-document-title';

const TABS = [
  { routeName: 'index', label: 'Voice', Icon: MicVocal },
  { routeName: 'piano', label: 'Piano', Icon: Piano },
  { routeName: 'history', label: 'History', Icon: CalendarDays },
];

// iOS has no traits for the ARIA tab roles. VoiceOver expects buttons inside a tab bar.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** The keys of an ARIA tab list. `Pressable` handles only Enter for this role. */
const TAB_OFFSET_BY_KEY: Partial<Record<string, number>> = { ArrowLeft: -1, ' ': 0, ArrowRight: 1 };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const { isLandscape } = useWindowLayout();
  const currentTab =
    TABS.find((tab) => tab.routeName === state.routes[state.index].name) ?? TABS[0];
  useDocumentTitle(currentTab.label);

  const tabRefs = useRef<(View | null)[]>([]);

  function handleKeyDown(key: string, tabIndex: number): void {
    const offset = TAB_OFFSET_BY_KEY[key];
    if (offset === undefined) return;
    const nextIndex = (tabIndex + offset + TABS.length) % TABS.length;
    tabRefs.current[nextIndex]?.focus();
    navigation.navigate(TABS[nextIndex].routeName);
  }

  function renderTab({ routeName, label, Icon }: (typeof TABS)[number], index: number): ReactNode {
    const isCurrent = routeName === currentTab.routeName;
    const browserProps: object = {
      tabIndex: isCurrent ? 0 : -1,
      onKeyDown: ({ key }: { key: string }) => handleKeyDown(key, index),
    };
    const color = isCurrent ? 'accent' : 'textMuted';
    return (
      <Touchable
        key={routeName}
        ref={(view) => {
          tabRefs.current[index] = view;
        }}
        {...(Platform.OS === 'web' && browserProps)}
        role={TAB_ROLE}
        label={label}
        aria-selected={isCurrent}
        onPress={() => navigation.navigate(routeName)}
        style={[styles.tab, isLandscape && styles.landscapeTab]}
      >
        <Icon size={22} color={colors[color]} />
        <Text
          variant="caption"
          color={color}
          maxFontSizeMultiplier={1.4}
          style={isCurrent && styles.currentLabel}
        >
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.background,
          borderColor: colors.line,
        },
      ]}
    >
      <Row {...TAB_LIST_PROPS} gap="none" justify="center">
        {TABS.map(renderTab)}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: {
    flex: 1,
    maxWidth: 200,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  landscapeTab: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: SPACING.sm },
  currentLabel: { fontFamily: FONTS.semibold },
});
