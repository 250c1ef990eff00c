import { type ReactNode, useState } from 'react';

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
  const result = parseName(text, maxLength);

  function submitName(): void {
    setHasSubmitted(true);
    if (result.isValid) onRename(result.name);
  }

  return (
    <Dialog title={title} onClose={onCancel} hasUnsavedInput={text !== initialName}>
      <TextField
        label="Name"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        errorMessage={hasSubmitted && !result.isValid ? result.message : undefined}
        returnKeyType="done"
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
