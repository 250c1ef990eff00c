import type { ReactNode } from 'react';

import { type ToleranceCents, TOLERANCES_CENTS } from '../../core/model/exercise-setups';
import { ChipGroup } from '../../ui/chip-group';
import { useIsNarrow } from './use-is-narrow';

const NAMES: Record<ToleranceCents, string> = { 50: 'Relaxed', 20: 'Standard', 10: 'Strict' };

interface ToleranceChipsProps {
  value: ToleranceCents;
  onChange: (toleranceCents: ToleranceCents) => void;
}

export function ToleranceChips(props: ToleranceChipsProps): ReactNode {
  const isNarrow = useIsNarrow();
  const options = TOLERANCES_CENTS.map((value) => ({
    value,
    label: isNarrow ? NAMES[value] : `${NAMES[value]} ±${value}`,
  }));
  return <ChipGroup {...props} label="How close counts as in tune, in cents" options={options} />;
}
