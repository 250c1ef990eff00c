import type { Sharing } from '../../ports/sharing';

export function createSharing(): Sharing {
  return {};
}
