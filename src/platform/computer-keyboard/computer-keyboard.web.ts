import type { ComputerKeyboard } from '../../ports/computer-keyboard';

function isIgnored({ repeat, ctrlKey, metaKey, altKey, target }: KeyboardEvent): boolean {
  const isInDialog = target instanceof Element && target.closest('[aria-modal]') !== null;
  return repeat || ctrlKey || metaKey || altKey || isInDialog;
}

export function createComputerKeyboard(): ComputerKeyboard {
  return {
    isSupported: true,
    subscribeToKeys(listener) {
      const downCodes = new Set<string>();

      function releaseKey(code: string): void {
        if (downCodes.delete(code)) listener({ code, isDown: false });
      }

      function handleKeyDown(event: KeyboardEvent): void {
        // macOS sends no keyup for other keys while Command is down.
        if (event.metaKey) downCodes.forEach(releaseKey);
        if (isIgnored(event)) return;
        downCodes.add(event.code);
        listener({ code: event.code, isDown: true });
      }

      const controller = new AbortController();
      const options = { signal: controller.signal };
      window.addEventListener('keydown', handleKeyDown, options);
      window.addEventListener('keyup', (event) => releaseKey(event.code), options);
      // A window that has lost focus receives no keyup.
      window.addEventListener('blur', () => downCodes.forEach(releaseKey), options);
      return () => {
        controller.abort();
        downCodes.forEach(releaseKey);
      };
    },
  };
}
