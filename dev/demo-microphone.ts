import type { Microphone } from '../src/ports/microphone';
import { CHUNK_LENGTH, startChunkTimer } from './chunk-timer';
import { createSyntheticVoice, type VoiceSegment } from './synthetic-voice';

const SAMPLE_RATE = 48_000;
const VIBRATO = { rateHz: 5.4, widthCents: 45 };

/** The slight unsteadiness of a real straight tone. */
const UNSTEADINESS = { rateHz: 2.5, widthCents: 5 };

/** A phrase in A major. B3 and the second C♯4 are flat, and the first E4 is sharp. */
const DEMO_PHRASE: VoiceSegment[] = [
  { midi: null, durationSec: 0.3 },
  { midi: 55.8, endMidi: 57, durationSec: 0.15, rms: 0.04, endRms: 0.1 },
  { midi: 57.02, durationSec: 0.8, vibrato: UNSTEADINESS },
  { midi: 57, endMidi: 58.76, durationSec: 0.1 },
  { midi: 58.76, durationSec: 0.8, vibrato: UNSTEADINESS },
  { midi: 58.76, endMidi: 61, durationSec: 0.1 },
  { midi: 61.03, durationSec: 0.9, vibrato: UNSTEADINESS },
  { midi: 61, endMidi: 64.22, durationSec: 0.14 },
  { midi: 64.22, durationSec: 1, vibrato: UNSTEADINESS, endRms: 0.05 },
  { midi: null, durationSec: 0.5 },
  { midi: 61.98, durationSec: 0.8, vibrato: UNSTEADINESS },
  { midi: 62, endMidi: 60.8, durationSec: 0.1 },
  { midi: 60.8, durationSec: 0.7, vibrato: UNSTEADINESS },
  { midi: 60.8, endMidi: 57, durationSec: 0.25 },
  { midi: 57.03, durationSec: 3, vibrato: VIBRATO, endRms: 0.05 },
  { midi: null, durationSec: 0.5 },
];

/** A synthetic singer, for machines without a microphone. */
export function createDemoMicrophone(): Microphone {
  return {
    getPermission: async () => 'granted',
    openSystemSettings: null,
    async openCapture({ onSamples }) {
      const voice = createSyntheticVoice(DEMO_PHRASE, {
        sampleRate: SAMPLE_RATE,
        noiseRms: 0.001,
        isLooping: true,
      });
      const close = startChunkTimer(SAMPLE_RATE, () => onSamples(voice.readSamples(CHUNK_LENGTH)));
      return { status: 'open', capture: { sampleRate: SAMPLE_RATE, close } };
    },
  };
}
