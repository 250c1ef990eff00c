import { AppState } from 'react-native';
import { AudioContext } from 'react-native-audio-api';

import type { Speaker } from '../../ports/speaker';
import { activatePlaybackSession, subscribeToInterruptions } from '../audio-session/audio-session';
import { BUNDLED_SOUNDS } from './bundled-sounds';
import { createWebAudioSpeaker, type AudioOutput } from './web-audio-speaker';

function openOutput(handleInterruption: () => void): AudioOutput {
  const context = new AudioContext();
  // On Android the context keeps running after another app has taken the audio focus.
  let isSessionActive = false;

  subscribeToInterruptions(() => {
    isSessionActive = false;
    handleInterruption();
  });
  // Android would keep rendering silence in the background.
  AppState.addEventListener('change', (state) => {
    if (state !== 'background') return;
    handleInterruption();
    void context.suspend();
  });

  return {
    context,
    async resume() {
      if (isSessionActive && context.state === 'running') return;
      await activatePlaybackSession();
      await context.resume();
      isSessionActive = true;
    },
    // The context resamples while decoding; its source nodes ignore a buffer's own sample rate.
    decodeSound: (name) => context.decodeAudioData(BUNDLED_SOUNDS[name]),
  };
}

export function createSpeaker(): Speaker {
  return createWebAudioSpeaker(openOutput);
}
