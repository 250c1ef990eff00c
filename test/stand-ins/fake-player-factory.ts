import type { PlayerStopReason } from '../../src/ports/player-factory';

/** A player whose position advances with Jest's real or fake timers. */
export function createFakePlayer(
  uri: string,
  durationSec: number,
  onStop: (reason: PlayerStopReason) => void,
) {
  let anchor = { positionSec: 0, timeMs: performance.now() };
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  function updateState(
    changes: { isPlaying?: boolean; rate?: number },
    positionSec = getPositionSec(),
  ) {
    anchor = { positionSec, timeMs: performance.now() + player.latencyMs };
    Object.assign(player, changes);
    clearTimeout(endTimer);
    if (!player.isPlaying) return;
    const remainingMs = (1000 * (durationSec - positionSec)) / player.rate;
    endTimer = setTimeout(() => player.stop('ended'), Math.ceil(remainingMs + player.latencyMs));
  }

  function getPositionSec(): number {
    const elapsedSec = player.isPlaying ? (performance.now() - anchor.timeMs) / 1000 : 0;
    return Math.min(durationSec, anchor.positionSec + Math.max(0, elapsedSec) * player.rate);
  }

  const player = {
    uri,
    durationSec,
    rate: 1,
    volume: 1,
    /** The position stands still for this long after each command. */
    latencyMs: 0,
    isPlaying: false,
    isReleased: false,
    seeks: [] as { fromSec: number; toSec: number }[],
    getPositionSec,
    play: (): void => updateState({ isPlaying: true }),
    pause: (): void => updateState({ isPlaying: false }),
    setRate: (rate: number): void => updateState({ rate }),
    setVolume(volume: number): void {
      player.volume = volume;
    },
    async seek(toSec: number): Promise<void> {
      player.seeks.push({ fromSec: getPositionSec(), toSec });
      updateState({}, toSec);
    },
    release(): void {
      player.pause();
      player.isReleased = true;
    },
    /** Simulates a stop that the app did not request. */
    stop(reason: PlayerStopReason): void {
      player.pause();
      onStop(reason);
    },
  };
  return player;
}

export function createFakePlayerFactory() {
  const factory = {
    /** Every player opened so far, oldest first. */
    players: [] as ReturnType<typeof createFakePlayer>[],
    /** Replace this to set durations. Null makes the file unplayable. */
    getDurationSec: (_uri: string): number | null => 60,
    getActivePlayers: () => factory.players.filter((player) => player.isPlaying),
    async openPlayer(uri: string, onStop: (reason: PlayerStopReason) => void) {
      const durationSec = factory.getDurationSec(uri);
      if (durationSec === null) throw new Error(`Cannot load ${uri}`);
      const player = createFakePlayer(uri, durationSec, onStop);
      factory.players.push(player);
      return player;
    },
  };
  return factory;
}
