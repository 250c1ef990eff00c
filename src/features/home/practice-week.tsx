import { format } from 'date-fns/format';
import { type ReactNode, useMemo } from 'react';

import { listWeekDays, WEEKDAY_INITIALS } from '../../core/history/calendar';
import { parseWallClockTime } from '../../core/model/dates';
import type { PracticeDay } from '../../core/model/practice-day';
import { formatMinutes } from '../../core/text/quantities';
import { useQuery } from '../../live/storage/use-query';
import { useTodayKey } from '../../live/use-today-key';
import { DayMarker } from '../../ui/day-marker';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useWindowLayout } from '../../ui/use-window-layout';
import { useIsNarrow } from '../../widgets/exercise/use-is-narrow';
import { LoadFailureNotice } from '../../widgets/load-failure-notice';
import { createWeekQuery } from './week-query';

function describeWeek(days: PracticeDay[]): string {
  if (days.length === 0) return 'No practice yet this week';
  const weekdays = days.map(({ date }) => format(parseWallClockTime(date), 'EEEE'));
  return `This week you practised on ${weekdays.join(', ')}`;
}

export function PracticeWeek(): ReactNode {
  const todayKey = useTodayKey();
  const { isLarge } = useWindowLayout();
  const isNarrow = useIsNarrow();
  const week = useQuery(useMemo(() => createWeekQuery(todayKey), [todayKey]));
  if (week.status === 'failed') {
    return <LoadFailureNotice subject="Your practice minutes" onRetry={week.retry} />;
  }

  const isReady = week.status === 'ready';
  const days = isReady ? week.value : [];
  const todayMinutes = days.find(({ date }) => date === todayKey)?.minutes ?? 0;
  return (
    // Keeps its space while loading, so the tiles below do not move.
    <Row
      justify="space-between"
      canWrap
      aria-hidden={!isReady}
      style={{ opacity: isReady ? 1 : 0 }}
    >
      <Text variant="title">
        {formatMinutes(todayMinutes)}
        <Text variant="caption" color="textMuted" style={{ lineHeight: undefined }}>
          {' today'}
        </Text>
      </Text>
      <Row
        gap="xs"
        justify="space-between"
        style={isNarrow && { flexGrow: 1 }}
        accessible
        role="img"
        aria-label={describeWeek(days)}
      >
        {listWeekDays(todayKey).map((dayKey, index) => (
          <DayMarker
            key={dayKey}
            text={WEEKDAY_INITIALS[index]}
            size={isLarge ? 36 : 26}
            isFilled={days.some(({ date }) => date === dayKey)}
            isToday={dayKey === todayKey}
            backgroundColor="card"
          />
        ))}
      </Row>
    </Row>
  );
}
