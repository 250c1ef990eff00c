import { type ReactNode, useState } from 'react';

import { MAX_PATTERN_NAME_LENGTH, type OwnPattern } from '../../../core/model/warm-up';
import { parseName } from '../../../core/text/names';
import { formatPattern, parsePattern } from '../../../core/warm-ups/pattern-text';
import { useRuntime } from '../../../live/runtime-context';
import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/button-row';
import { Dialog } from '../../../ui/dialog';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { SoundFailureNotice } from '../../../widgets/sound-failure-notice';
import { usePatternPreview } from './use-pattern-preview';

const DEFAULT_NAME = 'My pattern';

interface PatternDialogProps {
  /** Omitted for a new pattern. */
  pattern?: OwnPattern;
  onSave: (pattern: OwnPattern) => void;
  onClose: () => void;
}

export function PatternDialog({ pattern, onSave, onClose }: PatternDialogProps): ReactNode {
  const { services } = useRuntime();
  const playPreview = usePatternPreview();
  const initialNotesText = formatPattern(pattern?.degrees ?? []);
  const initialNameText = pattern?.name ?? DEFAULT_NAME;
  const [notesText, setNotesText] = useState(initialNotesText);
  const [nameText, setNameText] = useState(initialNameText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const notesResult = parsePattern(notesText);
  const nameResult = parseName(nameText, MAX_PATTERN_NAME_LENGTH);

  function previewPattern(): void {
    setHasSubmitted(true);
    if (notesResult.isValid) playPreview(notesResult.degrees);
  }

  function savePattern(): void {
    setHasSubmitted(true);
    if (!notesResult.isValid || !nameResult.isValid) return;
    const id = pattern?.id ?? services.generateId();
    onSave({ id, name: nameResult.name, degrees: notesResult.degrees });
    onClose();
  }

  return (
    <Dialog
      title={pattern ? 'Edit pattern' : 'New pattern'}
      onClose={onClose}
      hasUnsavedInput={notesText !== initialNotesText || nameText !== initialNameText}
    >
      <SoundFailureNotice />
      <TextField
        label="Notes"
        placeholder="1 3 5 8 5 3 1"
        value={notesText}
        onChangeText={setNotesText}
        onSubmitEditing={previewPattern}
        errorMessage={hasSubmitted && !notesResult.isValid ? notesResult.message : undefined}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <Text variant="caption" color="textMuted">
        Steps of the major scale: 1 is the key note and 8 its octave. Use b or # to lower or raise
        one, as in 1-2-b3-2-1.
      </Text>
      <TextField
        label="Name"
        value={nameText}
        onChangeText={setNameText}
        onSubmitEditing={savePattern}
        errorMessage={hasSubmitted && !nameResult.isValid ? nameResult.message : undefined}
        returnKeyType="done"
        selectTextOnFocus
      />
      <ButtonRow>
        <Button label="Hear it" variant="secondary" onPress={previewPattern} />
        <Button label="Save" onPress={savePattern} />
      </ButtonRow>
    </Dialog>
  );
}
