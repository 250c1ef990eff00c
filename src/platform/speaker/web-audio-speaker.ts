import { createEmitter } from '../../core/events/emitter';
import type {
  BundledSoundName,
  PlayOptions,
  ScheduledSound,
  Sound,
  Speaker,
} from '../../ports/speaker';
import { connectLimiter } from './limiter';
import type { AudioBufferLike, AudioContextLike, AudioNodeLike } from './web-audio-types';

const DEFAULT_FADE_SEC = 0.03;

/** An exponential fade is 61 dB down after 7 time constants, so the stop is inaudible. */
const TIME_CONSTANTS_PER_FADE = 7;

const ONSET_AMPLITUDE = 0.002;

/** The parts of audio output that differ between a phone and a browser. */
export interface AudioOutput {
  context: AudioContextLike;
  resume(): Promise<void>;
  decodeSound(name: BundledSoundName): Promise<AudioBufferLike>;
}

interface LimitedOutput extends AudioOutput {
  limiter: AudioNodeLike;
}

interface ActiveSound extends ScheduledSound {
  hasEnded(): boolean;
}

interface BufferRegion {
  buffer: AudioBufferLike;
  offsetSec: number;
}

/** react-native-audio-api keeps an MP3's encoder delay, which would make every note 50 ms late. */
function skipLeadingSilence(buffer: AudioBufferLike): BufferRegion {
  const samples = buffer.getChannelData(0);
  const onsetIndex = samples.findIndex((sample) => Math.abs(sample) > ONSET_AMPLITUDE);
  return { buffer, offsetSec: Math.max(0, onsetIndex) / buffer.sampleRate };
}

function startSound(
  { context, limiter }: LimitedOutput,
  { buffer, offsetSec }: BufferRegion,
  { startSec: requestedStartSec = 0, playbackRate = 1, gain = 1 }: PlayOptions = {},
): ActiveSound {
  const startSec = Math.max(requestedStartSec, context.currentTime);
  let endSec = startSec + (buffer.duration - offsetSec) / playbackRate;

  const source = context.createBufferSource();
  const envelope = context.createGain();
  source.buffer = buffer;
  source.playbackRate.value = playbackRate;
  envelope.gain.value = gain;
  source.connect(envelope);
  envelope.connect(limiter);
  source.start(startSec, offsetSec);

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
  const interruptions = createEmitter<undefined>();
  let output: LimitedOutput | undefined;
  let activeSounds: ActiveSound[] = [];

  function stopAll(): void {
    activeSounds.forEach((sound) => sound.release());
    activeSounds = [];
  }

  function handleInterruption(): void {
    stopAll();
    interruptions.emit(undefined);
  }

  function getOutput(): LimitedOutput {
    if (output === undefined) {
      const openedOutput = openOutput(handleInterruption);
      output = { ...openedOutput, limiter: connectLimiter(openedOutput.context) };
    }
    return output;
  }

  function wrapRegion(region: BufferRegion): Sound {
    return {
      durationSec: region.buffer.duration - region.offsetSec,
      play(options) {
        const sound = startSound(getOutput(), region, options);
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
      return wrapRegion({ buffer, offsetSec: 0 });
    },
    loadSound: async (name) => wrapRegion(skipLeadingSilence(await getOutput().decodeSound(name))),
    stopAll,
    onInterruption: interruptions.subscribe,
  };
}
