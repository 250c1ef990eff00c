import { router } from 'expo-router';
import FileMusic from 'lucide-react-native/icons/file-music';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../ui/empty-state';

export function showTrackList(): void {
  router.dismissTo('/tracks');
}

export function UnavailableTrack(props: { title: string; message: string }): ReactNode {
  const action = { label: 'Choose a track', onPress: showTrackList };
  return <EmptyState {...props} icon={FileMusic} action={action} />;
}
