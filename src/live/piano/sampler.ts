import { PIANO_SAMPLE_MIDIS, selectSample } from '../../core/piano/samples';
import { synthesizeClick } from '../../core/sound/metronome-click';
import type { ScheduledSound, Speaker } from '../../ports/speaker';

/** Time for a released string to fall silent. */
export const DAMPER_FADE_SEC = 0.35;

/** Leaves headroom for chords: react-native-audio-api has no compressor node. */
const NOTE_GAIN = 0.5;

export interface Sampler {
  playNote(midi: number, options: { a4Hz: number; startSec?: number }): ScheduledSound;
  playClick(isAccented: boolean, startSec: number): ScheduledSound;
}

/** Decodes every sample in advance, so that playing a note is synchronous. */
export async function loadSampler(speaker: Speaker): Promise<Sampler> {
  const samples = await Promise.all(
    PIANO_SAMPLE_MIDIS.map((midi) => speaker.loadSound(`piano-${midi}`)),
  );
  const click = speaker.createSound(synthesizeClick(speaker.getSampleRateHz(), false));
  const accentedClick = speaker.createSound(synthesizeClick(speaker.getSampleRateHz(), true));

  return {
    playNote(midi, { a4Hz, startSec }) {
      const { sampleMidi, playbackRate } = selectSample(midi, a4Hz);
      const sample = samples[PIANO_SAMPLE_MIDIS.indexOf(sampleMidi)];
      return sample.play({ startSec, playbackRate, gain: NOTE_GAIN });
    },
    playClick: (isAccented, startSec) => (isAccented ? accentedClick : click).play({ startSec }),
  };
}
