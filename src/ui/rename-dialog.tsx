import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { parseName } from '../core/text/names';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { Dialog } from './dialog';
import { TextField } from './text-field';

interface RenameDialogProps {
  title: string;
  initialName: string;
  maxLength: number;
  /** Receives only a valid, trimmed name. */
  onRename: (name: string) => void;
  onCancel: () => void;
}

export function RenameDialog({
  title,
  initialName,
  maxLength,
  onRename,
  onCancel,
}: RenameDialogProps): ReactNode {
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const result = parseName(text, maxLength);

  function submitName(): void {
    setHasSubmitted(true);
    if (result.isValid) onRename(result.name);
  }

  return (
    <Dialog
      title={title}
      onClose={onCancel}
      hasUnsavedInput={text !== initialName}
      // In a browser, the menu that opened this dialog takes focus back after `autoFocus`.
      onShow={() => inputRef.current?.focus()}
    >
      <TextField
        ref={inputRef}
        label="Name"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        errorMessage={hasSubmitted && !result.isValid ? result.message : undefined}
        returnKeyType="done"
        submitBehavior="submit"
        autoFocus
        selectTextOnFocus
      />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
        <Button label="Save" onPress={submitName} />
      </ButtonRow>
    </Dialog>
  );
}
