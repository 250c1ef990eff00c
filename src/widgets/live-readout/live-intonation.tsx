import type { ReactNode } from 'react';

import { classifyIntonation, IN_TUNE_CENTS, type Intonation } from '../../core/music/tuning';
import { formatCents } from '../../core/text/quantities';
import { mapSignal, useSignal } from '../../ui/signals/signal';
import { SignalText } from '../../ui/signals/signal-text';
import { type ColorName, INTONATION_COLORS, type TextVariant } from '../../ui/theme';
import { useCentsSignal } from './use-live-pitch';

export const INTONATION_LABELS: Record<Intonation, string> = {
  flat: 'Flat',
  'in-tune': 'In tune',
  sharp: 'Sharp',
};

export function getCentsColor(cents: number): ColorName {
  return INTONATION_COLORS[classifyIntonation(cents, IN_TUNE_CENTS)];
}

function describeCents(cents: number): string {
  return `${INTONATION_LABELS[classifyIntonation(cents, IN_TUNE_CENTS)]} · ${formatCents(cents)}`;
}

interface LiveIntonationProps {
  silenceText: string;
  variant?: TextVariant;
}

/** How far the voice is from the nearest note, such as `Flat · −27 cents`. */
export function LiveIntonation({
  silenceText,
  variant = 'subheading',
}: LiveIntonationProps): ReactNode {
  const centsSignal = useCentsSignal();
  const color = useSignal(centsSignal, (cents) =>
    cents === null ? 'textMuted' : getCentsColor(cents),
  );
  const text = mapSignal(centsSignal, (cents) =>
    cents === null ? silenceText : describeCents(cents),
  );
  return <SignalText text={text} variant={variant} color={color} align="center" />;
}
