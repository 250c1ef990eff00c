import type { AudioRoute } from '../../ports/audio-route';

export function createAudioRoute(): AudioRoute {
  return {};
}
