import { router } from 'expo-router';

import type { Recording } from '../../core/model/recording';

export function openReview(take: Recording): void {
  router.navigate(`/recordings/${take.id}`);
}
