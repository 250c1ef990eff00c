import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import {
  getProgressionKey,
  transposeProgression,
  type ProgressionDraft,
} from '../../../core/model/progression';
import { getKeyChords, type ChordRef } from '../../../core/piano/chords';
import { voiceChord } from '../../../core/piano/voicing';
import { formatCount } from '../../../core/text/quantities';
import { useSettings } from '../../../live/storage/use-settings';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { SectionHeader } from '../../../ui/section-header';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { KeyPicker } from '../../../widgets/key-picker';
import { navigateBack, StackScreen } from '../../../widgets/stack-screen';
import { ChordGrid } from '../chord-grid';
import { SoundFailureNotice } from '../../../widgets/sound-failure-notice';
import { TimingControls } from '../timing-controls';
import { usePianoSession } from '../use-piano-session';
import { ChordList } from './chord-list';
import { DiscardGuard } from './discard-guard';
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
  const { playVoicing } = usePianoSession('progressions', false);
  const [hasSevenths, setHasSevenths] = useState(false);
  const nameInputRef = useRef<TextInput>(null);
  const key = getProgressionKey(draft);
  const namingOptions = { key, naming: useSettings().naming };
  const keyChords = getKeyChords(key.mode, hasSevenths ? 'seventh' : 'triad');
  const footerError = errors.chords ?? errors.storage;

  // An effect, so that the discard guard has been disabled before the screen is removed.
  useEffect(() => {
    if (!isSaved) return;
    if (existingId === undefined) router.dismissTo('/progressions');
    else navigateBack('/progressions');
  }, [isSaved, existingId]);

  function playChord(chord: ChordRef): void {
    playVoicing(voiceChord(chord, { key, hand: 'right', inversion: 0 }));
  }

  async function handleSave(): Promise<void> {
    const saveErrors = await saveDraft();
    if (saveErrors.name) nameInputRef.current?.focus();
  }

  return (
    <StackScreen
      title={existingId === undefined ? 'New progression' : 'Edit progression'}
      parentHref="/progressions"
      footer={
        <>
          {footerError && <Notice severity="error" message={footerError} />}
          <Button label="Save" onPress={() => void handleSave()} />
        </>
      }
    >
      <SoundFailureNotice />
      <TextField
        ref={nameInputRef}
        label="Name"
        value={draft.name}
        errorMessage={errors.name}
        returnKeyType="done"
        onChangeText={(name) => updateDraft({ name })}
      />
      <Row canWrap>
        <KeyPicker
          value={key}
          onChange={(nextKey) => updateDraft(transposeProgression(draft, nextKey))}
        />
        <Chip
          label="Sevenths"
          isSelected={hasSevenths}
          onPress={() => setHasSevenths(!hasSevenths)}
        />
      </Row>
      <ChordGrid
        chords={keyChords}
        namingOptions={namingOptions}
        onSelect={(index) => {
          playChord(keyChords[index]);
          addChord(keyChords[index]);
        }}
      />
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
        namingOptions={namingOptions}
        onChange={(chords) => updateDraft({ chords })}
        onPlayChord={playChord}
      />
      <Card>
        <TimingControls timing={draft} onChange={updateDraft} />
      </Card>
      <DiscardGuard isDirty={isDirty} />
    </StackScreen>
  );
}
