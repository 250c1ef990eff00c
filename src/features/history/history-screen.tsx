import { type ReactNode, useMemo, useState } from 'react';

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
import { WeaknessesCard } from './weaknesses-card';

function HistoryContent(): ReactNode {
  const todayKey = useTodayKey();
  const { isPremium } = useSettings();
  const { isLandscape } = useWindowLayout();
  const [monthOffset, setMonthOffset] = useState(0);
  const [selectedDayKey, setSelectedDayKey] = useState<string | null>(null);
  const monthKey = shiftMonth(getMonthKey(todayKey), monthOffset);
  const query = useQuery(useMemo(() => createMonthQuery(monthKey), [monthKey]));
  if (query.status === 'loading') return <Spinner label="Opening your history" />;

  // After a failure the calendar still leads to the other months.
  const month = query.status === 'ready' ? query.value : { monthKey, days: [], results: [] };
  const columnFlex = isLandscape ? 1 : undefined;
  return (
    <Column style={isLandscape && { flexDirection: 'row' }}>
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
        {!isPremium && isLandscape && <LockedCharts />}
      </Column>
      <Column flex={columnFlex}>
        <WeaknessesCard />
        {query.status === 'ready' && <ResultsCard month={month} />}
        {!isPremium && !isLandscape && <LockedCharts />}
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
    <Screen title="History" isWide={useWindowLayout().isLandscape}>
      <HistoryContent />
    </Screen>
  );
}
