import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '../../ui/notice';
import { useSavedRange } from '../../widgets/exercise/use-saved-range';

export function RangeSuggestion(): ReactNode {
  if (useSavedRange() !== null) return null;
  return (
    <Notice
      message="Get random notes that suit your voice."
      action={{ label: 'Range Check', onPress: () => router.push('/range') }}
    />
  );
}
