import type { BundledSoundName, Sound, Speaker } from '../../src/ports/speaker';

const DEFAULT_FADE_SEC = 0.03;
const BUNDLED_SOUND_DURATION_SEC = 5;

export interface PlayedSound {
  /** The synthesized samples, or the name of a bundled sound. */
  source: Float32Array | BundledSoundName;
  startSec: number;
  /** Includes the fade. Not after `startSec` if the sound was canceled. */
  endSec: number;
  playbackRate: number;
  gain: number;
}

/** Records what is played. Its clock advances with Jest's timers and with `advanceClock`. */
export function createFakeSpeaker(sampleRateHz = 48_000) {
  const originMs = Date.now();
  const sounds: PlayedSound[] = [];
  const interruptionListeners = new Set<() => void>();
  let clockOffsetSec = 0;
  let resumeError: Error | null = null;

  const getTimeSec = () => (Date.now() - originMs) / 1000 + clockOffsetSec;

  function releaseSound(sound: PlayedSound, releaseSec = 0, fadeSec = DEFAULT_FADE_SEC) {
    const fadeStartSec = Math.max(releaseSec, getTimeSec());
    const endSec = fadeStartSec < sound.startSec ? fadeStartSec : fadeStartSec + fadeSec;
    sound.endSec = Math.min(sound.endSec, endSec);
  }

  function createSound(source: PlayedSound['source'], durationSec: number): Sound {
    return {
      durationSec,
      play({ startSec: requestedStartSec = 0, playbackRate = 1, gain = 1 } = {}) {
        const startSec = Math.max(requestedStartSec, getTimeSec());
        const endSec = startSec + durationSec / playbackRate;
        const sound = { source, startSec, endSec, playbackRate, gain };
        sounds.push(sound);
        return { release: (options) => releaseSound(sound, options?.releaseSec, options?.fadeSec) };
      },
    };
  }

  const speaker: Speaker = {
    resume: () => (resumeError ? Promise.reject(resumeError) : Promise.resolve()),
    getTimeSec,
    getSampleRateHz: () => sampleRateHz,
    createSound: (samples) => createSound(samples.slice(), samples.length / sampleRateHz),
    loadSound: async (name) => createSound(name, BUNDLED_SOUND_DURATION_SEC),
    stopAll: () => sounds.forEach((sound) => releaseSound(sound)),
    onInterruption(listener) {
      interruptionListeners.add(listener);
      return () => interruptionListeners.delete(listener);
    },
  };

  const getPlayedSounds = () => sounds.filter((sound) => sound.endSec > sound.startSec);

  return {
    ...speaker,
    /** Every sound that was not canceled, in scheduling order. */
    getPlayedSounds,
    /** The sounds that are playing or scheduled. */
    getActiveSounds: () => getPlayedSounds().filter((sound) => sound.endSec > getTimeSec()),
    /** Advances the audio clock without running timers, like a stalled JS thread. */
    advanceClock(durationSec: number) {
      clockOffsetSec += durationSec;
    },
    setResumeError(error: Error | null) {
      resumeError = error;
    },
    emitInterruption() {
      speaker.stopAll();
      interruptionListeners.forEach((listener) => listener());
    },
  };
}
