import type { ReactNode } from 'react';

import { classifyIntonation, IN_TUNE_CENTS, type Intonation } from '../../core/music/tuning';
import { formatCents } from '../../core/text/quantities';
import { Text } from '../../ui/text';
import { INTONATION_COLORS, type TextVariant } from '../../ui/theme';
import { useLiveCents } from './use-live-pitch';

export const INTONATION_LABELS: Record<Intonation, string> = {
  flat: 'Flat',
  'in-tune': 'In tune',
  sharp: 'Sharp',
};

interface LiveIntonationProps {
  silenceText: string;
  variant?: TextVariant;
}

/** How far the voice is from the nearest note, such as `Flat · −27 cents`. */
export function LiveIntonation({
  silenceText,
  variant = 'subheading',
}: LiveIntonationProps): ReactNode {
  const cents = useLiveCents();
  if (cents === null) {
    return (
      <Text variant={variant} color="textMuted" align="center">
        {silenceText}
      </Text>
    );
  }
  const intonation = classifyIntonation(cents, IN_TUNE_CENTS);
  return (
    <Text variant={variant} color={INTONATION_COLORS[intonation]} align="center">
      {`${INTONATION_LABELS[intonation]} · ${formatCents(cents)}`}
    </Text>
  );
}
