import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Button } from './button';
import { Column } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
}

/** Fills the space of content that is empty, unavailable or failed. */
export function EmptyState({ icon: Icon, title, message, action }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <Column align="center" justify="center" style={styles.container}>
      <View style={[styles.icon, { backgroundColor: colors.card }]}>
        <Icon aria-hidden size={32} color={colors.accent} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center">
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
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    padding: SPACING.lg,
  },
  icon: { padding: 20, borderRadius: RADIUS.pill },
  action: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
