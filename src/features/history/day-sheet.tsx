import type { ReactNode } from 'react';

import { formatLongDay } from '../../core/history/calendar';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { describeDay, type HistoryDay } from './history-day';
import { ResultList } from './result-list';

interface DaySheetProps {
  day: HistoryDay;
  onClose: () => void;
}

export function DaySheet({ day, onClose }: DaySheetProps): ReactNode {
  return (
    <Sheet title={formatLongDay(day.dayKey)} onClose={onClose}>
      <Column gap="xs">
        <Text variant="subheading">{describeDay(day)}</Text>
        <Text color="textMuted">
          {day.toolLabels.join(', ') || 'Half a minute in any tool makes a practice day.'}
        </Text>
      </Column>
      <ResultList results={day.results} />
    </Sheet>
  );
}
