import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  formatLongDay,
  formatLongMonth,
  listMonthWeeks,
  WEEKDAY_INITIALS,
} from '../../core/history/calendar';
import { getSum } from '../../core/math/statistics';
import { parseWallClockTime } from '../../core/model/dates';
import type { PracticeDay } from '../../core/model/practice-day';
import { formatCount, formatMinutes } from '../../core/text/quantities';
import { Card } from '../../ui/card';
import { DayMarker } from '../../ui/day-marker';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useWindowLayout } from '../../ui/use-window-layout';
import { describeDay, getHistoryDay } from './history-day';
import type { HistoryMonth } from './month-query';

interface CalendarCardProps {
  month: HistoryMonth;
  /** False after a failed load, when nothing is known about the month's days. */
  isLoaded: boolean;
  todayKey: string;
  hasNextMonth: boolean;
  onShiftMonth: (monthCount: number) => void;
  onSelectDay: (dayKey: string) => void;
}

/** Seven days of `MIN_TOUCH_SIZE`, inside the card's padding and the screen's. */
const MIN_INSET_WINDOW_WIDTH = 7 * MIN_TOUCH_SIZE + 2 * (SPACING.xs + SPACING.lg);

function describeMonth(days: PracticeDay[]): string {
  if (days.length === 0) return 'No practice days';
  const minutes = getSum(days.map((day) => day.minutes));
  return `${formatCount(days.length, 'day')} · ${formatMinutes(minutes)}`;
}

export function CalendarCard({
  month,
  isLoaded,
  todayKey,
  hasNextMonth,
  onShiftMonth,
  onSelectDay,
}: CalendarCardProps): ReactNode {
  const markerSize = useWindowLayout().isLarge ? 48 : 34;
  const isFullWidth = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;

  function renderDay(dayKey: string | null, index: number): ReactNode {
    if (dayKey === null) return <View key={index} style={styles.day} />;
    const day = getHistoryDay(month, dayKey);
    return (
      <Touchable
        key={index}
        label={`${formatLongDay(dayKey)}, ${describeDay(day)}`}
        isDisabled={dayKey > todayKey && day.toolLabels.length === 0}
        onPress={() => onSelectDay(dayKey)}
        style={styles.day}
      >
        <DayMarker
          text={String(parseWallClockTime(dayKey).getDate())}
          size={markerSize}
          isFilled={day.minutes > 0}
          isToday={dayKey === todayKey}
          backgroundColor={day.results.length > 0 ? 'line' : 'card'}
        />
      </Touchable>
    );
  }

  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidthCard]}>
      <Row gap="none">
        <Column flex={1} gap="none" aria-live="polite" style={styles.title}>
          <Text role="heading" aria-level={2} variant="label">
            {formatLongMonth(month.monthKey)}
          </Text>
          <Text variant="caption" color="textMuted">
            {isLoaded && describeMonth(month.days)}
          </Text>
        </Column>
        <IconButton label="Previous month" icon={ChevronLeft} onPress={() => onShiftMonth(-1)} />
        <IconButton
          label="Next month"
          icon={ChevronRight}
          isDisabled={!hasNextMonth}
          onPress={() => onShiftMonth(1)}
        />
      </Row>
      {isLoaded && (
        <View>
          <Row gap="none" aria-hidden>
            {WEEKDAY_INITIALS.map((initial, index) => (
              <Text
                key={index}
                variant="caption"
                color="textMuted"
                align="center"
                style={styles.weekday}
              >
                {initial}
              </Text>
            ))}
          </Row>
          {listMonthWeeks(month.monthKey).map((week, index) => (
            <Row key={index} gap="none">
              {week.map(renderDay)}
            </Row>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  fullWidthCard: { marginHorizontal: -SPACING.lg, borderRadius: 0 },
  title: { paddingLeft: SPACING.md },
  weekday: { flex: 1 },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
