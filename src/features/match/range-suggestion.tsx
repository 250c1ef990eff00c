import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { useSavedRange } from '../../widgets/exercise/use-saved-range';

export function RangeSuggestion(): ReactNode {
  if (useSavedRange() !== null) return null;
  return (
    <Button
      variant="text"
      label="Find your notes with Range Check"
      onPress={() => router.push('/range')}
    />
  );
}
