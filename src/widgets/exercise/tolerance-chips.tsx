import type { ReactNode } from 'react';

import { type ToleranceCents, TOLERANCES_CENTS } from '../../core/model/exercise-setups';
import { ChipGroup } from '../../ui/chip-group';

const NAMES: Record<ToleranceCents, string> = { 50: 'Relaxed', 20: 'Standard', 10: 'Strict' };
const OPTIONS = TOLERANCES_CENTS.map((value) => ({ value, label: `${NAMES[value]} ±${value}` }));

interface ToleranceChipsProps {
  value: ToleranceCents;
  onChange: (toleranceCents: ToleranceCents) => void;
}

export function ToleranceChips(props: ToleranceChipsProps): ReactNode {
  return <ChipGroup {...props} label="How close counts as in tune, in cents" options={OPTIONS} />;
}
