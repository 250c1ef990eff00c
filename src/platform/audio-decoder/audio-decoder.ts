import { decodeAudioData } from 'react-native-audio-api';

import type { AudioDecoder } from '../../ports/audio-decoder';
import { getChannels } from './get-channels';

export function createAudioDecoder(): AudioDecoder {
  return { decodeFile: async (url, rateHz) => getChannels(await decodeAudioData(url, rateHz)) };
}
