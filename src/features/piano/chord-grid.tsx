import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../ui/theme';
import { useLayoutSize } from '../../ui/use-layout-size';
import { ChordChip, useMinChipWidth, type ChordChipsProps } from './chord-chip';

const GAP = SPACING.xs;

/** The chords of a key in one row, or in equal rows where they do not fit. */
export function ChordGrid(props: ChordChipsProps): ReactNode {
  const { chords, namingOptions } = props;
  const [{ width }, handleLayout] = useLayoutSize();
  const cellWidth = useMinChipWidth(chords, namingOptions) + GAP;
  const maxColumnCount = width === 0 ? chords.length : Math.max(1, Math.floor(width / cellWidth));
  const rowCount = Math.ceil(chords.length / maxColumnCount);
  // Slightly under 100%, because rounding could otherwise wrap the last cell of a row.
  const cellPercent = 99.9 / Math.ceil(chords.length / rowCount);

  return (
    <View role="group" aria-label="Chords of the key" style={styles.grid} onLayout={handleLayout}>
      {chords.map((_, index) => (
        <View key={index} style={[styles.cell, { width: `${cellPercent}%` }]}>
          <ChordChip {...props} index={index} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
});
