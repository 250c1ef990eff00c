import { memo, type ReactNode, useMemo, useState } from 'react';

import { useQuery } from '../../../live/storage/use-query';
import { useSettings } from '../../../live/storage/use-settings';
import { useTodayKey } from '../../../live/use-today-key';
import { Card } from '../../../ui/card';
import { ChipGroup, type ChipOption } from '../../../ui/chip-group';
import { SectionHeader } from '../../../ui/section-header';
import { Spinner } from '../../../ui/spinner';
import { Text } from '../../../ui/text';
import { LoadFailureNotice } from '../../../widgets/load-failure-notice';
import { type ChartPeriod, createChartsQuery } from './charts-query';
import { createRangeMeasure, DURATION_MEASURE, STABILITY_MEASURE } from './measures';
import { TimeChart } from './time-chart';

const PERIOD_OPTIONS: ChipOption<ChartPeriod>[] = [
  { value: '30-days', label: '30 days' },
  { value: '12-months', label: '12 months' },
  { value: 'all-time', label: 'All time' },
];

const MEASURE_OPTIONS = [
  { value: DURATION_MEASURE, label: 'Duration' },
  { value: STABILITY_MEASURE, label: 'Stability' },
];

function ChartCards({ period }: { period: ChartPeriod }): ReactNode {
  const todayKey = useTodayKey();
  const { naming } = useSettings();
  const [measure, setMeasure] = useState(DURATION_MEASURE);
  const query = useQuery(useMemo(() => createChartsQuery(period, todayKey), [period, todayKey]));
  if (query.status === 'loading') return <Spinner label="Opening your charts" />;
  if (query.status === 'failed')
    return <LoadFailureNotice subject="Your charts" onRetry={query.retry} />;

  const { longTones, ranges } = query.value;
  return (
    <>
      <Card
        title="Long tones"
        accessory={
          <ChipGroup
            label="Measure"
            options={MEASURE_OPTIONS}
            value={measure}
            onChange={setMeasure}
          />
        }
      >
        {longTones.periods.length > 0 ? (
          <TimeChart series={longTones} measure={measure} />
        ) : (
          <Text color="textMuted">
            Nothing in this period. Sing a Long Tone to start the chart.
          </Text>
        )}
      </Card>
      <Card title="Range">
        {ranges.periods.length > 0 ? (
          <TimeChart series={ranges} measure={createRangeMeasure(naming)} />
        ) : (
          <Text color="textMuted">
            Nothing in this period. Take a Range Check to start the chart.
          </Text>
        )}
      </Card>
    </>
  );
}

export const ProgressCharts = memo(function ProgressCharts(): ReactNode {
  const [period, setPeriod] = useState<ChartPeriod>('all-time');
  return (
    <>
      <SectionHeader
        title="Progress"
        accessory={
          <ChipGroup label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
        }
      />
      <ChartCards period={period} />
    </>
  );
});
