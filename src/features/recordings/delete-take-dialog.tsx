import { type ReactNode, useEffect, useState } from 'react';

import { ConfirmDialog } from '../../ui/confirm-dialog';

const DOUBLE_TAP_MS = 400;

interface DeleteTakeDialogProps {
  takeName: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Its Delete button can appear under the one just tapped, so a double tap must not confirm. */
export function DeleteTakeDialog({
  takeName,
  onConfirm,
  onCancel,
}: DeleteTakeDialogProps): ReactNode {
  const [canConfirm, setCanConfirm] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanConfirm(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ConfirmDialog
      title="Delete this take?"
      message={`“${takeName}” will be gone for good.`}
      confirmLabel="Delete"
      onConfirm={() => canConfirm && onConfirm()}
      onCancel={onCancel}
    />
  );
}
