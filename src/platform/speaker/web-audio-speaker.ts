import type {
  BundledSoundName,
  PlayOptions,
  ScheduledSound,
  Sound,
  Speaker,
} from '../../ports/speaker';
import type { AudioBufferLike, AudioContextLike } from './web-audio-types';

const DEFAULT_FADE_SEC = 0.03;

/** An exponential fade is 61 dB down after 7 time constants, so the stop is inaudible. */
const TIME_CONSTANTS_PER_FADE = 7;

/** The parts of audio output that differ between a phone and a browser. */
export interface AudioOutput {
  context: AudioContextLike;
  resume(): Promise<void>;
  decodeSound(name: BundledSoundName): Promise<AudioBufferLike>;
}

interface ActiveSound extends ScheduledSound {
  hasEnded(): boolean;
}

function startSound(
  context: AudioContextLike,
  buffer: AudioBufferLike,
  { startSec: requestedStartSec = 0, playbackRate = 1, gain = 1 }: PlayOptions = {},
): ActiveSound {
  const startSec = Math.max(requestedStartSec, context.currentTime);
  let endSec = startSec + buffer.duration / playbackRate;

  const source = context.createBufferSource();
  const envelope = context.createGain();
  source.buffer = buffer;
  source.playbackRate.value = playbackRate;
  envelope.gain.value = gain;
  source.connect(envelope);
  envelope.connect(context.destination);
  source.start(startSec);

  // Stopped nodes are garbage collected. In react-native-audio-api, disconnect() leaks the buffer.
  return {
    hasEnded: () => context.currentTime >= endSec,
    release({ releaseSec = 0, fadeSec = DEFAULT_FADE_SEC } = {}) {
      const fadeStartSec = Math.max(releaseSec, context.currentTime);
      const stopSec = fadeStartSec < startSec ? fadeStartSec : fadeStartSec + fadeSec;
      if (stopSec >= endSec) return;
      endSec = stopSec;
      envelope.gain.cancelScheduledValues(fadeStartSec);
      envelope.gain.setTargetAtTime(0, fadeStartSec, fadeSec / TIME_CONSTANTS_PER_FADE);
      source.stop(stopSec);
    },
  };
}

/** `openOutput` runs once, at first use, so launching the app opens no audio device. */
export function createWebAudioSpeaker(
  openOutput: (handleInterruption: () => void) => AudioOutput,
): Speaker {
  const interruptionListeners = new Set<() => void>();
  let output: AudioOutput | undefined;
  let activeSounds: ActiveSound[] = [];

  function stopAll(): void {
    activeSounds.forEach((sound) => sound.release());
    activeSounds = [];
  }

  function getOutput(): AudioOutput {
    output ??= openOutput(() => {
      stopAll();
      interruptionListeners.forEach((listener) => listener());
    });
    return output;
  }

  function wrapBuffer(buffer: AudioBufferLike): Sound {
    return {
      durationSec: buffer.duration,
      play(options) {
        const sound = startSound(getOutput().context, buffer, options);
        activeSounds = [...activeSounds.filter((active) => !active.hasEnded()), sound];
        return sound;
      },
    };
  }

  return {
    resume: () => getOutput().resume(),
    getTimeSec: () => getOutput().context.currentTime,
    getSampleRateHz: () => getOutput().context.sampleRate,
    createSound(samples) {
      const { context } = getOutput();
      const buffer = context.createBuffer(1, samples.length, context.sampleRate);
      // react-native-audio-api reads the whole backing ArrayBuffer, so a subarray must be copied.
      buffer.copyToChannel(samples.slice(), 0);
      return wrapBuffer(buffer);
    },
    loadSound: async (name) => wrapBuffer(await getOutput().decodeSound(name)),
    stopAll,
    onInterruption(listener) {
      interruptionListeners.add(listener);
      return () => interruptionListeners.delete(listener);
    },
  };
}
