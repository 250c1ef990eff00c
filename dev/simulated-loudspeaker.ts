import { applyKernel, createSincKernel } from '../src/core/dsp/sinc-kernel';

interface LoudspeakerOptions {
  sampleRate: number;
  /** The moment of the track that reaches the microphone at `timeSec`; null for silence. */
  getTrackSec: (timeSec: number) => number | null;
  getVolume: (timeSec: number) => number;
}

const TAP_COUNT = 12;
const PHASE_COUNT = 128;
const BASS_CUTOFF_HZ = 250;

/** The amplitude at which the loudspeaker saturates: six times the level of a typical track. */
const SATURATION_LEVEL = 0.6;

/** The direct sound and its reflections. */
const ROOM_PATHS = [
  { delaySec: 0, gain: 1 },
  { delaySec: 0.007, gain: -0.13 },
  { delaySec: 0.023, gain: 0.1 },
  { delaySec: 0.061, gain: -0.05 },
];

const kernels = Array.from({ length: PHASE_COUNT }, (_, phase) =>
  createSincKernel(TAP_COUNT, 1, phase / PHASE_COUNT),
);

function interpolateSample(samples: Float32Array, exactIndex: number): number {
  const startIndex = Math.floor(exactIndex) - (TAP_COUNT / 2 - 1);
  if (startIndex < 0 || startIndex + TAP_COUNT > samples.length) return 0;
  return applyKernel(kernels[Math.floor((exactIndex % 1) * PHASE_COUNT)], samples, startIndex);
}

/** Adds `track` to `microphone` as a small loudspeaker in a room plays it: thin, distorted, late. */
export function addLoudspeakerSound(
  microphone: Float32Array,
  track: Float32Array,
  { sampleRate, getTrackSec, getVolume }: LoudspeakerOptions,
): void {
  const bassWeight = 1 - Math.exp((-2 * Math.PI * BASS_CUTOFF_HZ) / sampleRate);
  let bass = 0;
  const emitted = microphone.map((_, index) => {
    const trackSec = getTrackSec(index / sampleRate);
    const sample = trackSec === null ? 0 : interpolateSample(track, trackSec * sampleRate);
    const treble = sample - bass;
    bass += bassWeight * treble;
    return getVolume(index / sampleRate) * SATURATION_LEVEL * Math.tanh(treble / SATURATION_LEVEL);
  });
  for (const { delaySec, gain } of ROOM_PATHS) {
    const delayLength = Math.round(delaySec * sampleRate);
    for (let index = delayLength; index < microphone.length; index++) {
      microphone[index] += gain * emitted[index - delayLength];
    }
  }
}
