import type { Speaker } from '../../ports/speaker';

export function createSpeaker(): Speaker {
  return {};
}
