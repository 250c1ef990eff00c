import {
  convertNotesToSequence,
  getEndSec,
  ONE_BEAT_PER_SEC_BPM,
  type TimedNote,
} from '../../core/sound/timed-notes';
import { DAMPER_FADE_SEC } from '../piano/sampler';
import type { SequencePlayer } from '../piano/sequence-player';
import type { Runtime } from '../runtime';

/** Plays one piano phrase at a time, and relates it to the microphone's clock. */
interface CuePlayer {
  /** Replaces the current cue. */
  playCue: (notes: readonly TimedNote[]) => void;
  stopCue: () => void;
  /** True from `playCue` until the audio clock passes the release of the last note. */
  isPlaying: () => boolean;
  /** Capture time at which the latest cue's start is heard; null until the output has started. */
  getStartSec: () => number | null;
}

/** `onInterruption` runs when the system silences a cue or refuses to play it. */
export function createCuePlayer(
  { piano, listening, storage }: Runtime,
  onInterruption?: () => void,
): CuePlayer {
  let cue: { player: SequencePlayer; durationSec: number } | null = null;

  function stopCue(): void {
    cue?.player.stop();
    cue = null;
  }

  return {
    stopCue,
    playCue(notes) {
      stopCue();
      const player = piano.playSequence({
        sequence: convertNotesToSequence(notes),
        tempoBpm: ONE_BEAT_PER_SEC_BPM,
        isLooping: false,
        onEnd(reason) {
          if (reason === 'interrupted') onInterruption?.();
        },
      });
      cue = { player, durationSec: getEndSec(notes) + DAMPER_FADE_SEC };
    },
    isPlaying() {
      if (cue === null) return false;
      const heardSec = cue.player.getAudibleBeat();
      const outputDelaySec = storage.settings.get().outputDelayMs / 1000;
      return heardSec === null || heardSec + outputDelaySec < cue.durationSec;
    },
    getStartSec() {
      const heardSec = cue?.player.getAudibleBeat() ?? null;
      return heardSec === null ? null : listening.getTimeSec() - heardSec;
    },
  };
}
