import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseWallClockTime } from '../../../core/model/dates';
import { expandAccidentals } from '../../../core/music/note-names';
import type { Resolution, TimeSeries } from '../../../storage/time-series';
import { Adjustable } from '../../../ui/adjustable';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { TYPOGRAPHY } from '../../../ui/theme';
import { useLayoutSize } from '../../../ui/use-layout-size';
import { computeChartLayout, findNearestIndex } from './chart-layout';
import { ChartPlot } from './chart-plot';
import type { Measure } from './measures';

const AXIS_WIDTH = 40;
const DATE_PATTERNS: Record<Resolution, string> = {
  day: 'd MMM yyyy',
  month: 'MMM yyyy',
  year: 'yyyy',
};

interface TimeChartProps<Summary> {
  /** Must have at least one period. */
  series: TimeSeries<Summary>;
  measure: Measure<Summary>;
}

/** A chart whose points can be read one by one, by touch, keyboard or screen reader. */
export function TimeChart<Summary>({ series, measure }: TimeChartProps<Summary>): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const points = series.periods.map(({ periodKey, summary }) => ({
    periodKey,
    date: parseWallClockTime(periodKey),
    values: measure.getValues(summary),
  }));
  const lastIndex = points.length - 1;
  const selected = points.find(({ periodKey }) => periodKey === selectedKey) ?? points[lastIndex];
  const layout = computeChartLayout(points, width, measure.createAxis);
  const label = `${measure.label} each ${series.resolution}`;
  const formatPeriod = (date: Date): string => format(date, DATE_PATTERNS[series.resolution]);

  return (
    <Column gap="sm">
      <Row align="baseline" canWrap>
        <Text variant="heading">{measure.formatValues(selected.values)}</Text>
        <Text variant="caption" color="textMuted">
          {formatPeriod(selected.date)}
        </Text>
      </Row>
      <View style={styles.plot} onLayout={handleLayout}>
        <Adjustable
          label={label}
          value={points.indexOf(selected)}
          valueText={expandAccidentals(
            `${measure.formatValues(selected.values)}, ${formatPeriod(selected.date)}`,
          )}
          min={0}
          max={lastIndex}
          step={1}
          findValueAt={(x) => findNearestIndex(layout, x)}
          onChange={(index) => setSelectedKey(points[index].periodKey)}
        >
          <ChartPlot layout={layout} width={width} selectedIndex={points.indexOf(selected)} />
        </Adjustable>
        {layout.ticks.map(({ value, y }) => (
          <Text
            key={value}
            aria-hidden
            variant="axis"
            color="textMuted"
            style={[styles.tick, { top: y }]}
          >
            {measure.formatTick(value)}
          </Text>
        ))}
        <Row aria-hidden justify={lastIndex === 0 ? 'center' : 'space-between'}>
          {[...new Set([0, lastIndex])].map((index) => (
            <Text key={index} variant="axis" color="textMuted">
              {formatPeriod(points[index].date)}
            </Text>
          ))}
        </Row>
      </View>
      <Text variant="caption" color="textMuted">
        {label}.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { marginLeft: AXIS_WIDTH },
  tick: { position: 'absolute', left: -AXIS_WIDTH, marginTop: -TYPOGRAPHY.axis.lineHeight / 2 },
});
