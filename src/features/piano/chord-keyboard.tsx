import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { expandAccidentals, formatSpelling } from '../../core/music/note-names';
import { formatChordName, type ChordNamingOptions } from '../../core/piano/chord-names';
import type { ChordRef } from '../../core/piano/chords';
import type { Hand } from '../../core/piano/fingering';
import { KEYBOARD_RANGES, type Voicing } from '../../core/piano/voicing';
import { useRuntime } from '../../live/runtime-context';
import { Keyboard } from '../../ui/keyboard/keyboard';
import type { KeyboardHandle } from '../../ui/keyboard/use-pressed-keys';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, TYPOGRAPHY } from '../../ui/theme';
import { useWindowLayout } from '../../ui/use-window-layout';
import { ComputerKeys } from './computer-keys';

interface ChordKeyboardProps {
  /** Shown above the chord's name in portrait and beside it in landscape. */
  chordSelector: ReactNode;
  chord: ChordRef;
  voicing: Voicing;
  nextVoicing?: Voicing;
  /** Chord tones that the learner has pressed. */
  matchedMidis?: number[];
  hand: Hand;
  namingOptions: ChordNamingOptions;
  onNoteOn: (midi: number) => void;
}

/** A chord's name and notes, over a playable keyboard that shows its fingering. */
export function ChordKeyboard({
  chordSelector,
  chord,
  voicing,
  nextVoicing,
  matchedMidis = [],
  hand,
  namingOptions,
  onNoteOn,
}: ChordKeyboardProps): ReactNode {
  const { piano } = useRuntime();
  const { isLandscape, isCompact, isLarge } = useWindowLayout();
  const keyboardRef = useRef<KeyboardHandle>(null);
  const chordName = formatChordName(chord, namingOptions);
  const hasLongName = voicing.length > 3 && !isLarge;
  const noteNames = voicing.map((note) => formatSpelling(note.spelling, namingOptions));

  return (
    <>
      <Column style={isLandscape && styles.landscapeHeader}>
        <View style={isLandscape && styles.landscapeSelector}>{chordSelector}</View>
        <Row
          justify="space-between"
          align="baseline"
          canWrap
          gap="none"
          style={isLandscape && styles.landscapeNames}
        >
          <Text
            role="heading"
            aria-level={2}
            aria-label={expandAccidentals(chordName)}
            variant={isCompact || hasLongName ? 'heading' : 'title'}
            style={!isCompact && styles.tallName}
          >
            {chordName}
          </Text>
          <Text variant={hasLongName ? 'caption' : 'body'} color="textMuted">
            {noteNames.join(' · ')}
          </Text>
        </Row>
      </Column>
      <View style={styles.keyboard}>
        <Keyboard
          ref={keyboardRef}
          {...KEYBOARD_RANGES[hand]}
          naming={namingOptions.naming}
          musicalKey={namingOptions.key}
          marks={voicing.map(({ midi, finger }) => ({
            midi,
            label: matchedMidis.includes(midi) ? '✓' : `${finger}`,
            description: `finger ${finger}`,
            color: matchedMidis.includes(midi) ? 'inTune' : 'accent',
          }))}
          upcomingMidis={nextVoicing?.map((note) => note.midi)}
          onNoteOn={onNoteOn}
          onNoteOff={piano.releaseKey}
        />
      </View>
      <ComputerKeys keyboardRef={keyboardRef} lowMidi={KEYBOARD_RANGES[hand].lowMidi} />
    </>
  );
}

const styles = StyleSheet.create({
  landscapeHeader: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.xl },
  landscapeSelector: { flex: 5 },
  landscapeNames: { flex: 2, flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-end' },
  tallName: { lineHeight: TYPOGRAPHY.title.lineHeight },
  keyboard: { flexGrow: 1, minHeight: 140, maxHeight: 640 },
});
