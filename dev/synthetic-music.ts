import { createSeededRandom } from './seeded-random';
import { synthesizeVoice } from './synthetic-voice';

interface MusicOptions {
  sampleRate: number;
  durationSec: number;
  seed?: number;
}

const PENTATONIC_SEMITONES = [0, 2, 4, 7, 9];

/** Bass, held harmony and a plucked melody. */
const PARTS = [
  { lowestMidi: 36, noteSec: 0.5, rms: 0.08, endRms: 0.02 },
  { lowestMidi: 48, noteSec: 2, rms: 0.03, endRms: 0.03 },
  { lowestMidi: 60, noteSec: 0.25, rms: 0.13, endRms: 0.03 },
];

const SAWTOOTH_TIMBRE = [1, 2, 3, 4, 5, 6, 7, 8].map((harmonic) => 1 / harmonic);

/** Renders a backing track of about 0.1 RMS, in which a pitch tracker finds notes. */
export function synthesizeMusic({ sampleRate, durationSec, seed = 1 }: MusicOptions): Float32Array {
  const getRandom = createSeededRandom(seed);
  const mix = new Float32Array(Math.round(durationSec * sampleRate));
  for (const { lowestMidi, noteSec, ...levels } of PARTS) {
    const notes = Array.from({ length: Math.ceil(durationSec / noteSec) + 1 }, () => ({
      ...levels,
      midi:
        lowestMidi + PENTATONIC_SEMITONES[Math.floor(getRandom() * PENTATONIC_SEMITONES.length)],
      durationSec: noteSec,
      timbre: SAWTOOTH_TIMBRE,
    }));
    const part = synthesizeVoice(notes, { sampleRate });
    for (let index = 0; index < mix.length; index++) mix[index] += part[index];
  }
  return mix;
}
