import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MidiRange } from '../../core/graph/midi-range';
import { listIntegers } from '../../core/math/numbers';
import { getScalePitchClasses, type KeyMode } from '../../core/music/keys';
import { formatNote, type NoteNaming } from '../../core/music/note-names';
import { getPitchClass } from '../../core/music/tuning';
import { Text } from '../text';
import { SPACING, TYPOGRAPHY, useColors } from '../theme';

export const LABEL_WIDTH = 46;

const LABEL_HEIGHT = 20;

interface LanesProps extends MidiRange {
  pixelsPerSemitone: number;
  naming: NoteNaming;
  /** The key is passed as primitives, so that `memo` compares it by value. */
  keyRoot?: number;
  keyMode?: KeyMode;
}

/** Names the notes of the key (the white keys without one) and shades the others. */
export const Lanes = memo(function Lanes({
  lowMidi,
  highMidi,
  pixelsPerSemitone,
  naming,
  keyRoot,
  keyMode = 'major',
}: LanesProps): ReactNode {
  const colors = useColors();
  const key = keyRoot === undefined ? undefined : { root: keyRoot, mode: keyMode };
  const scalePitchClasses = getScalePitchClasses(key ?? { root: 0, mode: 'major' });
  const isInScale = (midi: number): boolean => scalePitchClasses.includes(getPitchClass(midi));
  const isDense = pixelsPerSemitone < TYPOGRAPHY.axis.fontSize;

  return listIntegers(Math.floor(lowMidi), Math.ceil(highMidi)).map((midi) => {
    const y = -midi * pixelsPerSemitone;
    if (!isInScale(midi)) {
      const shade = {
        top: y - pixelsPerSemitone / 2,
        height: pixelsPerSemitone,
        backgroundColor: colors.shadedLane,
      };
      return <View key={midi} style={[styles.shadedLane, shade]} />;
    }
    const isLabelHidden = isDense && isInScale(midi + 1);
    return (
      <View key={midi} style={[styles.namedLane, { top: y - LABEL_HEIGHT / 2 }]}>
        <Text variant="axis" color="textMuted" numberOfLines={1} style={styles.label}>
          {isLabelHidden ? '' : formatNote(midi, { naming, key })}
        </Text>
        <View style={[styles.line, { backgroundColor: colors.line }]} />
      </View>
    );
  });
});

const styles = StyleSheet.create({
  shadedLane: { position: 'absolute', left: 0, right: 0, zIndex: -1 },
  namedLane: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { width: LABEL_WIDTH, paddingLeft: SPACING.sm },
  line: { flex: 1, height: 1 },
});
