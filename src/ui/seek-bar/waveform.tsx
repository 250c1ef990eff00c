import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { TimeRange } from '../../core/playback/time-range';
import { compositedStyle } from '../compositing';
import { MIN_TOUCH_SIZE, useColors } from '../theme';
import { useLayoutSize } from '../use-layout-size';
import { WaveformBars } from './waveform-bars';

export interface WaveformProps {
  durationSec: number;
  /** Levels of equal parts of the file, on any scale. Without them the bar is plain. */
  peaks?: ArrayLike<number>;
  loop?: TimeRange | null;
}

/** The played part is revealed by transforms alone, so playback causes no layout or render. */
export const Waveform = memo(function Waveform({
  durationSec,
  peaks,
  loop,
  positionSec,
}: WaveformProps & { positionSec: SharedValue<number> }): ReactNode {
  const colors = useColors();
  const [size, handleLayout] = useLayoutSize();
  const { width } = size;
  const pixelsPerSec = durationSec > 0 ? width / durationSec : 0;

  const maskStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: positionSec.get() * pixelsPerSec - width }],
  }));
  const playedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: width - positionSec.get() * pixelsPerSec }],
  }));
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: positionSec.get() * pixelsPerSec }],
  }));
  const loopStyle = loop && {
    left: loop.startSec * pixelsPerSec,
    width: (loop.endSec - loop.startSec) * pixelsPerSec,
    backgroundColor: colors.accent,
  };

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.waveform}>
      {loopStyle && <View style={[styles.loop, loopStyle]} />}
      <View style={styles.remaining}>
        <WaveformBars {...size} peaks={peaks} color={colors.textMuted} />
      </View>
      <View style={styles.mask}>
        <Animated.View style={[styles.mask, compositedStyle, maskStyle]}>
          <Animated.View style={[compositedStyle, playedStyle]}>
            <WaveformBars {...size} peaks={peaks} color={colors.accent} />
          </Animated.View>
        </Animated.View>
      </View>
      <Animated.View
        style={[styles.playhead, compositedStyle, { backgroundColor: colors.text }, playheadStyle]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  waveform: { height: MIN_TOUCH_SIZE, pointerEvents: 'none' },
  loop: { position: 'absolute', height: '100%', minWidth: 4, borderRadius: 6, opacity: 0.25 },
  remaining: { ...StyleSheet.absoluteFill, opacity: 0.6 },
  mask: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  playhead: { position: 'absolute', left: -1, top: 2, bottom: 2, width: 2, borderRadius: 1 },
});
