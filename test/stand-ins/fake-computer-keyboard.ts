import type { ComputerKeyboard } from '../../src/ports/computer-keyboard';

export function createFakeComputerKeyboard(): ComputerKeyboard {
  return { isSupported: false, subscribeToKeys: () => () => undefined };
}
