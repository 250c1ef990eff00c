import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { TAKE_LIMIT_WARNING_SEC } from '../../core/model/tier-limits';
import { formatClockTime } from '../../core/text/quantities';
import { useRuntime } from '../../live/runtime-context';
import { Announcement } from '../../ui/announcement';
import { Text } from '../../ui/text';

/** The time left in the take under way, which turns into a warning near the limit. */
export function RemainingTime(): ReactNode {
  const { status, limitSec, elapsedSec } = useStore(useRuntime().recorder.store);
  if (status !== 'recording') {
    return <Text color="textMuted">{status === 'starting' ? 'Starting…' : 'Saving…'}</Text>;
  }
  const remainingSec = limitSec - elapsedSec;
  const isNearLimit = remainingSec <= TAKE_LIMIT_WARNING_SEC;
  return (
    <>
      {isNearLimit ? (
        <Text variant="label" color="sharp">
          Recording stops in {formatClockTime(remainingSec)}
        </Text>
      ) : (
        <Text color="textMuted">{formatClockTime(remainingSec)} left</Text>
      )}
      <Announcement
        message={isNearLimit ? `${TAKE_LIMIT_WARNING_SEC} seconds left to record` : ''}
      />
    </>
  );
}
