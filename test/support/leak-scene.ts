import { createBufferedTrack } from '../../dev/buffered-track';
import { createSeededRandom } from '../../dev/seeded-random';
import { addLoudspeakerSound } from '../../dev/simulated-loudspeaker';
import { synthesizeMusic } from '../../dev/synthetic-music';
import { createSyntheticVoice, type VoiceSegment } from '../../dev/synthetic-voice';
import { createLeakCancellingTracker } from '../../src/core/leak/leak-cancelling-tracker';
import type { LeakStatus } from '../../src/core/leak/leak-status';
import { STANDARD_A4_HZ } from '../../src/core/music/tuning';
import type { PitchFrame } from '../../src/core/pitch/pitch-frame';
import { DEFAULT_SILENCE_RMS } from '../../src/core/pitch/sensitivity';

/** B♭3, which the synthetic music never plays. */
export const SUNG_MIDI = 58;

const CHUNK_SEC = 0.02;
const POSITION_JITTER_SEC = 0.08;

/** Relative to the left one. */
const RIGHT_LOUDSPEAKER = { delaySec: 0.0004, gain: 0.3 };

const DEFAULT_SCENE = {
  sampleRate: 8000,
  durationSec: 4,
  seed: 1,
  /** Repeated for the whole duration. */
  voice: [
    { midi: SUNG_MIDI, durationSec: 60, vibrato: { rateHz: 5.3, widthCents: 20 } },
  ] as VoiceSegment[],
  /** Defaults to synthetic music. */
  track: null as Float32Array | null,
  /** Makes `track` the left channel, and plays from a second, more distant loudspeaker. */
  rightChannel: null as Float32Array | null,
  getPositionSec: (timeSec: number): number | null => timeSec,
  getDelaySec: (_timeSec: number): number => 0.1203,
  getVolume: (_timeSec: number): number => 1.5,
  editMicrophone: (_samples: Float32Array): void => {},
};

/** Simulates singing along with a loudspeaker, and runs the result through the canceller. */
export function runLeakScene(overrides: Partial<typeof DEFAULT_SCENE> = {}) {
  const scene = { ...DEFAULT_SCENE, ...overrides };
  const { sampleRate, durationSec, seed, rightChannel, getPositionSec, getDelaySec, getVolume } =
    scene;
  const track = scene.track ?? synthesizeMusic({ sampleRate, durationSec: durationSec + 5, seed });
  const voice = createSyntheticVoice(scene.voice, { sampleRate, noiseRms: 0.001, isLooping: true });
  const microphone = voice.readSamples(Math.round(durationSec * sampleRate));
  const getTrackSec = (timeSec: number) => getPositionSec(timeSec - getDelaySec(timeSec));
  addLoudspeakerSound(microphone, track, { sampleRate, getTrackSec, getVolume });
  if (rightChannel) {
    addLoudspeakerSound(microphone, rightChannel, {
      sampleRate,
      getTrackSec: (timeSec) => getTrackSec(timeSec - RIGHT_LOUDSPEAKER.delaySec),
      getVolume: (timeSec) => RIGHT_LOUDSPEAKER.gain * getVolume(timeSec),
    });
  }
  scene.editMicrophone(microphone);

  const getRandom = createSeededRandom(seed);
  const frames: PitchFrame[] = [];
  const statuses: LeakStatus[] = [];
  const tracker = createLeakCancellingTracker({
    sampleRate,
    a4Hz: STANDARD_A4_HZ,
    silenceRms: DEFAULT_SILENCE_RMS,
    track: {
      ...createBufferedTrack(rightChannel ? [track, rightChannel] : [track], sampleRate),
      getPositionSec(timeSec) {
        const positionSec = getPositionSec(timeSec);
        return positionSec === null
          ? null
          : positionSec + POSITION_JITTER_SEC * (getRandom() - 0.5);
      },
    },
    onFrame: (frame) => frames.push(frame),
    onStatusChange: (status) => statuses.push(status),
  });
  const chunkLength = Math.round(CHUNK_SEC * sampleRate);
  for (let start = 0; start < microphone.length; start += chunkLength) {
    tracker.pushSamples(microphone.subarray(start, start + chunkLength));
  }
  const statusesBeforeFlush = [...statuses];
  tracker.flushFrames();
  return { frames, statuses: statusesBeforeFlush, microphone };
}

export function isSungNote({ pitch }: PitchFrame) {
  return pitch !== null && Math.abs(pitch.midi - SUNG_MIDI) < 0.5;
}

export function selectFrames(frames: PitchFrame[], startSec: number, endSec = Infinity) {
  return frames.filter(({ timeSec }) => timeSec >= startSec && timeSec < endSec);
}

/** The fraction of `frames` that show the note of the default voice. */
export function getSungFraction(frames: PitchFrame[]) {
  return frames.filter(isSungNote).length / frames.length;
}
