import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { getTakeLimitSec } from '../../core/model/tier-limits';
import { formatClockTime } from '../../core/text/quantities';
import { useRuntime } from '../../live/runtime-context';
import { useSettings } from '../../live/storage/use-settings';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useHeadlineVariant } from '../../ui/use-headline-variant';
import { RemainingTime } from '../../widgets/recorder/remaining-time';

export function RecorderClock(): ReactNode {
  const { status, elapsedSec } = useStore(useRuntime().recorder.store);
  const limitSec = getTakeLimitSec(useSettings().isPremium);
  const isIdle = status === 'idle';
  return (
    <Column gap="none" align="center">
      <Text role="timer" variant={useHeadlineVariant()} color={isIdle ? 'textMuted' : 'record'}>
        {formatClockTime(elapsedSec)}
      </Text>
      {isIdle ? (
        <Text color="textMuted">Up to {formatClockTime(limitSec)} a take</Text>
      ) : (
        <RemainingTime />
      )}
    </Column>
  );
}
