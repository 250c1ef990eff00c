import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NoteResult } from '../../core/model/note-result';
import type { MusicalKey } from '../../core/music/keys';
import { expandAccidentals } from '../../core/music/note-names';
import { SEMITONES_PER_OCTAVE } from '../../core/music/tuning';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useNoteNames } from '../../widgets/use-note-names';

interface ScaleLadderProps {
  musicalKey: MusicalKey;
  targetMidis: readonly number[];
  /** The results of the first notes. */
  notes?: readonly NoteResult[];
  currentIndex?: number;
  onPressNote?: (midi: number) => void;
}

const APPEARANCE_BY_STATUS = {
  pending: { fill: 'line', Icon: null, description: 'not sung yet' },
  current: { fill: 'accent', Icon: null, description: 'now' },
  hit: { fill: 'inTune', Icon: Check, description: 'in tune' },
  skipped: { fill: 'textMuted', Icon: X, description: 'skipped' },
} as const;

function getStatus(
  note: NoteResult | undefined,
  isCurrent: boolean,
): keyof typeof APPEARANCE_BY_STATUS {
  if (note === undefined) return isCurrent ? 'current' : 'pending';
  return note.isHit ? 'hit' : 'skipped';
}

/** The eight notes as steps whose heights follow their pitch, so that semitones look smaller. */
export function ScaleLadder({
  musicalKey,
  targetMidis,
  notes = [],
  currentIndex,
  onPressNote,
}: ScaleLadderProps): ReactNode {
  const colors = useColors();
  const { formatName, getLabel } = useNoteNames(musicalKey);
  const lowestMidi = Math.min(...targetMidis);

  function renderStep(midi: number, index: number): ReactNode {
    const { fill, Icon, description } =
      APPEARANCE_BY_STATUS[getStatus(notes[index], index === currentIndex)];
    const semitones = midi - lowestMidi;
    const content = (
      <>
        <View style={{ flexGrow: SEMITONES_PER_OCTAVE - semitones }} />
        <View style={[styles.bar, { flexGrow: semitones, backgroundColor: colors[fill] }]}>
          {Icon && <Icon size={16} strokeWidth={3} color={colors.onAccent} />}
        </View>
        <Text variant="caption" align="center" maxFontSizeMultiplier={1.2} style={styles.name}>
          {getLabel(midi).name}
        </Text>
      </>
    );
    return onPressNote ? (
      <Touchable
        key={index}
        label={`Hear ${formatName(midi)}`}
        onPress={() => onPressNote(midi)}
        style={styles.step}
      >
        {content}
      </Touchable>
    ) : (
      <View
        key={index}
        accessible
        role="img"
        aria-label={expandAccidentals(`${formatName(midi)}, ${description}`)}
        style={styles.step}
      >
        {content}
      </View>
    );
  }

  return (
    <Row gap="xs" align="stretch" style={styles.ladder}>
      {targetMidis.map(renderStep)}
    </Row>
  );
}

const styles = StyleSheet.create({
  ladder: { flexGrow: 1, minHeight: 84, maxHeight: 620 },
  step: { flex: 1 },
  bar: {
    flexBasis: 22,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 3,
  },
  // Names such as Sol♯ are wider than a step on a small phone.
  name: { marginTop: SPACING.xs, marginHorizontal: -SPACING.sm },
});
