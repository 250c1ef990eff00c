import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useColors } from '../../ui/theme';

export function RootLayout(): ReactNode {
  const colors = useColors();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}
