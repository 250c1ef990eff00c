import type { ReactNode } from 'react';

import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { useWindowLayout } from '../../ui/use-window-layout';

/** The one line that says what to do now, or how it went. */
export function PromptText({
  color,
  children,
}: {
  color?: ColorName;
  children: string;
}): ReactNode {
  const { isCompact } = useWindowLayout();
  return (
    <Text variant={isCompact ? 'subheading' : 'heading'} color={color} align="center">
      {children}
    </Text>
  );
}
