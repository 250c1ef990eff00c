import type { ComputerKeyboard } from '../../ports/computer-keyboard';

export function createComputerKeyboard(): ComputerKeyboard {
  return { isSupported: false, subscribeToKeys: () => () => undefined };
}
