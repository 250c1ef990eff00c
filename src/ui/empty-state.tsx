import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Button } from './button';
import { Column } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { useWindowLayout } from './use-window-layout';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
}

const SIZES = {
  compact: {
    iconSize: 24,
    circleSize: 48,
    gap: 'sm',
    titleVariant: 'heading',
    padding: 0,
    maxWidth: 400,
  },
  regular: {
    iconSize: 32,
    circleSize: 72,
    gap: 'md',
    titleVariant: 'heading',
    padding: SPACING.lg,
    maxWidth: 400,
  },
  large: {
    iconSize: 48,
    circleSize: 112,
    gap: 'lg',
    titleVariant: 'title',
    padding: SPACING.lg,
    maxWidth: 500,
  },
} as const;

/** Fills the space of content that is empty, unavailable or failed. */
export function EmptyState({ icon: Icon, title, message, action }: EmptyStateProps): ReactNode {
  const colors = useColors();
  const { isCompact, isLarge } = useWindowLayout();
  const phoneSizes = isCompact ? SIZES.compact : SIZES.regular;
  const { iconSize, circleSize, gap, titleVariant, padding, maxWidth } = isLarge
    ? SIZES.large
    : phoneSizes;
  return (
    <Column
      gap={gap}
      align="center"
      justify="center"
      style={[styles.container, { padding, maxWidth }]}
    >
      <View style={[styles.icon, { width: circleSize, backgroundColor: colors.card }]}>
        <Icon aria-hidden size={iconSize} color={colors.accent} />
      </View>
      <Text role="heading" aria-level={2} variant={titleVariant} align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignSelf: 'center', width: '100%' },
  icon: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  action: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
