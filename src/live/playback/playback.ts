import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '../../core/events/emitter';
import type { Services } from '../../ports/services';
import { openStoredPlayer } from './open-stored-player';
import { IDLE_PLAYBACK_STATE, type PlaybackState } from './playback-state';
import { createTransport, type Transport, type TransportControls } from './transport';

/** Plays one file of app storage at a time. The controls do nothing until a file is loaded. */
export interface Playback extends TransportControls {
  store: StoreApi<PlaybackState>;
  /** Resolves with false if the file is unplayable, or if another `load` or `unload` followed. */
  load(path: string): Promise<boolean>;
  unload(): void;
  /** Reports each play, pause, seek, loop wrap and change of rate or loop. */
  subscribeToJumps(listener: () => void): () => void;
}

export function createPlayback(
  services: Pick<Services, 'appLifecycle' | 'files' | 'playerFactory'>,
): Playback {
  const store = createStore(() => IDLE_PLAYBACK_STATE);
  const jumps = createEmitter<undefined>();
  const emitJump = (): void => jumps.emit(undefined);
  let transport: Transport | null = null;
  let unsubscribeFromLifecycle: (() => void) | null = null;
  let generation = 0;

  function unloadFile(): void {
    generation += 1;
    transport?.release();
    transport = null;
    unsubscribeFromLifecycle?.();
    store.setState(IDLE_PLAYBACK_STATE);
    emitJump();
  }

  async function loadFile(path: string): Promise<boolean> {
    unloadFile();
    const loadGeneration = generation;
    store.setState({ path, status: 'loading' });
    const player = await openStoredPlayer(services, path, (reason) => {
      if (generation === loadGeneration) transport?.handleStop(reason);
    }).catch(() => null);
    if (generation !== loadGeneration) {
      player?.release();
      return false;
    }
    if (player === null) {
      store.setState({ status: 'failed' });
      return false;
    }
    transport = createTransport(player, store, emitJump);
    unsubscribeFromLifecycle = services.appLifecycle.subscribeToState((state) => {
      if (state === 'background') transport?.pause();
    });
    store.setState({ status: 'paused', durationSec: player.durationSec });
    return true;
  }

  return {
    store,
    load: loadFile,
    unload: unloadFile,
    subscribeToJumps: jumps.subscribe,
    play: () => transport?.play(),
    pause: () => transport?.pause(),
    seek: (positionSec) => transport?.seek(positionSec),
    setLoop: (loop) => transport?.setLoop(loop),
    setRate: (rate) => transport?.setRate(rate),
    setVolume: (volume) => transport?.setVolume(volume),
    getPositionSec: () => transport?.getPositionSec() ?? 0,
  };
}
