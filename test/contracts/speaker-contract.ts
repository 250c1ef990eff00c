// Plain data with no test-runner API, so the same cases run in Jest and inside Chromium.
import type { Sound, Speaker } from '../../src/ports/speaker';

/** Every case is measured over the first second of output. */
export const CONTRACT_DURATION_SEC = 1;

interface SpeakerHarness {
  speaker: Speaker;
  advanceTo(timeSec: number): Promise<void>;
  interrupt(): void;
}

interface SpeakerContractCase {
  title: string;
  play(sound: Sound, harness: SpeakerHarness): unknown;
  expected: Partial<ReturnType<typeof measureOutput>>;
}

/** Times are rounded to 10 ms, which is longer than one render quantum. */
export function measureOutput(samples: number[], sampleRateHz: number) {
  const convertToSec = (index: number) => Math.round((100 * index) / sampleRateHz) / 100;
  const startIndex = samples.findIndex((sample) => sample !== 0);
  return {
    startSec: convertToSec(startIndex),
    endSec: convertToSec(samples.findLastIndex((sample) => sample !== 0)),
    peak: Number(samples.reduce((peak, sample) => Math.max(peak, sample), 0).toFixed(4)),
    hasClick: samples.some(
      (sample, index) => index > startIndex + 1 && Math.abs(sample - samples[index - 1]) > 0.01,
    ),
  };
}

/** Returns 0.6 s at the constant level 0.5, so the output shows the envelope alone. */
export function createConstantSound(speaker: Speaker): Sound {
  return speaker.createSound(new Float32Array(0.6 * speaker.getSampleRateHz()).fill(0.5));
}

export const SPEAKER_CONTRACT: SpeakerContractCase[] = [
  {
    title: 'starts at startSec and plays the whole buffer',
    play: (sound) => sound.play({ startSec: 0.25 }),
    expected: { startSec: 0.25, endSec: 0.85 },
  },
  {
    title: 'starts immediately when startSec has passed',
    async play(sound, { advanceTo }) {
      await advanceTo(0.2);
      sound.play({ startSec: 0.1 });
    },
    expected: { startSec: 0.2, endSec: 0.8 },
  },
  {
    title: 'halves the duration at playbackRate 2',
    play: (sound) => sound.play({ playbackRate: 2 }),
    expected: { endSec: 0.3 },
  },
  {
    title: 'sums concurrent sounds, each scaled by its gain',
    play: (sound) => [sound.play({ gain: 0.5 }), sound.play()],
    expected: { peak: 0.75 },
  },
  {
    title: 'plays only the given view of a larger array',
    play(_sound, { speaker }) {
      const samples = new Float32Array(2000).fill(1).fill(0.25, 1000);
      speaker.createSound(samples.subarray(1000)).play();
    },
    expected: { peak: 0.25 },
  },
  {
    title: 'fades without a click on release',
    play: (sound) => sound.play().release({ releaseSec: 0.2, fadeSec: 0.1 }),
    expected: { endSec: 0.3, hasClick: false },
  },
  {
    title: 'replaces a scheduled release with an earlier one',
    play(sound) {
      const scheduledSound = sound.play();
      scheduledSound.release({ releaseSec: 0.2, fadeSec: 0.3 });
      scheduledSound.release({ releaseSec: 0.1, fadeSec: 0.3 });
    },
    expected: { endSec: 0.4, hasClick: false },
  },
  {
    title: 'ignores a release that would end the sound later',
    play(sound) {
      const scheduledSound = sound.play();
      scheduledSound.release({ releaseSec: 0.1 });
      scheduledSound.release({ releaseSec: 0.4 });
    },
    expected: { endSec: 0.13 },
  },
  {
    title: 'cancels a sound that is released before its start',
    play: (sound) => sound.play({ startSec: 0.1 }).release({ fadeSec: 0.3 }),
    expected: { peak: 0 },
  },
  {
    title: 'stops playing and scheduled sounds on stopAll',
    async play(sound, { speaker, advanceTo }) {
      sound.play();
      sound.play({ startSec: 0.3 });
      await advanceTo(0.2);
      speaker.stopAll();
    },
    expected: { endSec: 0.23, hasClick: false },
  },
  {
    title: 'stops playing and scheduled sounds on an interruption',
    async play(sound, { advanceTo, interrupt }) {
      sound.play();
      sound.play({ startSec: 0.3 });
      await advanceTo(0.2);
      interrupt();
    },
    expected: { endSec: 0.23 },
  },
];
