import { useCallback, useEffect, useLayoutEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  Easing,
  type FrameInfo,
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getRangeCenter, type MidiRange } from '../../core/graph/midi-range';
import type { GraphScale } from '../../core/graph/segment-shape';

const VIEWPORT_TIMING = { duration: 350, easing: Easing.out(Easing.cubic) };

/** A larger difference from the reported time is a seek or a stall, not jitter. */
const MAX_JITTER_SEC = 0.3;

/** Share of that difference that each display frame removes. */
const JITTER_CORRECTION = 0.1;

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
  const reportedTimeSec = useSharedValue(timeSec);
  const extrapolatedSec = useSharedValue(0);

  const advanceScroll = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const elapsedSec = (playbackRate * (timeSincePreviousFrame ?? 0)) / 1000;
      const expectedSec = reportedTimeSec.get() + extrapolatedSec.get();
      const advancedSec = animatedTimeSec.get() + elapsedSec;
      const errorSec = expectedSec - advancedSec;
      const isJitter = Math.abs(errorSec) < MAX_JITTER_SEC;
      animatedTimeSec.set(isJitter ? advancedSec + errorSec * JITTER_CORRECTION : expectedSec);
      extrapolatedSec.set(Math.min(extrapolatedSec.get() + elapsedSec, MAX_JITTER_SEC));
    },
    [animatedTimeSec, extrapolatedSec, playbackRate, reportedTimeSec],
  );
  const frameCallback = useFrameCallback(advanceScroll, false);
  useEffect(() => frameCallback.setActive(playbackRate > 0), [frameCallback, playbackRate]);

  useLayoutEffect(() => {
    reportedTimeSec.set(timeSec);
    extrapolatedSec.set(0);
    if (playbackRate === 0) animatedTimeSec.set(timeSec);
  }, [animatedTimeSec, extrapolatedSec, playbackRate, reportedTimeSec, timeSec]);

  return useAnimatedStyle(() => ({
    transform: [{ translateX: -animatedTimeSec.get() * pixelsPerSec }],
  }));
}
