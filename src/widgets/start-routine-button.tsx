import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';

import type { Routine } from '../core/warm-ups/routines';
import { IconButton } from '../ui/icon-button';

export function StartRoutineButton({ routine }: { routine: Routine }): ReactNode {
  return (
    <IconButton
      label={`Start ${routine.name}`}
      icon={CirclePlay}
      color="accent"
      onPress={() => router.navigate(`/warm-ups/${routine.id}?start=now`)}
    />
  );
}
