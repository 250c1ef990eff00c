import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import {
  getProgressionKey,
  transposeProgression,
  type ProgressionDraft,
} from '../../../core/model/progression';
import { formatCount } from '../../../core/text/quantities';
import { useSettings } from '../../../live/storage/use-settings';
import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/button-row';
import { Card } from '../../../ui/card';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { SectionHeader } from '../../../ui/section-header';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { SPACING } from '../../../ui/theme';
import { useWindowLayout } from '../../../ui/use-window-layout';
import { navigateBack, StackScreen } from '../../../widgets/stack-screen';
import { SoundFailureNotice } from '../../../widgets/sound-failure-notice';
import { TimingControls } from '../timing-controls';
import { ChordList } from './chord-list';
import { ChordPalette } from './chord-palette';
import { DiscardGuard } from './discard-guard';
import { useDraftPreview } from './use-draft-preview';
import { useProgressionDraft } from './use-progression-draft';

interface ProgressionEditorProps {
  initialDraft: ProgressionDraft;
  /** The progression that Save replaces. Without it, Save creates one. */
  existingId?: string;
}

export function ProgressionEditor({ initialDraft, existingId }: ProgressionEditorProps): ReactNode {
  const { draft, errors, isDirty, isSaved, updateDraft, addChord, saveDraft } = useProgressionDraft(
    initialDraft,
    existingId,
  );
  const { playingIndex, togglePlayback, playChord } = useDraftPreview(draft);
  const { isLandscape, isCompact } = useWindowLayout();
  const hasTwoColumns = isLandscape && isCompact;
  const nameInputRef = useRef<TextInput>(null);
  const namingOptions = { key: getProgressionKey(draft), naming: useSettings().naming };
  const footerError = errors.chords ?? errors.storage;

  // An effect, so that the discard guard has been disabled before the screen is removed.
  useEffect(() => {
    if (!isSaved) return;
    if (existingId === undefined) router.dismissTo('/progressions');
    else navigateBack('/progressions');
  }, [isSaved, existingId]);

  async function handleSave(): Promise<void> {
    const saveErrors = await saveDraft();
    if (saveErrors.name) nameInputRef.current?.focus();
  }

  return (
    <StackScreen
      title={existingId === undefined ? 'New progression' : 'Edit progression'}
      parentHref="/progressions"
      isWide={hasTwoColumns}
      footer={
        <>
          {footerError && <Notice severity="error" message={footerError} />}
          <ButtonRow>
            <Button
              label={playingIndex === null ? 'Play' : 'Stop'}
              icon={playingIndex === null ? Play : Square}
              variant="secondary"
              isDisabled={draft.chords.length === 0}
              onPress={togglePlayback}
            />
            <Button label="Save" onPress={() => void handleSave()} />
          </ButtonRow>
        </>
      }
    >
      <SoundFailureNotice />
      <Column style={hasTwoColumns && styles.landscape}>
        <Column style={hasTwoColumns && styles.landscapeColumn}>
          <TextField
            ref={nameInputRef}
            label="Name"
            value={draft.name}
            errorMessage={errors.name}
            returnKeyType="done"
            onChangeText={(name) => updateDraft({ name })}
          />
          <ChordPalette
            namingOptions={namingOptions}
            onKeyChange={(key) => updateDraft(transposeProgression(draft, key))}
            onSelect={(chord) => {
              playChord(chord);
              addChord(chord);
            }}
          />
        </Column>
        <Column style={hasTwoColumns && styles.landscapeColumn}>
          <SectionHeader
            title="Your progression"
            accessory={
              <Text color="textMuted" aria-live="polite">
                {formatCount(draft.chords.length, 'chord')}
              </Text>
            }
          />
          <ChordList
            chords={draft.chords}
            playingIndex={playingIndex}
            namingOptions={namingOptions}
            onChange={(chords) => updateDraft({ chords })}
            onPlayChord={playChord}
          />
          <Card>
            <TimingControls timing={draft} onChange={updateDraft} />
          </Card>
        </Column>
      </Column>
      <DiscardGuard isDirty={isDirty} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row', columnGap: SPACING.xl },
  landscapeColumn: { flex: 1 },
});
