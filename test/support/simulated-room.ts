import { synthesizeVoice, type VoiceSegment } from '../../dev/synthetic-voice';
import type { createFakeServices } from '../stand-ins/fake-services';
import type { PlayedSound } from '../stand-ins/fake-speaker';

type FakeServices = ReturnType<typeof createFakeServices>;

/** How the speaker's output reaches the microphone. */
export interface Leak {
  delaySec: number;
  gainDb: number;
  tailSec: number;
}

const CHUNK_SEC = 0.02;
const PIANO_SAMPLE_SEC = 5;

/** Spread over the tail. The last one is still above the silence gate at −12 dB. */
const REFLECTION_GAINS = [1, 0.6, 0.45, 0.3, 0.2];

const pianoSamplesByName = new Map<string, Float32Array>();

/** A piano sample is modeled as a loud tone that does not decay, which is the worst case. */
function getSourceSamples(source: PlayedSound['source'], sampleRate: number) {
  if (typeof source !== 'string') return source;
  const midi = Number(source.replace('piano-', ''));
  const samples =
    pianoSamplesByName.get(source) ??
    synthesizeVoice([{ midi, durationSec: PIANO_SAMPLE_SEC, rms: 0.25 }], { sampleRate });
  pianoSamplesByName.set(source, samples);
  return samples;
}

function addLeak(chunk: Float32Array, { microphone, speaker }: FakeServices, leak: Leak) {
  const chunkStartSec = speaker.getTimeSec();
  const outputRateHz = speaker.getSampleRateHz();
  for (const { source, startSec, endSec, playbackRate } of speaker.getPlayedSounds()) {
    if (endSec + leak.delaySec + leak.tailSec < chunkStartSec) continue;
    const samples = getSourceSamples(source, outputRateHz);
    REFLECTION_GAINS.forEach((reflectionGain, reflectionIndex) => {
      const tailDelaySec = (leak.tailSec * reflectionIndex) / (REFLECTION_GAINS.length - 1);
      const gain = reflectionGain * 10 ** (leak.gainDb / 20);
      const offsetSec = chunkStartSec - leak.delaySec - tailDelaySec - startSec;
      for (let index = 0; index < chunk.length; index++) {
        const soundSec = offsetSec + index / microphone.sampleRate;
        if (soundSec < 0 || soundSec >= endSec - startSec) continue;
        chunk[index] += gain * (samples[Math.round(soundSec * playbackRate * outputRateHz)] ?? 0);
      }
    });
  }
}

interface RoomOptions {
  leak?: Leak;
  /** The piano's scheduler needs Jest's fake timers to run, which is slow under a rendered screen. */
  shouldRunTimers?: boolean;
}

/** Feeds `segments` to the fake microphone, advancing the fake speaker's clock in step. */
export async function singInRoom(
  services: FakeServices,
  segments: VoiceSegment[],
  { leak, shouldRunTimers = false }: RoomOptions = {},
) {
  const { microphone, speaker } = services;
  const samples = synthesizeVoice(segments, { sampleRate: microphone.sampleRate });
  const chunkLength = Math.round(CHUNK_SEC * microphone.sampleRate);
  for (let offset = 0; offset < samples.length; offset += chunkLength) {
    // Lets a requested sound start.
    await Promise.resolve();
    const chunk = samples.subarray(offset, offset + chunkLength);
    if (leak) addLeak(chunk, services, leak);
    if (shouldRunTimers) jest.advanceTimersByTime((1000 * chunk.length) / microphone.sampleRate);
    else speaker.advanceClock(chunk.length / microphone.sampleRate);
    microphone.pushSamples(chunk);
  }
}
