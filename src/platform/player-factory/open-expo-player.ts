import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import type { Player, PlayerStopReason } from '../../ports/player-factory';
import { adaptPlayer } from './adapt-player';

const LOAD_TIMEOUT_MS = 15_000;

/** expo-audio reports a load error in one event only, so this subscribes before it loads. */
function loadSource(player: AudioPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => settle(`timeout after ${LOAD_TIMEOUT_MS} ms`), LOAD_TIMEOUT_MS);
    const subscription = player.addListener('playbackStatusUpdate', ({ error, isLoaded }) => {
      if (error) settle(error);
      else if (isLoaded && player.duration > 0) settle(null);
    });

    function settle(error: string | null): void {
      clearTimeout(timer);
      subscription.remove();
      if (error === null) resolve();
      else reject(new Error(`Cannot load ${uri}: ${error}`));
    }

    player.replace({ uri });
  });
}

export async function openExpoPlayer(
  uri: string,
  onStop: (reason: PlayerStopReason) => void,
): Promise<Player> {
  // By default, a pause deactivates the iOS audio session that the microphone shares.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  try {
    await loadSource(player, uri);
  } catch (error) {
    player.remove();
    player.release();
    throw error;
  }
  return adaptPlayer(player, onStop);
}
