import { useLayoutEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getRangeCenter, type MidiRange } from '../../core/graph/midi-range';
import type { GraphScale } from '../../core/graph/segment-shape';

const VIEWPORT_TIMING = { duration: 350, easing: Easing.out(Easing.cubic) };

/** Pans and zooms to `viewport`. Content is laid out at the final scale and stretched meanwhile. */
export function useViewportStyle(
  viewport: MidiRange,
  { pixelsPerSemitone }: GraphScale,
): AnimatedStyle<ViewStyle> {
  const centerMidi = getRangeCenter(viewport);
  const animatedCenterMidi = useSharedValue(centerMidi);
  const animatedPixelsPerSemitone = useSharedValue(pixelsPerSemitone);
  useLayoutEffect(() => {
    animatedCenterMidi.set(withTiming(centerMidi, VIEWPORT_TIMING));
    animatedPixelsPerSemitone.set(withTiming(pixelsPerSemitone, VIEWPORT_TIMING));
  }, [animatedCenterMidi, animatedPixelsPerSemitone, centerMidi, pixelsPerSemitone]);

  return useAnimatedStyle(() => ({
    transform: [
      // A fraction of a pixel would blur the labels.
      { translateY: Math.round(animatedCenterMidi.get() * animatedPixelsPerSemitone.get()) },
      { scaleY: animatedPixelsPerSemitone.get() / pixelsPerSemitone },
    ],
  }));
}
