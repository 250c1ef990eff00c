import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const START_OFFSET = 32;
const TIMING = { duration: 180, easing: Easing.out(Easing.cubic) };

/** Moves up into position when mounted, unless the system reduces motion. */
export function SlideIn({ style, ...viewProps }: ViewProps): ReactNode {
  const offset = useSharedValue(useReducedMotion() ? 0 : START_OFFSET);
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
