import type { ReactNode } from 'react';

import { Button } from './button';
import { ButtonRow } from './button-row';
import { Dialog } from './dialog';
import { TouchGuard } from './touch-guard';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog title={title} description={message} onClose={onCancel}>
      {/* These buttons can appear under the one that was just tapped. */}
      <TouchGuard>
        <ButtonRow>
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
        </ButtonRow>
      </TouchGuard>
    </Dialog>
  );
}
