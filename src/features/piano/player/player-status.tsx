import Circle from 'lucide-react-native/icons/circle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatNote } from '../../../core/music/note-names';
import {
  formatChordName,
  formatChordSymbol,
  type ChordNamingOptions,
} from '../../../core/piano/chord-names';
import type { ChordRef } from '../../../core/piano/chords';
import { Announcement } from '../../../ui/announcement';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { TYPOGRAPHY, useColors } from '../../../ui/theme';
import type { Player } from './use-player';

interface PlayerStatusProps {
  player: Player;
  chords: ChordRef[];
  namingOptions: ChordNamingOptions;
}

function getPrompt({ player, chords, namingOptions }: PlayerStatusProps): string {
  const { mode, chordIndex, countInBeat, practice } = player;
  if (countInBeat !== null) return `Get ready… ${countInBeat}`;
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
  const { player, chords, namingOptions } = props;
  const colors = useColors();
  const prompt = getPrompt(props);
  const isPracticing = player.mode === 'practicing';
  return (
    <Row style={styles.row}>
      <Text variant="label" color={isPracticing ? 'accent' : 'text'} style={styles.prompt}>
        {prompt}
      </Text>
      {player.nextChordIndex !== null && (
        <Row gap="xs">
          <Circle size={10} strokeWidth={4} color={colors.textMuted} />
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
  prompt: { flex: 1 },
});
