import type { Player, PlayerStopReason } from '../../ports/player-factory';
import type { Services } from '../../ports/services';

/** Opens a player on a file in app storage. Releasing the player also releases the file's URL. */
export async function openStoredPlayer(
  { files, playerFactory }: Pick<Services, 'files' | 'playerFactory'>,
  path: string,
  onStop: (reason: PlayerStopReason) => void = () => undefined,
): Promise<Player> {
  const fileUrl = await files.openUrl(path);
  try {
    const player = await playerFactory.openPlayer(fileUrl.url, onStop);
    return {
      ...player,
      release() {
        player.release();
        fileUrl.release();
      },
    };
  } catch (error) {
    fileUrl.release();
    throw error;
  }
}
