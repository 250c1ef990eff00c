import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { getProgressionKey, type Progression } from '../../../core/model/progression';
import { useSettings } from '../../../live/storage/use-settings';
import { Column, Row } from '../../../ui/layout';
import { useWindowLayout } from '../../../ui/use-window-layout';
import { StackScreen } from '../../../widgets/stack-screen';
import { ChordKeyboard } from '../chord-keyboard';
import { ProgressionLoader } from '../progression-loader';
import { SoundFailureNotice } from '../../../widgets/sound-failure-notice';
import { ChordStrip } from './chord-strip';
import { PlaybackOptions } from './playback-options';
import { PlayerStatus } from './player-status';
import { ProgressionActions } from './progression-actions';
import { TransportControls } from './transport-controls';
import { usePlayer } from './use-player';

function ProgressionPlayer({ progression }: { progression: Progression }): ReactNode {
  const { isLandscape, isCompact } = useWindowLayout();
  const isStatusInFooter = isLandscape && isCompact;
  const key = useMemo(() => getProgressionKey(progression), [progression]);
  const namingOptions = { key, naming: useSettings().naming };
  const player = usePlayer(progression);
  const { chords } = progression;
  const { chordIndex, nextChordIndex, voicings } = player;
  const status = (
    <PlayerStatus player={player} progression={progression} namingOptions={namingOptions} />
  );

  return (
    <StackScreen
      title={progression.name}
      parentHref="/progressions"
      isWide
      actions={<ProgressionActions progression={progression} />}
      footer={
        <Row gap="xl">
          {isStatusInFooter && <Column flex={1}>{status}</Column>}
          <Column flex={1}>
            <TransportControls player={player} />
          </Column>
        </Row>
      }
    >
      <SoundFailureNotice />
      <ChordKeyboard
        chordSelector={
          <ChordStrip
            chords={chords}
            namingOptions={namingOptions}
            selectedIndex={chordIndex}
            onSelect={player.selectChord}
          />
        }
        chord={chords[chordIndex]}
        voicing={voicings[chordIndex]}
        nextVoicing={nextChordIndex === null ? undefined : voicings[nextChordIndex]}
        matchedMidis={player.practice.matchedMidis}
        hand={player.hand}
        namingOptions={namingOptions}
        onNoteOn={player.pressKey}
      />
      {!isStatusInFooter && status}
      <PlaybackOptions progression={progression} />
    </StackScreen>
  );
}

export function PlayerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // `key` resets the chord index, which an edit can put out of range.
  return (
    <ProgressionLoader id={id}>
      {(progression) => (
        <ProgressionPlayer key={progression.chords.length} progression={progression} />
      )}
    </ProgressionLoader>
  );
}
