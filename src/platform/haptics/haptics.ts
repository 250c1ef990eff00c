import type { Haptics } from '../../ports/haptics';

export function createHaptics(): Haptics {
  return {};
}
