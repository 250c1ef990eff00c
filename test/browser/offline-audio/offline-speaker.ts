import { BUNDLED_SOUNDS } from '../../../src/platform/speaker/bundled-sounds';
import { createWebAudioSpeaker } from '../../../src/platform/speaker/web-audio-speaker';

const decodedBuffers: Record<string, Promise<AudioBuffer>> = {};

/** The app's speaker over an OfflineAudioContext. The bundler supplies each MP3 as bytes. */
export function createOfflineSpeaker(durationSec: number, rateHz: number) {
  const context = new OfflineAudioContext(1, durationSec * rateHz, rateHz);
  let rendering: Promise<AudioBuffer> | undefined;
  let handleInterruption: () => void;

  const speaker = createWebAudioSpeaker((handler) => {
    handleInterruption = handler;
    return {
      context,
      resume: () => Promise.resolve(),
      decodeSound: (name) =>
        (decodedBuffers[`${name} ${rateHz}`] ??= context.decodeAudioData(
          new Uint8Array(BUNDLED_SOUNDS[name]).buffer,
        )),
    };
  });

  function continueRendering() {
    if (rendering) void context.resume();
    return (rendering ??= context.startRendering());
  }

  return {
    speaker,
    async advanceTo(timeSec: number) {
      const suspension = context.suspend(timeSec);
      void continueRendering();
      await suspension;
    },
    interrupt: () => handleInterruption(),
    renderOutput: async () => (await continueRendering()).getChannelData(0),
  };
}
