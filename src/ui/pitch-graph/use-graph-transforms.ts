import { useLayoutEffect, useRef } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getRangeCenter, type MidiRange } from '../../core/graph/midi-range';
import type { GraphScale } from '../../core/graph/segment-shape';

const VIEWPORT_TIMING = { duration: 350, easing: Easing.out(Easing.cubic) };

/** The scroll aims this far ahead, which smooths the jitter between renders. */
const SCROLL_LOOKAHEAD_SEC = 0.3;

/** Scrolling is the graph's content rather than decoration, so reduced motion keeps it. */
const SCROLL_TIMING = {
  duration: SCROLL_LOOKAHEAD_SEC * 1000,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** Pans and zooms to `viewport`. Content is laid out at the final scale and stretched meanwhile. */
export function useViewportTransform(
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
      { translateY: animatedCenterMidi.get() * animatedPixelsPerSemitone.get() },
      { scaleY: animatedPixelsPerSemitone.get() / pixelsPerSemitone },
    ],
  }));
}

/** Scrolls on the UI thread, so the motion does not depend on the render rate. */
export function useTimeTransform(
  timeSec: number,
  playbackRate: number,
  { pixelsPerSec }: GraphScale,
): AnimatedStyle<ViewStyle> {
  const animatedTimeSec = useSharedValue(timeSec);
  const previousTimeSec = useRef(timeSec);
  useLayoutEffect(() => {
    const hasJumped = Math.abs(timeSec - previousTimeSec.current) > SCROLL_LOOKAHEAD_SEC;
    previousTimeSec.current = timeSec;
    if (hasJumped || playbackRate === 0) animatedTimeSec.set(timeSec);
    if (playbackRate > 0)
      animatedTimeSec.set(withTiming(timeSec + playbackRate * SCROLL_LOOKAHEAD_SEC, SCROLL_TIMING));
  }, [animatedTimeSec, playbackRate, timeSec]);

  return useAnimatedStyle(() => ({
    transform: [{ translateX: -animatedTimeSec.get() * pixelsPerSec }],
  }));
}
