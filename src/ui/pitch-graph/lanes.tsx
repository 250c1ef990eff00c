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

/** The lanes' parent spans this many semitones, so a position in percent is a MIDI number. */
const SEMITONE_COUNT = 100;

const ShadedLane = memo(function ShadedLane({ midi }: { midi: number }): ReactNode {
  const backgroundColor = useColors().shadedLane;
  return <View style={[styles.shadedLane, { bottom: `${midi - 0.5}%`, backgroundColor }]} />;
});

const NamedLane = memo(function NamedLane({
  midi,
  label,
}: {
  midi: number;
  label: string;
}): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.namedLane, { bottom: `${midi}%` }]}>
      <Text variant="axis" color="textMuted" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <View style={[styles.line, { backgroundColor: colors.line }]} />
    </View>
  );
});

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
  const key = keyRoot === undefined ? undefined : { root: keyRoot, mode: keyMode };
  const scalePitchClasses = getScalePitchClasses(key ?? { root: 0, mode: 'major' });
  const isInScale = (midi: number): boolean => scalePitchClasses.includes(getPitchClass(midi));
  const isDense = pixelsPerSemitone < TYPOGRAPHY.axis.fontSize;

  function renderLane(midi: number): ReactNode {
    if (!isInScale(midi)) return <ShadedLane key={midi} midi={midi} />;
    const label = isDense && isInScale(midi + 1) ? '' : formatNote(midi, { naming, key });
    return <NamedLane key={midi} midi={midi} label={label} />;
  }

  // A zoom changes only this height, so the lanes that were in view do not render again.
  return (
    <View style={[styles.lanes, { height: SEMITONE_COUNT * pixelsPerSemitone }]}>
      {listIntegers(Math.ceil(lowMidi), Math.floor(highMidi)).map(renderLane)}
    </View>
  );
});

const styles = StyleSheet.create({
  lanes: { position: 'absolute', left: 0, right: 0, bottom: '100%' },
  shadedLane: { position: 'absolute', left: 0, right: 0, height: '1%', zIndex: -1 },
  namedLane: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    marginBottom: -LABEL_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { width: LABEL_WIDTH, paddingLeft: SPACING.sm },
  line: { flex: 1, height: 1 },
});
