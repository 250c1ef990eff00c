import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '../../core/math/numbers';
import type { PitchFrame } from '../../core/pitch/pitch-frame';
import { convertSensitivityToRms } from '../../core/pitch/sensitivity';
import { useRuntime } from '../../live/runtime-context';
import { useSettings } from '../../live/storage/use-settings';
import { getProgressAccessibilityProps } from '../../ui/progress-bar';
import { mapSignal, useSignal } from '../../ui/signals/signal';
import { SignalTransform } from '../../ui/signals/signal-transform';
import { type ColorName, RADIUS, useColors } from '../../ui/theme';

const METER_RANGE_DB = 60;

/** The accessible value is coarse, so that most refreshes change only the fill. */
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

/** The input level in decibels, with a mark at the level below which sound counts as silence. */
export function LevelMeter(): ReactNode {
  const colors = useColors();
  const silenceRms = convertSensitivityToRms(useSettings().sensitivity);
  const { readoutStore } = useRuntime().listening;
  const rmsSignal = mapSignal(readoutStore, ({ frame }) => frame?.rms ?? 0);
  const fraction = useSignal(rmsSignal, (rms) => getLevelFraction(rms, ACCESSIBLE_STEP_COUNT));
  const color = useSignal(readoutStore, ({ frame }) => getLevelColor(frame, silenceRms));
  const left = `${100 * getLevelFraction(silenceRms, VISIBLE_STEP_COUNT)}%` as const;
  return (
    <View {...getProgressAccessibilityProps('Microphone level', fraction)} style={styles.meter}>
      <View style={[styles.track, { backgroundColor: colors.line }]}>
        <SignalTransform
          operation="scaleX"
          amount={mapSignal(rmsSignal, (rms) => getLevelFraction(rms, VISIBLE_STEP_COUNT))}
          style={[styles.fill, { backgroundColor: colors[color] }]}
        />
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
