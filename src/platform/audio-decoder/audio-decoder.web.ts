import type { AudioDecoder } from '../../ports/audio-decoder';
import { getChannels } from './get-channels';

export function createAudioDecoder(): AudioDecoder {
  return {
    async decodeFile(url, rateHz) {
      const response = await fetch(url);
      const context = new OfflineAudioContext({ length: 1, sampleRate: rateHz });
      return getChannels(await context.decodeAudioData(await response.arrayBuffer()));
    },
  };
}
