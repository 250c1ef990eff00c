import type { PlayerFactory } from '../../ports/player-factory';

export function createPlayerFactory(): PlayerFactory {
  return {};
}
