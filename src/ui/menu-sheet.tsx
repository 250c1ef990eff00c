import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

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
  const [pendingAction, setPendingAction] = useState<MenuAction | null>(null);

  function runAction(action: MenuAction): void {
    onClose();
    action.onPress();
  }

  // iOS refuses to present a dialog or the share sheet until this sheet's dismissal has finished.
  const selectAction = Platform.OS === 'ios' ? setPendingAction : runAction;

  function renderAction(action: MenuAction): ReactNode {
    const { label, icon: Icon, isDestructive } = action;
    const color = isDestructive ? 'record' : 'text';
    return (
      <Touchable
        key={label}
        label={label}
        style={styles.action}
        onPress={() => selectAction(action)}
      >
        <Icon size={22} color={colors[color]} />
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet
      title={title}
      isVisible={pendingAction === null}
      onClose={onClose}
      onDismiss={() => pendingAction && runAction(pendingAction)}
    >
      <View>{actions.map(renderAction)}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  label: { flex: 1 },
});
