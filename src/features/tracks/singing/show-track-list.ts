import { router } from 'expo-router';

export function showTrackList(): void {
  router.dismissTo('/tracks');
}
