import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { useRuntime } from '../../live/runtime-context';
import { useColors } from '../../ui/theme';
import { useWindowLayout } from '../../ui/use-window-layout';

/** Five seconds at the readout's refresh rate. */
const LEVEL_COUNT = 100;

/** The drawing scales to the loudest level, but not below this one, so room noise stays flat. */
const MIN_FULL_SCALE_RMS = 0.08;

/** Keeps a thin line visible in silence. */
const MIN_AMPLITUDE = 0.03;

/** Returns the outline's vertices, with x as the level index and y from −1 to 1. */
function buildOutline(levels: readonly number[]): string {
  const fullScaleRms = Math.max(MIN_FULL_SCALE_RMS, ...levels);
  const amplitudes = levels.map((rms) => Math.max(MIN_AMPLITUDE, rms / fullScaleRms).toFixed(2));
  const upperEdge = amplitudes.map((amplitude, index) => `${index},-${amplitude}`);
  const lowerEdge = amplitudes.map((amplitude, index) => `${index},${amplitude}`);
  return upperEdge.concat(lowerEdge.reverse()).join(' ');
}

/** The scrolling envelope of the voice. An even breath draws an even band. */
export function LiveWaveform(): ReactNode {
  const { readoutStore } = useRuntime().listening;
  const colors = useColors();
  const { isCompact } = useWindowLayout();
  const [levels, setLevels] = useState(() => Array<number>(LEVEL_COUNT).fill(0));

  useEffect(
    () =>
      readoutStore.subscribe(({ frame }) =>
        setLevels((previous) => previous.slice(1).concat(frame?.rms ?? 0)),
      ),
    [readoutStore],
  );

  return (
    <View accessible role="img" aria-label="Waveform of your voice">
      <Svg
        width="100%"
        height={isCompact ? 40 : 64}
        viewBox={`0 -1 ${LEVEL_COUNT - 1} 2`}
        preserveAspectRatio="none"
      >
        <Polygon points={buildOutline(levels)} fill={colors.accent} />
      </Svg>
    </View>
  );
}
