import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { createStore } from 'zustand';

import { convertSensitivityToRms } from '../../core/pitch/sensitivity';
import { useRuntime } from '../../live/runtime-context';
import { useSettings } from '../../live/storage/use-settings';
import { SignalWaveformBars } from '../../ui/seek-bar/waveform-bars';
import { useColors } from '../../ui/theme';
import { useLayoutSize } from '../../ui/use-layout-size';
import { useWindowLayout } from '../../ui/use-window-layout';

/** About five seconds at the readout's refresh rate. */
const LEVEL_COUNT = 100;

/** The scrolling envelope of the voice. An even breath draws an even band. */
export function LiveWaveform(): ReactNode {
  const { readoutStore } = useRuntime().listening;
  const silenceRms = convertSensitivityToRms(useSettings().sensitivity);
  const colors = useColors();
  const { isCompact } = useWindowLayout();
  const [size, handleLayout] = useLayoutSize();
  const [store] = useState(() => createStore(() => Array<number>(LEVEL_COUNT).fill(0)));

  useEffect(
    () =>
      readoutStore.subscribe(({ frame }) => {
        // The bars scale to the loudest level, which would magnify room noise.
        const level = frame !== null && frame.rms >= silenceRms ? frame.rms : 0;
        store.setState((previous) => previous.slice(1).concat(level), true);
      }),
    [readoutStore, silenceRms, store],
  );

  return (
    <View
      accessible
      role="img"
      aria-label="Waveform of your voice"
      onLayout={handleLayout}
      style={{ height: isCompact ? 48 : 72 }}
    >
      <SignalWaveformBars {...size} peaks={store} color={colors.accent} />
    </View>
  );
}
