import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { BUTTON_COLORS } from './button';
import { Row } from './layout';
import type { MenuAction } from './menu-sheet';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';

const ACTION_WIDTH = 72;

interface SwipeRowProps {
  /** Hidden from the keyboard and screen readers: the row must also offer them in a menu. */
  actions: readonly MenuAction[];
  /** The row must ignore presses while `isSwiped`: in a browser, a mouse swipe ends in a click. */
  children: (isSwiped: boolean) => ReactNode;
}

/** Reveals `actions` when it is swiped to the left. */
export function SwipeRow({ actions, children }: SwipeRowProps): ReactNode {
  const colors = useColors();
  const [isSwiped, setIsSwiped] = useState(false);
  // Fixed, because the actions are mounted only during a swipe: they would double a row's cost.
  const actionsWidth = actions.length * (ACTION_WIDTH + SPACING.xs);

  function renderAction(action: MenuAction, { close }: SwipeableMethods): ReactNode {
    const { fill = 'line', content } = BUTTON_COLORS[action.isDestructive ? 'danger' : 'secondary'];
    function handlePress(): void {
      close();
      action.onPress();
    }
    return (
      <Pressable
        key={action.label}
        tabIndex={-1}
        onPress={handlePress}
        style={({ pressed }) => [
          styles.action,
          { backgroundColor: colors[fill], opacity: pressed ? 0.65 : 1 },
        ]}
      >
        <action.icon size={20} color={colors[content]} />
        <Text variant="axis" color={content}>
          {action.label}
        </Text>
      </Pressable>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, methods) => (
        <Row aria-hidden gap="xs" align="stretch" style={[styles.actions, { width: actionsWidth }]}>
          {isSwiped && actions.map((action) => renderAction(action, methods))}
        </Row>
      )}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { paddingLeft: SPACING.xs },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
