import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { clamp } from '../../core/math/numbers';
import type { PitchFrame } from '../../core/pitch/pitch-frame';
import { convertSensitivityToRms } from '../../core/pitch/sensitivity';
import { useRuntime } from '../../live/runtime-context';
import { useSettings } from '../../live/storage/use-settings';
import { getProgressAccessibilityProps } from '../../ui/progress-bar';
import { type ColorName, RADIUS, useColors } from '../../ui/theme';

const METER_RANGE_DB = 60;

/** The accessible value is coarse, so that most refreshes render only the fill. */
const ACCESSIBLE_STEP_COUNT = 10;
const VISIBLE_STEP_COUNT = 100;

function getLevelFraction(rms: number, stepCount: number): number {
  const fraction = clamp(1 + (20 * Math.log10(rms)) / METER_RANGE_DB, 0, 1);
  return Math.round(fraction * stepCount) / stepCount;
}

function getLevelColor(frame: PitchFrame | null, silenceRms: number): ColorName {
  if (frame === null || frame.rms < silenceRms) return 'textMuted';
  return frame.isClipping ? 'record' : 'inTune';
}

function useLevelFraction(stepCount: number): number {
  const { readoutStore } = useRuntime().listening;
  return useStore(readoutStore, ({ frame }) => getLevelFraction(frame?.rms ?? 0, stepCount));
}

function LevelFill({ silenceRms }: { silenceRms: number }): ReactNode {
  const colors = useColors();
  const { readoutStore } = useRuntime().listening;
  const color = useStore(readoutStore, ({ frame }) => getLevelColor(frame, silenceRms));
  const transform = [{ scaleX: useLevelFraction(VISIBLE_STEP_COUNT) }];
  return <View style={[styles.fill, { transform, backgroundColor: colors[color] }]} />;
}

/** The input level in decibels, with a mark at the level below which sound counts as silence. */
export function LevelMeter(): ReactNode {
  const colors = useColors();
  const silenceRms = convertSensitivityToRms(useSettings().sensitivity);
  const fraction = useLevelFraction(ACCESSIBLE_STEP_COUNT);
  const left = `${100 * getLevelFraction(silenceRms, VISIBLE_STEP_COUNT)}%` as const;
  return (
    <View {...getProgressAccessibilityProps('Microphone level', fraction)} style={styles.meter}>
      <View style={[styles.track, { backgroundColor: colors.line }]}>
        <LevelFill silenceRms={silenceRms} />
      </View>
      <View style={[styles.gateMark, { left, backgroundColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: 14, alignSelf: 'stretch', justifyContent: 'center' },
  track: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
  gateMark: { position: 'absolute', width: 2, height: '100%', marginLeft: -1, borderRadius: 1 },
});
