import type { ReactNode } from 'react';

import { ModalPanel, type ModalProps } from './modal-panel';

export function Dialog(props: ModalProps): ReactNode {
  return <ModalPanel {...props} placement="center" maxWidth={420} />;
}
