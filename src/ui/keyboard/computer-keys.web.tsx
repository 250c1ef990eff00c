import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Text } from '../text';
import { useWindowLayout } from '../use-window-layout';
import type { ComputerKeysProps } from './use-pressed-keys';

/** Physical key codes by semitone, so the pattern is the same in every keyboard language. */
const KEY_CODES = [
  'KeyZ KeyS KeyX KeyD KeyC KeyV KeyG KeyB KeyH KeyN KeyJ KeyM',
  'KeyQ Digit2 KeyW Digit3 KeyE KeyR Digit5 KeyT Digit6 KeyY Digit7 KeyU',
].flatMap((octave) => octave.split(' '));

/** Plays the keyboard from the computer's keys, and says so in a desktop window. */
export function ComputerKeys({ lowMidi, highMidi, setInputKey }: ComputerKeysProps): ReactNode {
  const { isLandscape, isCompact } = useWindowLayout();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    const midi = lowMidi + KEY_CODES.indexOf(event.code);
    if (midi >= lowMidi && midi <= highMidi) setInputKey(event.code, midi);
  });
  const releaseCode = useEffectEvent((code: string) => setInputKey(code, null));

  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('keydown', (event) => handleKeyDown(event), options);
    window.addEventListener('keyup', (event) => releaseCode(event.code), options);
    // A window that has lost focus receives no keyup.
    window.addEventListener('blur', () => KEY_CODES.forEach((code) => releaseCode(code)), options);
    return () => {
      controller.abort();
      KEY_CODES.forEach((code) => releaseCode(code));
    };
  }, []);

  if (!isLandscape || isCompact) return null;
  return (
    <Text variant="caption" color="textMuted" align="center">
      On a computer, Z to M plays the lower octave and Q to U the upper.
    </Text>
  );
}
