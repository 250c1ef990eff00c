import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  formatChordName,
  formatChordSymbol,
  formatNumeral,
  type ChordNamingOptions,
} from '../../core/piano/chord-names';
import type { ChordRef } from '../../core/piano/chords';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, RADIUS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const CHARACTER_WIDTH = 8;
const LABEL_MARGIN = 10;

export interface ChordChipsProps {
  chords: ChordRef[];
  namingOptions: ChordNamingOptions;
  selectedIndex?: number;
  onSelect: (index: number) => void;
}

/** Estimates the chip width that fits the longest numeral or symbol of `chords`. */
export function useMinChipWidth(chords: ChordRef[], namingOptions: ChordNamingOptions): number {
  const { fontScale } = useWindowDimensions();
  const labels = chords.flatMap((chord) => [
    formatNumeral(chord),
    formatChordSymbol(chord, namingOptions),
  ]);
  return Math.max(
    MIN_TOUCH_SIZE,
    ...labels.map((label) => (label.length * CHARACTER_WIDTH + LABEL_MARGIN) * fontScale),
  );
}

export function ChordChip({
  chords,
  index,
  namingOptions,
  selectedIndex,
  onSelect,
}: ChordChipsProps & { index: number }): ReactNode {
  const colors = useColors();
  const chord = chords[index];
  const isSelected = selectedIndex === undefined ? undefined : index === selectedIndex;
  const textColor = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      label={`${formatNumeral(chord)}, ${formatChordName(chord, namingOptions)}`}
      isSelected={isSelected}
      onPress={() => onSelect(index)}
      style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors.card }]}
    >
      <Text variant="label" color={textColor}>
        {formatNumeral(chord)}
      </Text>
      <Text variant="caption" color={textColor}>
        {formatChordSymbol(chord, namingOptions)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
});
