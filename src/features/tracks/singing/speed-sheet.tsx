import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Playback } from '../../../live/playback/playback';
import { ChipGroup } from '../../../ui/chip-group';
import { Sheet } from '../../../ui/sheet';
import { Stepper } from '../../../ui/stepper';
import { Text } from '../../../ui/text';

const MIN_PERCENT = 50;
const MAX_PERCENT = 125;
const STEP_PERCENT = 5;
const PRESETS = [MIN_PERCENT, 65, 80, 100].map((value) => ({
  value,
  label: `${value}%`,
}));

export function useSpeedPercent(playback: Playback): number {
  return useStore(playback.store, ({ rate }) => Math.round(100 * rate));
}

interface SpeedSheetProps {
  playback: Playback;
  onClose: () => void;
}

export function SpeedSheet({ playback, onClose }: SpeedSheetProps): ReactNode {
  const percent = useSpeedPercent(playback);
  const setPercent = (value: number): void => playback.setRate(value / 100);
  return (
    <Sheet title="Slow down or speed up" onClose={onClose}>
      <Text color="textMuted">The pitch stays the same.</Text>
      <Stepper
        label="Speed"
        value={percent}
        valueText={`${percent}%`}
        min={MIN_PERCENT}
        max={MAX_PERCENT}
        step={STEP_PERCENT}
        onChange={setPercent}
      />
      <ChipGroup label="Common speeds" options={PRESETS} value={percent} onChange={setPercent} />
    </Sheet>
  );
}
