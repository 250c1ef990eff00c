import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getKeyChords } from '../../core/piano/chords';
import { useSettings } from '../../live/storage/use-settings';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { KeyPicker } from '../../widgets/key-picker';
import { ChordGrid } from './chord-grid';
import { ChordKeyboard } from './chord-keyboard';
import { FingeringAnnouncement } from './fingering-announcement';
import { ProgressionRow } from './progression-row';
import { SoundFailureNotice } from '../../widgets/sound-failure-notice';
import { useChordExplorer } from './use-chord-explorer';
import { VoicingChips } from './voicing-chips';

export function PianoScreen(): ReactNode {
  const explorer = useChordExplorer();
  const { key, selection, displayed } = explorer;
  const namingOptions = { key, naming: useSettings().naming };
  const chords = getKeyChords(key.mode, selection.size);
  const selectedIndex = chords.findIndex(
    ({ degree, quality }) =>
      degree === displayed.chord.degree && quality === displayed.chord.quality,
  );

  return (
    <Screen title="Piano" isWide actions={<KeyPicker value={key} onChange={explorer.changeKey} />}>
      <SoundFailureNotice />
      <ChordKeyboard
        chordSelector={
          <ChordGrid
            chords={chords}
            namingOptions={namingOptions}
            selectedIndex={selectedIndex}
            onSelect={(chordIndex) => explorer.changeSelection({ chordIndex })}
          />
        }
        chord={displayed.chord}
        voicing={displayed.voicing}
        hand={selection.hand}
        namingOptions={namingOptions}
        onNoteOn={explorer.pressKey}
      />
      {explorer.playingId === null && (
        <FingeringAnnouncement voicing={displayed.voicing} namingOptions={namingOptions} />
      )}
      <VoicingChips selection={selection} onChange={explorer.changeSelection} />
      <Column gap="sm">
        <SectionHeader
          title="Progressions"
          accessory={
            <Button
              label="See all"
              variant="text"
              onPress={() => router.navigate('/progressions')}
            />
          }
        />
        {explorer.progressions.map((progression) => (
          <ProgressionRow
            key={progression.id}
            progression={progression}
            playingId={explorer.playingId}
            onPlayingIdChange={explorer.setPlayingId}
          />
        ))}
      </Column>
    </Screen>
  );
}
