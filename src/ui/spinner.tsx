import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { SPACING, useColors } from './theme';

/** Fills the space of content that is loading. `label` is its accessible name. */
export function Spinner({ label }: { label: string }): ReactNode {
  const colors = useColors();
  return (
    <ActivityIndicator
      accessible
      aria-label={label}
      size="large"
      color={colors.accent}
      style={{ flexGrow: 1, padding: SPACING.lg }}
    />
  );
}
