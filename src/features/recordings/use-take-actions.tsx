import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import { MAX_TAKE_NAME_LENGTH, type Recording } from '../../core/model/recording';
import type { Playback } from '../../live/playback/playback';
import { useRuntime } from '../../live/runtime-context';
import { recordingsTable } from '../../storage/recordings';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { MenuSheet } from '../../ui/menu-sheet';
import { Notice } from '../../ui/notice';
import { RenameDialog } from '../../ui/rename-dialog';
import { listEditActions, type OpenTakeDialog, type TakeDialog } from './take-dialog';
import { useTakeExport } from './use-take-export';

const EXPORT_ERROR =
  'This take couldn’t be exported. Check that there is free space, then try again.';
const DELETE_ERROR = 'This take couldn’t be deleted. Try again.';

interface TakeActions {
  openDialog: OpenTakeDialog;
  exportTake: (take: Recording) => void;
  /** The open dialog and any error notice, for the screen to render. */
  feedback: ReactNode;
}

/** Rename, delete and export. `playback` is unloaded before the file that it plays is deleted. */
export function useTakeActions(playback: Playback, onDeleted?: () => void): TakeActions {
  const { storage, takeLibrary, recorder } = useRuntime();
  const [dialog, setDialog] = useState<TakeDialog | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const exportTake = useTakeExport(() => setErrorMessage(EXPORT_ERROR));
  const closeDialog = (): void => setDialog(null);

  async function renameTake(take: Recording, name: string): Promise<void> {
    closeDialog();
    (await storage.loadTable(recordingsTable)).updateRow(take.id, { name });
  }

  function deleteTake(take: Recording): void {
    closeDialog();
    setErrorMessage(null);
    if (playback.store.getState().path === take.fileUri) playback.unload();
    // These notices may offer to play the take.
    recorder.dismissOutcome();
    takeLibrary.dismissRecovery();
    takeLibrary.deleteTake(take).then(onDeleted, () => setErrorMessage(DELETE_ERROR));
  }

  function renderDialog({ kind, take }: TakeDialog): ReactNode {
    switch (kind) {
      case 'menu': {
        const exportAction = { label: 'Export', icon: Share, onPress: () => exportTake(take) };
        const actions = [exportAction, ...listEditActions(take, setDialog)];
        return <MenuSheet title={take.name} actions={actions} onClose={closeDialog} />;
      }
      case 'rename':
        return (
          <RenameDialog
            title="Rename take"
            initialName={take.name}
            maxLength={MAX_TAKE_NAME_LENGTH}
            onRename={(name) => void renameTake(take, name)}
            onCancel={closeDialog}
          />
        );
      case 'delete':
        return (
          <ConfirmDialog
            title="Delete this take?"
            message={`“${take.name}” will be gone for good.`}
            confirmLabel="Delete"
            onConfirm={() => deleteTake(take)}
            onCancel={closeDialog}
          />
        );
    }
  }

  const feedback = (
    <>
      {errorMessage !== null && (
        <Notice severity="error" message={errorMessage} onDismiss={() => setErrorMessage(null)} />
      )}
      {dialog !== null && renderDialog(dialog)}
    </>
  );
  return { openDialog: setDialog, exportTake, feedback };
}
