// Fakes expo-audio's player, with the side effects that its native code has on the audio session.
import { Platform } from 'react-native';

import { createEmitter } from '../../src/core/events/emitter';
import { createFakePlayer } from '../stand-ins/fake-player-factory';
import { nativeAudio } from './audio-api';
import { nativeEventEmitter } from './audio-api-events';

export * from './expo-audio-permissions';

function createInitialState() {
  return {
    players: [] as ReturnType<typeof createNativePlayer>[],
    interruptionMode: 'doNotMix',
    /** What the next load reports. `silent` sends no event. */
    loadOutcome: 'loaded' as 'loaded' | 'error' | 'silent',
  };
}

/** Tests read and set its fields. */
export const nativePlayback = createInitialState();

beforeEach(() => {
  Object.assign(nativePlayback, createInitialState());
});

export const NATIVE_DURATION_SEC = 3;

function createNativePlayer(keepAudioSessionActive: boolean) {
  const statuses = createEmitter<object>();
  const media = createFakePlayer('', NATIVE_DURATION_SEC, () => {
    deactivateSession();
    emitStatus({ didJustFinish: true });
  });

  function emitStatus(fields = {}) {
    statuses.emit({ playing: media.isPlaying, isLoaded: true, error: null, ...fields });
  }

  function deactivateSession() {
    if (Platform.OS === 'ios' && !keepAudioSessionActive) nativeAudio.isSessionActive = false;
  }

  return {
    media,
    duration: NATIVE_DURATION_SEC,
    isBuffering: false,
    get paused() {
      return !media.isPlaying;
    },
    get currentTime() {
      return media.getPositionSec();
    },
    addListener: (_name: string, listener: (status: object) => void) => ({
      remove: statuses.subscribe(listener),
    }),
    replace(): void {
      if (nativePlayback.loadOutcome === 'loaded') emitStatus();
      if (nativePlayback.loadOutcome === 'error') emitStatus({ error: 'Source error' });
    },
    play(): void {
      const takesFocus =
        Platform.OS === 'android' && nativePlayback.interruptionMode !== 'mixWithOthers';
      if (takesFocus) nativeEventEmitter.emitEvent('interruption', { type: 'began' });
      media.play();
    },
    pause() {
      media.pause();
      deactivateSession();
    },
    seekTo(positionSec: number, toleranceBeforeMs?: number, toleranceAfterMs?: number) {
      const isExact = Platform.OS !== 'ios' || (toleranceBeforeMs === 0 && toleranceAfterMs === 0);
      return media.seek(isExact ? positionSec : Math.floor(positionSec));
    },
    setPlaybackRate: media.setRate,
    remove: () => undefined,
    release: media.release,
    /** Pauses or resumes as the native module does for the background and for route changes. */
    setPlayingBySystem(isPlaying: boolean) {
      if (isPlaying) media.play();
      else media.pause();
      emitStatus();
    },
  };
}

export function createAudioPlayer(_source: null, { keepAudioSessionActive = false } = {}) {
  const player = createNativePlayer(keepAudioSessionActive);
  nativePlayback.players.push(player);
  return player;
}

export async function setAudioModeAsync({ interruptionMode }: { interruptionMode: string }) {
  nativePlayback.interruptionMode = interruptionMode;
  if (Platform.OS === 'ios') nativeAudio.category = 'playback';
}
