import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../ui/theme';
import { useLayoutSize } from '../../../ui/use-layout-size';
import { ChordChip, useMinChipWidth, type ChordChipsProps } from '../chord-chip';

const GAP = SPACING.xs;

/** A progression's chords in one row, which scrolls to keep the selected chord in view. */
export function ChordStrip(props: ChordChipsProps & { selectedIndex: number }): ReactNode {
  const { chords, namingOptions, selectedIndex } = props;
  const scrollViewRef = useRef<ScrollView>(null);
  const [{ width }, handleLayout] = useLayoutSize();
  const chipWidth = Math.max(
    useMinChipWidth(chords, namingOptions),
    (width + GAP) / chords.length - GAP,
  );
  const scrollX = Math.max(0, selectedIndex * (chipWidth + GAP) - (width - chipWidth) / 2);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollX, animated: false });
  }, [scrollX]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      onLayout={handleLayout}
    >
      {chords.map((_, index) => (
        <View key={index} style={{ width: chipWidth }}>
          <ChordChip {...props} index={index} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: GAP } });
