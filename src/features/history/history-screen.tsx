import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { shiftMonth } from '../../core/history/calendar';
import { getMonthKey } from '../../core/model/dates';
import { useQuery } from '../../live/storage/use-query';
import { useSettings } from '../../live/storage/use-settings';
import { useTodayKey } from '../../live/use-today-key';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Spinner } from '../../ui/spinner';
import { useWindowLayout } from '../../ui/use-window-layout';
import { LoadFailureNotice } from '../../widgets/load-failure-notice';
import { CalendarCard } from './calendar-card';
import { LockedCharts } from './charts/locked-charts';
import { ProgressCharts } from './charts/progress-charts';
import { DaySheet } from './day-sheet';
import { HeadlineStats } from './headline-stats';
import { getHistoryDay } from './history-day';
import { createMonthQuery } from './month-query';
import { ResultsCard } from './results-card';
import { useAssessedNotes } from './use-assessed-notes';
import { WeaknessesCard } from './weaknesses-card';

/** In narrower columns the calendar's days would be too small to tap. */
const MIN_TWO_COLUMN_WIDTH = 680;

/** About this many results are as tall as the calendar and the stat tiles. */
const BALANCED_RESULT_COUNT = 4;

function HistoryContent(): ReactNode {
  const todayKey = useTodayKey();
  const { isPremium } = useSettings();
  const assessedNotes = useAssessedNotes();
  const { isLandscape } = useWindowLayout();
  const hasTwoColumns = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH && isLandscape;
  const [monthOffset, setMonthOffset] = useState(0);
  const [selectedDayKey, setSelectedDayKey] = useState<string | null>(null);
  const monthKey = shiftMonth(getMonthKey(todayKey), monthOffset);
  const query = useQuery(useMemo(() => createMonthQuery(monthKey), [monthKey]));
  if (query.status === 'loading') return <Spinner label="Opening your history" />;

  // After a failure the calendar still leads to the other months.
  const month = query.status === 'ready' ? query.value : { monthKey, days: [], results: [] };
  const columnFlex = hasTwoColumns ? 1 : undefined;
  // The locked charts go to the shorter column.
  const isFirstColumnShorter =
    hasTwoColumns && (assessedNotes.length > 0 || month.results.length >= BALANCED_RESULT_COUNT);
  return (
    <Column style={hasTwoColumns && { flexDirection: 'row' }}>
      <Column flex={columnFlex}>
        {query.status === 'failed' && (
          <LoadFailureNotice subject="This month" onRetry={query.retry} />
        )}
        <CalendarCard
          month={month}
          isLoaded={query.status === 'ready'}
          todayKey={todayKey}
          hasNextMonth={monthOffset < 0}
          onShiftMonth={(monthCount) => setMonthOffset(monthOffset + monthCount)}
          onSelectDay={setSelectedDayKey}
        />
        <HeadlineStats />
        {isPremium && <ProgressCharts />}
        {!isPremium && isFirstColumnShorter && <LockedCharts />}
      </Column>
      <Column flex={columnFlex}>
        <WeaknessesCard notes={assessedNotes} />
        {query.status === 'ready' && <ResultsCard month={month} />}
        {!isPremium && !isFirstColumnShorter && <LockedCharts />}
      </Column>
      {selectedDayKey !== null && (
        <DaySheet
          day={getHistoryDay(month, selectedDayKey)}
          onClose={() => setSelectedDayKey(null)}
        />
      )}
    </Column>
  );
}

export function HistoryScreen(): ReactNode {
  return (
    <Screen title="History" isWide>
      <HistoryContent />
    </Screen>
  );
}
