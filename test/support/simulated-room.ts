import { synthesizeVoice, type VoiceSegment } from '../../dev/synthetic-voice';
import type { createFakeServices } from '../stand-ins/fake-services';

type FakeServices = ReturnType<typeof createFakeServices>;

/** How the speaker's output reaches the microphone. */
export interface Leak {
  delaySec: number;
  gainDb: number;
  tailSec: number;
}

const CHUNK_SEC = 0.02;

/** Spread over the tail. The last one is still above the silence gate at −12 dB. */
const REFLECTION_GAINS = [1, 0.6, 0.45, 0.3, 0.2];

function addLeak(chunk: Float32Array, { microphone, speaker }: FakeServices, leak: Leak) {
  const chunkStartSec = speaker.getTimeSec();
  const outputRateHz = speaker.getSampleRateHz();
  for (const { source, startSec, endSec } of speaker.getPlayedSounds().slice(-2)) {
    if (typeof source === 'string') continue;
    REFLECTION_GAINS.forEach((reflectionGain, reflectionIndex) => {
      const tailDelaySec = (leak.tailSec * reflectionIndex) / (REFLECTION_GAINS.length - 1);
      const gain = reflectionGain * 10 ** (leak.gainDb / 20);
      const offsetSec = chunkStartSec - leak.delaySec - tailDelaySec - startSec;
      for (let index = 0; index < chunk.length; index++) {
        const sourceSec = offsetSec + index / microphone.sampleRate;
        if (sourceSec < 0 || sourceSec >= endSec - startSec) continue;
        chunk[index] += gain * (source[Math.round(sourceSec * outputRateHz)] ?? 0);
      }
    });
  }
}

/** Feeds `segments` to the fake microphone, advancing the fake speaker's clock in step. */
export async function singInRoom(services: FakeServices, segments: VoiceSegment[], leak?: Leak) {
  const { microphone, speaker } = services;
  const samples = synthesizeVoice(segments, { sampleRate: microphone.sampleRate });
  const chunkLength = Math.round(CHUNK_SEC * microphone.sampleRate);
  for (let offset = 0; offset < samples.length; offset += chunkLength) {
    // Lets a requested tone start.
    await Promise.resolve();
    const chunk = samples.subarray(offset, offset + chunkLength);
    if (leak) addLeak(chunk, services, leak);
    speaker.advanceClock(chunk.length / microphone.sampleRate);
    microphone.pushSamples(chunk);
  }
}
