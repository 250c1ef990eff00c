import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Signal } from './signal';
import { useSignalBinding } from './use-signal-binding';

const CSS_UNITS = { translateX: 'px', translateY: 'px', scaleX: '' };

interface StyledElement {
  style: { transform: string };
}

interface SignalTransformProps {
  operation: keyof typeof CSS_UNITS;
  amount: Signal<number>;
  style: StyleProp<ViewStyle>;
}

/** An empty view, transformed by `amount`. */
export function SignalTransform({ operation, amount, style }: SignalTransformProps): ReactNode {
  const [value, ref] = useSignalBinding(amount, (element: StyledElement, nextValue) => {
    element.style.transform = `${operation}(${nextValue}${CSS_UNITS[operation]})`;
  });
  const transforms = {
    translateX: { translateX: value },
    translateY: { translateY: value },
    scaleX: { scaleX: value },
  };
  return <View ref={ref} style={[style, { transform: [transforms[operation]] }]} />;
}
