import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const START_OFFSET = 32;
const TIMING = { duration: 180, easing: Easing.out(Easing.cubic) };

/** Moves up into position when mounted. Reanimated skips the motion if the system reduces it. */
export function SlideIn({ style, ...viewProps }: ViewProps): ReactNode {
  const offset = useSharedValue(START_OFFSET);
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
