import type { ReactNode } from 'react';
import { Platform, type StyleProp, View, type ViewProps, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '../core/math/numbers';
import { useLayoutSize } from './use-layout-size';

export interface AdjustableValue {
  label: string;
  value: number;
  /** `value` with its unit, such as `440 Hz`. */
  valueText: string;
  min: number;
  max: number;
  /** Change per key press or screen reader swipe. */
  step: number;
  onChange: (value: number) => void;
}

interface AdjustableProps extends AdjustableValue {
  /** Called after `onChange` with the last value of a drag, tap or key press. */
  onChangeEnd?: (value: number) => void;
  /** Distance from each side of the view to the position of `min` or `max`. */
  edgeInset?: number;
  /** Converts a touch's x coordinate to a value, if the values are not evenly spaced. */
  findValueAt?: (x: number) => number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Horizontal movement that distinguishes a drag from scrolling the screen. */
const DRAG_THRESHOLD = 4;

/** Slider behavior without a look: touch, mouse, keyboard and screen reader. */
export function Adjustable({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
  onChangeEnd,
  edgeInset = 0,
  findValueAt,
  style,
  children,
}: AdjustableProps): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize();

  function getValueAt(x: number): number {
    if (findValueAt) return findValueAt(x);
    return min + clamp((x - edgeInset) / (width - 2 * edgeInset), 0, 1) * (max - min);
  }

  function commitValue(nextValue: number): void {
    const clampedValue = clamp(nextValue, min, max);
    onChange(clampedValue);
    onChangeEnd?.(clampedValue);
  }

  function handleKeyDown(event: { key: string; preventDefault: () => void }): void {
    const valueByKey: Partial<Record<string, number>> = {
      ArrowLeft: value - step,
      ArrowDown: value - step,
      ArrowRight: value + step,
      ArrowUp: value + step,
      Home: min,
      End: max,
    };
    const nextValue = valueByKey[event.key];
    if (nextValue === undefined) return;
    event.preventDefault();
    commitValue(nextValue);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onChange(getValueAt(x)))
    .onEnd(({ x }) => commitValue(getValueAt(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => commitValue(getValueAt(x)));

  // Native accessibility values must be integers, so phones receive only the text.
  const phoneProps: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      commitValue(nativeEvent.actionName === 'increment' ? value + step : value - step),
  };
  const browserProps: object = {
    role: 'slider',
    tabIndex: 0,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    onKeyDown: handleKeyDown,
  };

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        {...(Platform.OS === 'web' ? browserProps : phoneProps)}
        aria-label={label}
        aria-valuetext={valueText}
        onLayout={handleLayout}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
