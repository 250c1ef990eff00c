import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { clamp } from '../../core/math/numbers';
import type { PitchFrame } from '../../core/pitch/pitch-frame';
import { convertSensitivityToRms } from '../../core/pitch/sensitivity';
import { useRuntime } from '../../live/runtime-context';
import { useSettings } from '../../live/storage/use-settings';
import { ProgressBar } from '../../ui/progress-bar';
import { type ColorName, useColors } from '../../ui/theme';

const METER_RANGE_DB = 60;

function getLevelFraction(rms: number): number {
  return clamp(1 + (20 * Math.log10(rms)) / METER_RANGE_DB, 0, 1);
}

function getLevelColor(frame: PitchFrame | null, silenceRms: number): ColorName {
  if (frame === null || frame.rms < silenceRms) return 'textMuted';
  return frame.isClipping ? 'record' : 'inTune';
}

/** The input level in decibels, with a mark at the level below which sound counts as silence. */
export function LevelMeter(): ReactNode {
  const colors = useColors();
  const silenceRms = convertSensitivityToRms(useSettings().sensitivity);
  const frame = useStore(useRuntime().listening.readoutStore, (readout) => readout.frame);
  const left = `${100 * getLevelFraction(silenceRms)}%` as const;
  return (
    <View style={styles.meter}>
      <ProgressBar
        label="Microphone level"
        fraction={getLevelFraction(frame?.rms ?? 0)}
        color={getLevelColor(frame, silenceRms)}
      />
      <View style={[styles.gateMark, { left, backgroundColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: 14, alignSelf: 'stretch', justifyContent: 'center' },
  gateMark: { position: 'absolute', width: 2, height: '100%', marginLeft: -1, borderRadius: 1 },
});
