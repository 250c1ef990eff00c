import { createSeededRandom } from './seeded-random';
import { createNoteRenderer, type SyntheticNote } from './synthetic-note';

interface Rest {
  midi: null;
  durationSec: number;
}

export type VoiceSegment = SyntheticNote | Rest;

export interface VoiceOptions {
  sampleRate: number;
  /** Level of the white noise that is added throughout. Defaults to 0. */
  noiseRms?: number;
  seed?: number;
}

export interface SyntheticVoice {
  /** Returns the next samples. After the last segment there is only noise, unless `isLooping`. */
  readSamples: (sampleCount: number) => Float32Array<ArrayBuffer>;
}

const renderSilence = (): number => 0;

function countSamples(segment: VoiceSegment, sampleRate: number): number {
  return Math.max(1, Math.round(segment.durationSec * sampleRate));
}

/** Streams `segments`. The samples do not depend on how they are divided into chunks. */
export function createSyntheticVoice(
  segments: readonly VoiceSegment[],
  { sampleRate, noiseRms = 0, seed = 1, isLooping }: VoiceOptions & { isLooping?: boolean },
): SyntheticVoice {
  const getRandom = createSeededRandom(seed);
  // A uniform distribution of width 1 has a variance of 1/12.
  const noiseWidth = noiseRms * Math.sqrt(12);
  const oscillator = { phase: 0 };
  let segmentIndex = -1;
  let segmentLength = 0;
  let sampleIndex = 0;
  let renderSample: (sampleIndex: number) => number = renderSilence;

  function startNextSegment(): void {
    segmentIndex = isLooping ? (segmentIndex + 1) % segments.length : segmentIndex + 1;
    const segment: VoiceSegment = segments[segmentIndex] ?? { midi: null, durationSec: Infinity };
    sampleIndex = 0;
    segmentLength = countSamples(segment, sampleRate);
    const hasFadeIn = segments[segmentIndex - 1]?.midi === null;
    const hasFadeOut = segments[segmentIndex + 1]?.midi === null;
    renderSample =
      segment.midi === null
        ? renderSilence
        : createNoteRenderer(segment, { sampleRate, hasFadeIn, hasFadeOut, oscillator });
  }

  return {
    readSamples(sampleCount) {
      const samples = new Float32Array(sampleCount);
      for (let index = 0; index < sampleCount; index++) {
        if (sampleIndex === segmentLength) startNextSegment();
        const noise = noiseWidth === 0 ? 0 : noiseWidth * (getRandom() - 0.5);
        samples[index] = renderSample(sampleIndex++) + noise;
      }
      return samples;
    },
  };
}

/** Renders all of `segments` into one buffer. */
export function synthesizeVoice(
  segments: readonly VoiceSegment[],
  options: VoiceOptions,
): Float32Array<ArrayBuffer> {
  const sampleCount = segments.reduce(
    (sum, segment) => sum + countSamples(segment, options.sampleRate),
    0,
  );
  return createSyntheticVoice(segments, options).readSamples(sampleCount);
}
