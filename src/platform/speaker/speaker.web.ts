import { Asset } from 'expo-asset';

import type { Speaker } from '../../ports/speaker';
import { BUNDLED_SOUNDS } from './bundled-sounds';
import { createWebAudioSpeaker, type AudioOutput } from './web-audio-speaker';

function openOutput(handleInterruption: () => void): AudioOutput {
  const context = new AudioContext();
  // The app never suspends this context, so any change away from `running` comes from the system.
  context.addEventListener('statechange', () => {
    if (context.state !== 'running') handleInterruption();
  });

  return {
    context,
    resume: () => context.resume(),
    async decodeSound(name) {
      const response = await fetch(Asset.fromModule(BUNDLED_SOUNDS[name]).uri);
      return context.decodeAudioData(await response.arrayBuffer());
    },
  };
}

export function createSpeaker(): Speaker {
  return createWebAudioSpeaker(openOutput);
}
