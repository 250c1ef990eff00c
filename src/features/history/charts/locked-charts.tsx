import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADIUS, SPACING, useColors } from '../../../ui/theme';
import { useLayoutSize } from '../../../ui/use-layout-size';
import { computeChartLayout } from './chart-layout';
import { ChartPlot } from './chart-plot';
import { createNumberAxis } from './value-axes';

/** An illustration, drawn without figures so that it cannot be taken for the user's results. */
const PREVIEW_POINTS = [7, 8, 7.5, 9, 10, 9.5, 12, 12.5, 14].map((value, index) => ({
  date: new Date(index),
  values: [value],
}));

export const LockedCharts = memo(function LockedCharts(): ReactNode {
  const colors = useColors();
  const [{ width }, handleLayout] = useLayoutSize();
  return (
    <Card title="Progress charts">
      <View accessible role="img" aria-label="An example chart, locked" onLayout={handleLayout}>
        <View style={styles.preview}>
          <ChartPlot
            layout={computeChartLayout(PREVIEW_POINTS, width, createNumberAxis)}
            width={width}
            selectedIndex={PREVIEW_POINTS.length - 1}
          />
        </View>
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <View style={[styles.lock, { backgroundColor: colors.line }]}>
            <Lock size={24} color={colors.text} />
          </View>
        </Column>
      </View>
      <Text color="textMuted">
        Watch your range grow, and your long tones get longer and steadier.
      </Text>
      <Button label="Unlock with Premium" onPress={() => router.navigate('/premium')} />
    </Card>
  );
});

const styles = StyleSheet.create({
  preview: { opacity: 0.4 },
  lock: { padding: SPACING.lg, borderRadius: RADIUS.pill },
});
