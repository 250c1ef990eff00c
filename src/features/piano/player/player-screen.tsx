import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';

import {
  getProgressionKey,
  transposeProgression,
  type Progression,
} from '../../../core/model/progression';
import { useSettings } from '../../../live/storage/use-settings';
import { Column, Row } from '../../../ui/layout';
import { useWindowLayout } from '../../../ui/use-window-layout';
import { StackScreen } from '../../../widgets/stack-screen';
import { ChordKeyboard } from '../chord-keyboard';
import { ProgressionLoader } from '../progression-loader';
import { SoundFailureNotice } from '../../../widgets/sound-failure-notice';
import { ChordStrip } from './chord-strip';
import { PlaybackOptions, type PlaybackOverrides } from './playback-options';
import { PlayerStatus } from './player-status';
import { ProgressionActions } from './progression-actions';
import { TransportControls } from './transport-controls';
import { usePlayer } from './use-player';

function applyOverrides(
  progression: Progression,
  { key, ...timing }: PlaybackOverrides,
): Progression {
  return transposeProgression({ ...progression, ...timing }, key ?? getProgressionKey(progression));
}

function ProgressionPlayer({ original }: { original: Progression }): ReactNode {
  const { isLandscape } = useWindowLayout();
  const { naming } = useSettings();
  const [overrides, setOverrides] = useState<PlaybackOverrides>({});
  const progression = useMemo(() => applyOverrides(original, overrides), [original, overrides]);
  const namingOptions = useMemo(
    () => ({ key: getProgressionKey(progression), naming }),
    [progression, naming],
  );
  const player = usePlayer(progression);
  const { chords } = progression;
  const { chordIndex, nextChordIndex, voicings } = player;
  const status = <PlayerStatus player={player} chords={chords} namingOptions={namingOptions} />;

  return (
    <StackScreen
      title={original.name}
      parentHref="/progressions"
      isWide
      actions={<ProgressionActions progression={original} />}
      footer={
        <Row gap="xl">
          {isLandscape && <Column flex={1}>{status}</Column>}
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
      {!isLandscape && status}
      <PlaybackOptions
        progression={progression}
        onChange={(changes) => setOverrides({ ...overrides, ...changes })}
      />
    </StackScreen>
  );
}

export function PlayerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The key resets the position and the overrides after the progression has been edited.
  return (
    <ProgressionLoader id={id}>
      {(progression) => (
        <ProgressionPlayer key={JSON.stringify(progression)} original={progression} />
      )}
    </ProgressionLoader>
  );
}
