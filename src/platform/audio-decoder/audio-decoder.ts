import type { AudioDecoder } from '../../ports/audio-decoder';

export function createAudioDecoder(): AudioDecoder {
  return {};
}
