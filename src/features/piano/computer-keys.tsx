import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode, type RefObject } from 'react';

import { useRuntime } from '../../live/runtime-context';
import type { ComputerKeyEvent } from '../../ports/computer-keyboard';
import type { KeyboardHandle } from '../../ui/keyboard/use-pressed-keys';
import { Text } from '../../ui/text';
import { useWindowLayout } from '../../ui/use-window-layout';

/** Indexed by semitone count from the keyboard's lowest key. */
const KEY_CODES = [
  'KeyZ KeyS KeyX KeyD KeyC KeyV KeyG KeyB KeyH KeyN KeyJ KeyM',
  'KeyQ Digit2 KeyW Digit3 KeyE KeyR Digit5 KeyT Digit6 KeyY Digit7 KeyU',
].flatMap((octave) => octave.split(' '));

interface ComputerKeysProps {
  keyboardRef: RefObject<KeyboardHandle | null>;
  lowMidi: number;
}

/** Plays two octaves from the computer's keys, and shows a hint in a desktop window. */
export function ComputerKeys({ keyboardRef, lowMidi }: ComputerKeysProps): ReactNode {
  const { computerKeyboard } = useRuntime().services;
  const { isLandscape, isCompact } = useWindowLayout();
  const isFocused = useIsFocused();

  const handleKey = useEffectEvent(({ code, isDown }: ComputerKeyEvent) => {
    const keyIndex = KEY_CODES.indexOf(code);
    if (keyIndex >= 0) keyboardRef.current?.setInputKey(code, isDown ? lowMidi + keyIndex : null);
  });

  useEffect(
    () => (isFocused ? computerKeyboard.subscribeToKeys((event) => handleKey(event)) : undefined),
    [isFocused, computerKeyboard],
  );

  if (!computerKeyboard.isSupported || !isLandscape || isCompact) return null;
  return (
    <Text variant="caption" color="textMuted" align="center">
      On a computer, Z to M plays the lower octave and Q to U the upper.
    </Text>
  );
}
