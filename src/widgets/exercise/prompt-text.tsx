import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { mapSignal, type Signal, useSignal } from '../../ui/signals/signal';
import { SignalText } from '../../ui/signals/signal-text';
import { SparseAnnouncement } from '../../ui/sparse-announcement';
import { Text, type TextProps } from '../../ui/text';
import { type ColorName, TYPOGRAPHY } from '../../ui/theme';
import { useWindowLayout } from '../../ui/use-window-layout';
import type { Prompt } from './prompts';

/** Above this text scale, some prompts wrap on a phone and others do not. */
const MAX_ONE_LINE_FONT_SCALE = 1.15;

function usePromptLayout(): TextProps {
  const { isCompact, isLarge } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const phoneVariant = isCompact ? 'subheading' : 'heading';
  const variant = isLarge ? 'title' : phoneVariant;
  // Reserving the second line keeps the screen still as the guidance changes.
  const lineCount = fontScale > MAX_ONE_LINE_FONT_SCALE ? 2 : 1;
  const minHeight = lineCount * TYPOGRAPHY[variant].lineHeight * fontScale;
  return { variant, align: 'center', style: { minHeight } };
}

/** The one line that says what to do now, or how it went. */
export const PromptText = memo(function PromptText({
  color,
  children,
}: {
  color?: ColorName;
  children: string;
}): ReactNode {
  const layout = usePromptLayout();
  return (
    <Text {...layout} color={color}>
      {children}
    </Text>
  );
});

/**
 * A `PromptText` that follows the voice. A screen reader does not repeat it, so the caller changes
 * its `key` for each attempt.
 */
export function LivePrompt({ prompt }: { prompt: Signal<Prompt> }): ReactNode {
  const layout = usePromptLayout();
  const color = useSignal(prompt, (value) => value.color);
  const announcement = useSignal(prompt, (value) => value.announcement ?? '');
  return (
    <>
      <SignalText {...layout} color={color} text={mapSignal(prompt, (value) => value.text)} />
      <SparseAnnouncement message={announcement} />
    </>
  );
}
