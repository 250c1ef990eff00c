import { advanceOwnSound, NO_OWN_SOUND, type OwnSoundPhase } from '../../core/exercises/own-sound';
import type { PitchFrame } from '../../core/pitch/pitch-frame';
import type { Storage } from '../../storage/storage';

interface OwnSoundDetector {
  /** Call once for every frame, in order. Returns that frame's phase. */
  pushFrame: (frame: PitchFrame) => OwnSoundPhase;
  /** True while the microphone may be hearing the app's own sound. */
  isAudible: () => boolean;
  reset: () => void;
}

export function createOwnSoundDetector(
  storage: Storage,
  isOutputActive: () => boolean,
): OwnSoundDetector {
  let ownSound = NO_OWN_SOUND;
  return {
    pushFrame({ pitch }) {
      ownSound = advanceOwnSound(ownSound, {
        isOutputActive: isOutputActive(),
        hasPitch: pitch !== null,
        outputDelaySec: storage.settings.get().outputDelayMs / 1000,
      });
      return ownSound.phase;
    },
    isAudible: () => ownSound.phase !== 'silent',
    reset() {
      ownSound = NO_OWN_SOUND;
    },
  };
}
