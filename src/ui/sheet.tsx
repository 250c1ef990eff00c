import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ModalPanel, type ModalProps } from './modal-panel';

const MAX_WIDTH = 600;

/** A panel under the thumb on a phone, and centered in a larger window. */
export function Sheet(props: ModalProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isPhone = Math.min(width, height) < MAX_WIDTH;
  return <ModalPanel {...props} placement={isPhone ? 'bottom' : 'center'} maxWidth={MAX_WIDTH} />;
}
