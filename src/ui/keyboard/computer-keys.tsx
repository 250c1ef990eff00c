import type { ComponentType } from 'react';

import type { ComputerKeysProps } from './use-pressed-keys';

/** React Native delivers no hardware key events. The browser twin does. */
export const ComputerKeys: ComponentType<ComputerKeysProps> = () => null;
