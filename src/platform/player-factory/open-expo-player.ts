import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import type { Player, PlayerStopReason } from '../../ports/player-factory';
import { adaptPlayer } from './adapt-player';

const LOAD_TIMEOUT_MS = 15_000;
const ONE_WEEK_SEC = 7 * 24 * 3600;

/** expo-audio reports a load error in one event only, so this subscribes before it loads. */
function loadSource(player: AudioPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    let hasSoughtEnd = false;
    const timer = setTimeout(
      () => settleLoad(`timeout after ${LOAD_TIMEOUT_MS} ms`),
      LOAD_TIMEOUT_MS,
    );
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) settleLoad(status.error);
      else if (status.isLoaded && player.duration > 0) settleLoad(null);
      else if (status.didJustFinish) settleLoad('the file holds no sound');
      else if (status.isLoaded && !hasSoughtEnd) {
        // A file that was written as a stream states no duration. Seeking past its end finds it.
        hasSoughtEnd = true;
        void player.seekTo(ONE_WEEK_SEC);
      }
    });

    function settleLoad(error: string | null): void {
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
    if (player.currentTime > 0) await player.seekTo(0);
  } catch (error) {
    player.remove();
    player.release();
    throw error;
  }
  return adaptPlayer(player, onStop);
}
