import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import type { PlayerFactory } from '../../ports/player-factory';
import { activatePlaybackSession, subscribeToInterruptions } from '../audio-session/audio-session';
import { openExpoPlayer } from './open-expo-player';

export function createPlayerFactory(): PlayerFactory {
  return {
    async openPlayer(uri, onStop) {
      // A player that takes Android's audio focus interrupts the app's own microphone.
      if (Platform.OS === 'android') await setAudioModeAsync({ interruptionMode: 'mixWithOthers' });
      const player = await openExpoPlayer(uri, onStop);
      let isReleased = false;

      function interruptPlayback(): void {
        if (isReleased) return;
        player.pause();
        onStop('interrupted');
      }

      const unsubscribe = subscribeToInterruptions(interruptPlayback);
      return {
        ...player,
        play() {
          activatePlaybackSession().catch(interruptPlayback);
          player.play();
        },
        release() {
          isReleased = true;
          unsubscribe();
          player.release();
        },
      };
    },
  };
}
