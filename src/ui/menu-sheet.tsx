import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './button';
import { Sheet } from './sheet';
import { Text } from './text';
import { SPACING, useColors } from './theme';
import { Touchable } from './touchable';

export interface MenuAction extends Required<Action> {
  isDestructive?: boolean;
}

interface MenuSheetProps {
  title: string;
  actions: readonly MenuAction[];
  /** Also called just before the chosen action. */
  onClose: () => void;
}

export function MenuSheet({ title, actions, onClose }: MenuSheetProps): ReactNode {
  const colors = useColors();

  function renderAction({ label, icon: Icon, isDestructive, onPress }: MenuAction): ReactNode {
    const color = isDestructive ? 'record' : 'text';
    function handlePress(): void {
      onClose();
      onPress();
    }
    return (
      <Touchable key={label} label={label} style={styles.action} onPress={handlePress}>
        <Icon size={22} color={colors[color]} />
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>{actions.map(renderAction)}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  label: { flex: 1 },
});
