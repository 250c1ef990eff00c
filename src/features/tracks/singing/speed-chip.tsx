import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Playback } from '../../../live/playback/playback';
import { Chip } from '../../../ui/chip';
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

interface SpeedChipProps {
  playback: Playback;
  hasShortLabel: boolean;
}

export function SpeedChip({ playback, hasShortLabel }: SpeedChipProps): ReactNode {
  const percent = useStore(playback.store, ({ rate }) => Math.round(100 * rate));
  const [isSheetOpen, setSheetOpen] = useState(false);
  const setPercent = (value: number): void => playback.setRate(value / 100);
  const label = `Speed ${percent}%`;
  return (
    <>
      <Chip
        label={hasShortLabel ? `${percent}%` : label}
        accessibleLabel={label}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Slow down or speed up" onClose={() => setSheetOpen(false)}>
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
          <ChipGroup
            label="Common speeds"
            options={PRESETS}
            value={percent}
            onChange={setPercent}
          />
        </Sheet>
      )}
    </>
  );
}
