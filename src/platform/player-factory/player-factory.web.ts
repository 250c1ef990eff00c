import type { PlayerFactory } from '../../ports/player-factory';
import { openExpoPlayer } from './open-expo-player';

export function createPlayerFactory(): PlayerFactory {
  return { openPlayer: openExpoPlayer };
}
