import type { AudioPlayer } from 'expo-audio';

import type { Player, PlayerStopReason } from '../../ports/player-factory';

/** A browser that blocks playback sends no status, so the player is checked after this delay. */
const START_TIMEOUT_MS = 1000;

/** A phone can report the pause at the end of a file before it reports the end. */
const END_TOLERANCE_SEC = 0.05;

/** Wraps a loaded expo-audio player. */
export function adaptPlayer(
  player: AudioPlayer,
  onStop: (reason: PlayerStopReason) => void,
): Player {
  let shouldPlay = false;
  let startTimer: ReturnType<typeof setTimeout> | undefined;

  function pausePlayer(): void {
    shouldPlay = false;
    clearTimeout(startTimer);
    player.pause();
  }

  function stopPlayer(reason: PlayerStopReason): void {
    pausePlayer();
    onStop(reason);
  }

  /** Reads the player and not the event, which can predate the latest `play` call. */
  function detectStop(): void {
    if (!shouldPlay || player.isBuffering || !player.paused) return;
    stopPlayer(player.duration - player.currentTime < END_TOLERANCE_SEC ? 'ended' : 'interrupted');
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) stopPlayer('failed');
    else if (status.didJustFinish) stopPlayer('ended');
    else if (!status.playing) detectStop();
    // expo-audio resumes a player after a call and on return to the foreground.
    else if (!shouldPlay) pausePlayer();
  });

  return {
    durationSec: player.duration,
    play() {
      shouldPlay = true;
      clearTimeout(startTimer);
      startTimer = setTimeout(detectStop, START_TIMEOUT_MS);
      try {
        player.play();
      } catch {
        // iOS refuses to activate the audio session during a call.
        stopPlayer('interrupted');
      }
    },
    pause: pausePlayer,
    seek: (positionSec) => player.seekTo(positionSec, 0, 0),
    // Browsers preserve the pitch only at the `high` quality.
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    setVolume(volume) {
      player.volume = volume;
    },
    getPositionSec: () => player.currentTime,
    release() {
      subscription.remove();
      pausePlayer();
      player.remove();
      player.release();
    },
  };
}
