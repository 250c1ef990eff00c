import type { ReactNode } from 'react';

import { Text, type TextProps } from '../text';
import type { Signal } from './signal';
import { useSignalBinding } from './use-signal-binding';

interface SignalTextProps extends Omit<TextProps, 'children'> {
  text: Signal<string>;
}

function writeText(element: { textContent: string }, text: string): void {
  element.textContent = text;
}

export function SignalText({ text, ...textProps }: SignalTextProps): ReactNode {
  const [value, ref] = useSignalBinding(text, writeText);
  return (
    <Text {...textProps} ref={ref}>
      {value}
    </Text>
  );
}
