import { CHUNK_LENGTH, startChunkTimer } from '../../dev/chunk-timer';
import { createSyntheticVoice, type VoiceSegment } from '../../dev/synthetic-voice';
import type {
  CaptureInterruption,
  Microphone,
  MicrophoneFailure,
} from '../../src/ports/microphone';
import { createFakeMicrophone } from '../stand-ins/fake-microphone';

/** What `test/browser/pages/singer.ts` calls in the page. */
interface MicrophoneScript {
  singFast(segments: VoiceSegment[]): Promise<void>;
  startSinging(segments: VoiceSegment[]): void;
  setClockPaused(isPaused: boolean): void;
  setFailure(failure: MicrophoneFailure | null): void;
  interruptCapture(reason: CaptureInterruption): void;
  isOpen(): boolean;
  /** Duration of all samples so far, across captures. */
  getDeliveredSec(): number;
}

declare global {
  var microphoneScript: MicrophoneScript;
}

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve));
}

/** A microphone that delivers silence in real time, except when a test makes it sing. */
export function createScriptedMicrophone(): Microphone {
  const microphone = createFakeMicrophone();
  const { sampleRate } = microphone;
  let realTimeVoice = createSyntheticVoice([], { sampleRate });
  let isClockPaused = false;
  let isSingingFast = false;
  let deliveredCount = 0;

  function deliverSamples(samples: Float32Array) {
    deliveredCount += samples.length;
    microphone.pushSamples(samples);
  }

  startChunkTimer(sampleRate, () => {
    if (isClockPaused || isSingingFast || !microphone.isOpen()) return;
    deliverSamples(realTimeVoice.readSamples(CHUNK_LENGTH));
  });

  globalThis.microphoneScript = {
    async singFast(segments) {
      const voice = createSyntheticVoice(segments, { sampleRate });
      const durationSec = segments.reduce((sum, segment) => sum + segment.durationSec, 0);
      let remainingCount = Math.round(durationSec * sampleRate);
      isSingingFast = true;
      while (remainingCount > 0 && microphone.isOpen()) {
        deliverSamples(voice.readSamples(Math.min(remainingCount, sampleRate)));
        remainingCount -= sampleRate;
        await yieldToEventLoop();
      }
      isSingingFast = false;
    },
    startSinging(segments) {
      realTimeVoice = createSyntheticVoice(segments, { sampleRate });
    },
    setClockPaused(isPaused) {
      isClockPaused = isPaused;
    },
    setFailure(failure) {
      microphone.failure = failure;
    },
    interruptCapture: microphone.interruptCapture,
    isOpen: microphone.isOpen,
    getDeliveredSec: () => deliveredCount / sampleRate,
  };

  return { ...microphone, openSystemSettings: null };
}
