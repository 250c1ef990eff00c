import Circle from 'lucide-react-native/icons/circle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Progression } from '../../../core/model/progression';
import { formatNote } from '../../../core/music/note-names';
import {
  formatChordName,
  formatChordSymbol,
  type ChordNamingOptions,
} from '../../../core/piano/chord-names';
import { Announcement } from '../../../ui/announcement';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { TYPOGRAPHY, useColors } from '../../../ui/theme';
import { BeatDots } from './beat-dots';
import type { Player } from './use-player';

interface PlayerStatusProps {
  player: Player;
  progression: Progression;
  namingOptions: ChordNamingOptions;
}

function getPrompt({ player, progression: { chords }, namingOptions }: PlayerStatusProps): string {
  const { mode, chordIndex, position, practice } = player;
  if (position?.isCountIn) return `Get ready… ${position.beatNumber}`;
  if (mode !== 'practicing') return `Chord ${chordIndex + 1} of ${chords.length}`;
  if (practice.wrongMidi !== null) {
    return `That was ${formatNote(practice.wrongMidi, namingOptions)}. Try the numbered keys.`;
  }
  if (chordIndex === 0 && practice.completedRoundCount > 0) {
    return `Well played! Now round ${practice.completedRoundCount + 1}.`;
  }
  return `Your turn: play ${formatChordName(chords[chordIndex], namingOptions)}`;
}

export function PlayerStatus(props: PlayerStatusProps): ReactNode {
  const { player, namingOptions } = props;
  const { chords, beatsPerChord } = props.progression;
  const { position } = player;
  const colors = useColors();
  const prompt = getPrompt(props);
  const isPracticing = player.mode === 'practicing';
  return (
    <Row style={styles.row}>
      <Column flex={1} gap="xs">
        <Text variant="label" color={isPracticing ? 'accent' : 'text'}>
          {prompt}
        </Text>
        {position && !position.isCountIn && (
          <BeatDots beatNumber={position.beatNumber} beatCount={beatsPerChord} />
        )}
      </Column>
      {player.nextChordIndex !== null && (
        <Row gap="xs">
          <Circle aria-hidden size={10} strokeWidth={4} color={colors.textMuted} />
          <Text color="textMuted">
            Next: {formatChordSymbol(chords[player.nextChordIndex], namingOptions)}
          </Text>
        </Row>
      )}
      <Announcement message={isPracticing ? prompt : ''} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Reserves two lines, so that a longer prompt does not resize the keys under the fingers.
  row: { minHeight: 2 * TYPOGRAPHY.label.lineHeight },
});
